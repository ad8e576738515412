import type { Page } from 'playwright-core';

import { fillSearchField, openTab, pressButton, scrollToEnd } from '../page-actions';
import type { Scenario } from './scenario';

async function openDetail(page: Page, name: string): Promise<void> {
  await openTab(page, 'Subscriptions');
  await fillSearchField(page, name);
  await pressButton(page, new RegExp(`^${name}`));
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

function createScenario(
  name: string,
  recordName: string,
  { options, prepare, isMain }: Partial<Scenario> = {},
): Scenario {
  return {
    name: `detail-${name}`,
    options: { sample: 'dozen', permission: 'granted', ...options },
    isMain,
    prepare: async (page) => {
      await openDetail(page, recordName);
      await prepare?.(page);
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('active', 'Netflix', { isMain: true }),
  createScenario('active-end', 'Netflix', { isMain: true, prepare: scrollToEnd }),
  createScenario('overdue', 'City Gym'),
  createScenario('trial', 'Duolingo', { isMain: true }),
  createScenario('upcoming-price', 'Spotify'),
  createScenario('shared', 'Dropbox'),
  createScenario('one-time', 'Laptop warranty'),
  {
    name: 'detail-expired',
    options: { sample: '500', permission: 'granted' },
    prepare: async (page) => {
      await openTab(page, 'Subscriptions');
      await pressButton(page, /, Expired /);
    },
  },
  createScenario('canceled', 'Audible'),
  createScenario('notice-period', 'Travel insurance', { prepare: scrollToEnd }),
  createScenario('extreme', 'International', { options: { sample: 'extremes' }, isMain: true }),
  createScenario('notifications-off', 'GitHub', {
    options: { permission: 'denied' },
    prepare: scrollToEnd,
  }),
  createScenario('renewed', 'Netflix', { prepare: (page) => pressButton(page, 'Mark renewed') }),
  createScenario('cancel-sheet', 'Netflix', {
    isMain: true,
    prepare: (page) => pressButton(page, 'Cancel'),
  }),
  createScenario('delete-sheet', 'Netflix', { prepare: (page) => pressButton(page, 'Delete') }),
  createScenario('delete-price-sheet', 'Netflix', {
    prepare: (page) => pressButton(page, /^Remove price EUR 13/),
  }),
  createScenario('reactivate-sheet', 'Audible', {
    isMain: true,
    prepare: (page) => pressButton(page, 'Reactivate'),
  }),
  createScenario('payments', 'Netflix', {
    isMain: true,
    prepare: (page) => pressButton(page, 'See all payments'),
  }),
];
