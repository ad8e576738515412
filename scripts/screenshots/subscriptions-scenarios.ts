import type { Page } from 'playwright-core';

import { openTab, pressButton, scrollDown } from '../page-actions';
import { swipeRow } from '../row-actions';
import type { Scenario } from './scenario';

const EMPTY_FILTERS = ['All', 'Active', 'Trials', 'Overdue', 'Canceled', 'Archived'];

function onTab(runSteps?: (page: Page) => Promise<void>): Scenario['prepare'] {
  return async (page) => {
    await openTab(page, 'Subscriptions');
    await runSteps?.(page);
  };
}

async function selectFilter(page: Page, filter: string): Promise<void> {
  await page.getByRole('radio', { name: filter }).click();
}

async function search(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

export const scenarios: Scenario[] = [
  { name: 'subscriptions', options: { sample: 'dozen' }, isMain: true, prepare: onTab() },
  {
    name: 'subscriptions-scrolled',
    options: { sample: 'dozen' },
    prepare: onTab((page) => scrollDown(page, 2000)),
  },
  {
    name: 'subscriptions-swipe',
    options: { sample: 'dozen' },
    isMain: true,
    prepare: onTab((page) => swipeRow(page, 'Netflix')),
  },
  {
    name: 'subscriptions-undo',
    options: { sample: 'dozen' },
    prepare: onTab(async (page) => {
      await swipeRow(page, 'City Gym');
      await pressButton(page, 'Mark renewed');
    }),
  },
  {
    name: 'subscriptions-sort',
    options: { sample: 'dozen' },
    prepare: onTab((page) => pressButton(page, /^Sort by/)),
  },
  {
    name: 'subscriptions-canceled',
    options: { sample: 'dozen' },
    prepare: onTab((page) => selectFilter(page, 'Canceled')),
  },
  {
    name: 'subscriptions-search',
    options: { sample: 'dozen' },
    prepare: onTab((page) => search(page, 'net')),
  },
  {
    name: 'subscriptions-no-match',
    options: { sample: 'dozen' },
    isMain: true,
    prepare: onTab((page) => search(page, 'yoga')),
  },
  ...EMPTY_FILTERS.map((filter) => ({
    name: `subscriptions-empty-${filter.toLowerCase()}`,
    options: {},
    prepare: onTab((page) => selectFilter(page, filter)),
  })),
  {
    name: 'subscriptions-extremes',
    options: { sample: 'extremes' },
    isMain: true,
    prepare: onTab(),
  },
  {
    name: 'subscriptions-500',
    options: { sample: '500' },
    prepare: onTab((page) => scrollDown(page, 9000)),
  },
];
