import type { Page } from 'playwright-core';

import { openTab, pressButton, scrollDown } from '../page-actions';
import type { Scenario } from './scenario';

const SAMPLE = { sample: 'dozen', permission: 'granted' } as const;
const DENIED = { ...SAMPLE, permission: 'denied' } as const;
const FAILING = { ...SAMPLE, scheduling: 'failing' } as const;
const NOTIFICATIONS = /^Notifications,/;
const UPCOMING = /^Upcoming reminders,/;
const CATEGORIES = /^Categories,/;
const END_DISTANCE = 100_000;

type Step = string | RegExp | ((page: Page) => Promise<void>);

/** Opens Settings and runs `steps`. A string or a pattern names a button to press. */
function createPreparation(...steps: Step[]): Scenario['prepare'] {
  return async (page) => {
    await openTab(page, 'Settings');
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : pressButton(page, step));
    }
  };
}

function createFillStep(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

function scrollToEnd(page: Page): Promise<void> {
  return scrollDown(page, END_DISTANCE);
}

async function deleteAllCategories(page: Page): Promise<void> {
  const rows = page.getByRole('button', { name: /, Not used$/ });
  await rows.first().waitFor();
  while ((await rows.count()) > 0) {
    await rows.first().click();
    await pressButton(page, 'Delete category');
    await pressButton(page, 'Delete');
    await page.getByRole('button', { name: 'Add category' }).waitFor();
  }
}

const typeConfirmation = createFillStep('Type ERASE to confirm', 'ERASE');

export const scenarios: Scenario[] = [
  { name: 'settings', options: SAMPLE, isMain: true, prepare: createPreparation() },
  { name: 'settings-end', options: SAMPLE, prepare: createPreparation(scrollToEnd) },
  { name: 'settings-time', options: SAMPLE, prepare: createPreparation(/^Time of day,/) },
  { name: 'settings-currency', options: SAMPLE, prepare: createPreparation(/^Default currency,/) },
  { name: 'settings-appearance', options: SAMPLE, prepare: createPreparation(/^Appearance,/) },
  { name: 'settings-language', options: SAMPLE, prepare: createPreparation(/^Language,/) },
  {
    name: 'default-offsets',
    options: SAMPLE,
    isMain: true,
    prepare: createPreparation(/^Remind me,/),
  },
  {
    name: 'notifications',
    options: SAMPLE,
    isMain: true,
    prepare: createPreparation(NOTIFICATIONS),
  },
  {
    name: 'notifications-not-asked',
    options: { permission: 'undetermined' },
    prepare: createPreparation(NOTIFICATIONS),
  },
  {
    name: 'notifications-denied',
    options: DENIED,
    prepare: createPreparation(NOTIFICATIONS, 'Send a test reminder'),
  },
  { name: 'notifications-failed', options: FAILING, prepare: createPreparation(NOTIFICATIONS) },
  {
    name: 'upcoming-reminders',
    options: SAMPLE,
    isMain: true,
    prepare: createPreparation(NOTIFICATIONS, UPCOMING),
  },
  {
    name: 'upcoming-reminders-end',
    options: SAMPLE,
    prepare: createPreparation(NOTIFICATIONS, UPCOMING, scrollToEnd, scrollToEnd),
  },
  {
    name: 'upcoming-reminders-denied',
    options: { ...DENIED, sample: 'extremes' },
    prepare: createPreparation(NOTIFICATIONS, UPCOMING),
  },
  {
    name: 'upcoming-reminders-failed',
    options: FAILING,
    prepare: createPreparation(NOTIFICATIONS, UPCOMING),
  },
  {
    name: 'upcoming-reminders-empty',
    options: {},
    prepare: createPreparation(NOTIFICATIONS, UPCOMING),
  },
  { name: 'categories', options: SAMPLE, isMain: true, prepare: createPreparation(CATEGORIES) },
  {
    name: 'categories-empty',
    options: {},
    prepare: createPreparation(CATEGORIES, deleteAllCategories),
  },
  {
    name: 'category-edit',
    options: SAMPLE,
    isMain: true,
    prepare: createPreparation(CATEGORIES, /^Fitness,/),
  },
  {
    name: 'category-duplicate',
    options: SAMPLE,
    prepare: createPreparation(CATEGORIES, 'Add category', createFillStep('Name', 'music'), 'Save'),
  },
  {
    name: 'category-delete',
    options: SAMPLE,
    prepare: createPreparation(CATEGORIES, /^Cloud storage,/, 'Delete category'),
  },
  { name: 'privacy', options: {}, isMain: true, prepare: createPreparation(/^Privacy,/) },
  { name: 'privacy-end', options: {}, prepare: createPreparation(/^Privacy,/, scrollToEnd) },
  { name: 'erase', options: SAMPLE, isMain: true, prepare: createPreparation('Erase all data') },
  {
    name: 'erase-failed',
    options: { ...SAMPLE, disk: 'full' },
    prepare: createPreparation('Erase all data', typeConfirmation, 'Erase everything'),
  },
];
