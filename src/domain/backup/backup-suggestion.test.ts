import { MILLISECONDS_PER_DAY } from '@/domain/iso-date';
import { createDefaultSettings } from '@/domain/settings';

import { isBackupSuggested } from './backup-suggestion';

const NOW = new Date('2027-01-11T08:00:00.000Z');
const settings = createDefaultSettings('EUR');

it.each([
  [4, false],
  [5, true],
])('with %i records and no backup is %s', (subscriptionCount, expected) => {
  expect(isBackupSuggested(subscriptionCount, settings, NOW)).toBe(expected);
});

describe.each(['lastBackupAt', 'backupSuggestionDismissedAt'])('with %s', (settingName) => {
  it.each([
    [89, false],
    [90, true],
    [-1, false],
    [-400, true],
  ])('%i days ago is %s', (dayCount, expected) => {
    const instant = new Date(NOW.getTime() - dayCount * MILLISECONDS_PER_DAY).toISOString();
    expect(isBackupSuggested(5, { ...settings, [settingName]: instant }, NOW)).toBe(expected);
  });
});
