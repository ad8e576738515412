import type { Page } from 'playwright-core';

import { openImportScreen, pickFile } from '../file-actions';
import { pressButton, pressRadio, scrollDown } from '../page-actions';
import type { Scenario } from './scenario';

const DOZEN = { sample: 'dozen' } as const;

const CLEAN_LIST = `Service,Cost,Billing,Next payment,Status
Notion,€119.88,Annual,2027-03-14,Active
Crunchyroll,€9.95,Monthly,2027-01-28,Trial
Bike insurance,€21.50,Quarterly,2027-02-01,Active
Veggie box,€32,every 2 weeks,2027-01-19,Active
Deezer,€11.99,Monthly,2026-11-03,Paused`;

const MESSY_LIST = `Service,Cost,Billing,Next payment,Owner
Notion,€119.88,Annual,2027-03-14,Sam
Netflix,€13.99,Monthly,2027-01-16,Sam
Bike insurance,€21.50,Quarterly,,Robin
Crunchyroll,€9.95,Monthly,,Robin
Veggie box,about 30,every 2 weeks,2027-01-19,
Notion,€119.88,Annual,2027-03-14,Sam
Parking,€45,Monthly,2027-02-30,`;

const AMBIGUOUS_LIST = `Service,Monthly cost,Billing,Due
Notion,$9.99,Yearly,03/04/2027
Crunchyroll,$14.95,Monthly,02/05/2027`;

const UNREADABLE_FILES = {
  empty: '',
  encoding: Buffer.from('Name,Price\nCafé,1', 'latin1'),
  backup: '{"format": "foredue-backup"}',
  encrypted: '{"format": "recurring-expense-tracker-backup", "content": "YWJj"}',
  quote: 'Name,Price\n"Gym,1\nMail,2',
  long: `Name,Price\n${'Gym,1\n'.repeat(10_001)}`,
};

function createScenario(
  name: string,
  content: string | Buffer,
  runSteps?: (page: Page) => Promise<void>,
): Scenario {
  return {
    name: `import-${name}`,
    options: DOZEN,
    prepare: async (page) => {
      await openImportScreen(page);
      await pickFile(page, content);
      await page.getByRole('button', { name: 'Choose another file' }).waitFor();
      await runSteps?.(page);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'import', options: {}, isMain: true, prepare: openImportScreen },
  createScenario('preview', CLEAN_LIST),
  { ...createScenario('attention', MESSY_LIST), isMain: true },
  createScenario('duplicates', MESSY_LIST, async (page) => {
    await scrollDown(page, 600);
    await page.getByRole('checkbox', { name: /^Netflix/ }).click();
  }),
  createScenario('dates', MESSY_LIST, (page) => pressButton(page, 'Set all')),
  createScenario('date-picker', MESSY_LIST, (page) =>
    pressButton(page, /^Crunchyroll.*Pick a date$/),
  ),
  {
    ...createScenario('questions', AMBIGUOUS_LIST, (page) => pressRadio(page, 'USD')),
    isMain: true,
  },
  createScenario('more-questions', 'Name,Price\nBike insurance,1.250'),
  createScenario('columns', MESSY_LIST, (page) => pressButton(page, /not recognized$/)),
  createScenario('no-header', 'Notion,119.88,yearly\nCrunchyroll,9.95,monthly'),
  createScenario('finished', CLEAN_LIST, (page) => pressButton(page, /^Import \d+/)),
  {
    ...createScenario('full-disk', CLEAN_LIST, (page) => pressButton(page, /^Import \d+/)),
    options: { ...DOZEN, disk: 'full' },
  },
  {
    ...createScenario('progress', CLEAN_LIST, (page) => pressButton(page, /^Import \d+/)),
    options: { ...DOZEN, stalled: 'write' },
  },
  ...Object.entries(UNREADABLE_FILES).map(([name, content]) =>
    createScenario(`error-${name}`, content),
  ),
];
