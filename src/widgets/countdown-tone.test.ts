import { getCountdownTone } from './countdown-tone';

describe('getCountdownTone', () => {
  it.each([
    ['renewal', -1, 'danger'],
    ['trial', -1, 'danger'],
    ['trial', 2, 'trial'],
    ['renewal', 7, 'warning'],
    ['renewal', 8, 'muted'],
  ] as const)('gives a %s at %i days the tone %s', (kind, dayCount, expected) => {
    expect(getCountdownTone({ kind, dayCount })).toBe(expected);
  });
});
