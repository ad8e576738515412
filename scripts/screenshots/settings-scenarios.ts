import type { Page } from 'playwright-core';

import { fillInput, pressButton, scrollToEnd } from '../page-actions';
import { eraseAllData } from '../record-actions';
import type { Scenario } from './scenario';
import { chainSteps, createTabStep, type Step } from './steps';

const SAMPLE = { sample: 'dozen', permission: 'granted' } as const;
const DENIED = { ...SAMPLE, permission: 'denied' } as const;
const FAILING = { ...SAMPLE, scheduling: 'failing' } as const;
const NOTIFICATIONS = /^Notifications,/;
const UPCOMING = /^Upcoming reminders,/;
const CATEGORIES = /^Categories,/;

function createSettingsSteps(...steps: Step[]): Scenario['prepare'] {
  return chainSteps(createTabStep('Settings'), ...steps);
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

export const scenarios: Scenario[] = [
  { name: 'settings', options: SAMPLE, isMain: true, prepare: createSettingsSteps() },
  { name: 'settings-end', options: SAMPLE, prepare: createSettingsSteps(scrollToEnd) },
  { name: 'settings-time', options: SAMPLE, prepare: createSettingsSteps(/^Time of day,/) },
  {
    name: 'settings-currency',
    options: SAMPLE,
    prepare: createSettingsSteps(/^Default currency,/),
  },
  { name: 'settings-appearance', options: SAMPLE, prepare: createSettingsSteps(/^Appearance,/) },
  { name: 'settings-language', options: SAMPLE, prepare: createSettingsSteps(/^Language,/) },
  {
    name: 'default-offsets',
    options: SAMPLE,
    isMain: true,
    prepare: createSettingsSteps(/^Remind me,/),
  },
  {
    name: 'notifications',
    options: SAMPLE,
    isMain: true,
    prepare: createSettingsSteps(NOTIFICATIONS),
  },
  {
    name: 'notifications-not-asked',
    options: { permission: 'undetermined' },
    prepare: createSettingsSteps(NOTIFICATIONS),
  },
  {
    name: 'notifications-denied',
    options: DENIED,
    prepare: createSettingsSteps(NOTIFICATIONS, 'Send a test reminder'),
  },
  { name: 'notifications-failed', options: FAILING, prepare: createSettingsSteps(NOTIFICATIONS) },
  {
    name: 'upcoming-reminders',
    options: SAMPLE,
    isMain: true,
    prepare: createSettingsSteps(NOTIFICATIONS, UPCOMING),
  },
  {
    name: 'upcoming-reminders-end',
    options: SAMPLE,
    prepare: createSettingsSteps(NOTIFICATIONS, UPCOMING, scrollToEnd, scrollToEnd),
  },
  {
    name: 'upcoming-reminders-denied',
    options: { ...DENIED, sample: 'extremes' },
    prepare: createSettingsSteps(NOTIFICATIONS, UPCOMING),
  },
  {
    name: 'upcoming-reminders-failed',
    options: FAILING,
    prepare: createSettingsSteps(NOTIFICATIONS, UPCOMING),
  },
  {
    name: 'upcoming-reminders-empty',
    options: {},
    prepare: createSettingsSteps(NOTIFICATIONS, UPCOMING),
  },
  { name: 'categories', options: SAMPLE, isMain: true, prepare: createSettingsSteps(CATEGORIES) },
  {
    name: 'categories-empty',
    options: {},
    prepare: createSettingsSteps(CATEGORIES, deleteAllCategories),
  },
  {
    name: 'category-edit',
    options: SAMPLE,
    isMain: true,
    prepare: createSettingsSteps(CATEGORIES, /^Fitness,/),
  },
  {
    name: 'category-duplicate',
    options: SAMPLE,
    prepare: createSettingsSteps(
      CATEGORIES,
      'Add category',
      (page) => fillInput(page, 'Name', 'music'),
      'Save',
    ),
  },
  {
    name: 'category-delete',
    options: SAMPLE,
    prepare: createSettingsSteps(CATEGORIES, /^Cloud storage,/, 'Delete category'),
  },
  { name: 'privacy', options: {}, isMain: true, prepare: createSettingsSteps(/^Privacy,/) },
  { name: 'privacy-end', options: {}, prepare: createSettingsSteps(/^Privacy,/, scrollToEnd) },
  { name: 'erase', options: SAMPLE, isMain: true, prepare: createSettingsSteps('Erase all data') },
  {
    name: 'erase-failed',
    options: { ...SAMPLE, disk: 'full' },
    prepare: eraseAllData,
  },
];
