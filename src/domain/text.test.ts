import { normalizeSearchText } from './text';

describe('normalizeSearchText', () => {
  it.each([
    ['École', 'ecole'],
    ['O’Neil', "o'neil"],
    ['Łódź', 'lodz'],
    [' AT&T ', 'at&t'],
  ])('folds "%s" to "%s"', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});
