import type { Page } from 'playwright-core';

import { fillSearchField, pressButton, pressRadio, scrollDown } from '../page-actions';
import { swipeRow } from '../row-actions';
import type { Scenario } from './scenario';
import { chainSteps, createTabStep, type Step } from './steps';

const EMPTY_FILTERS = ['All', 'Active', 'Trials', 'Overdue', 'Canceled', 'Archived'];

function createListSteps(...steps: Step[]): Scenario['prepare'] {
  return chainSteps(createTabStep('Subscriptions'), ...steps);
}

async function selectFilter(page: Page, filter: string): Promise<void> {
  await pressRadio(page, new RegExp(`^${filter} `));
}

export const scenarios: Scenario[] = [
  { name: 'subscriptions', options: { sample: 'dozen' }, isMain: true, prepare: createListSteps() },
  {
    name: 'subscriptions-scrolled',
    options: { sample: 'dozen' },
    prepare: createListSteps((page) => scrollDown(page, 2000)),
  },
  {
    name: 'subscriptions-swipe',
    options: { sample: 'dozen' },
    isMain: true,
    prepare: createListSteps((page) => swipeRow(page, 'Netflix')),
  },
  {
    name: 'subscriptions-undo',
    options: { sample: 'dozen' },
    prepare: createListSteps(async (page) => {
      await swipeRow(page, 'City Gym');
      await pressButton(page, 'Mark renewed');
    }),
  },
  {
    name: 'subscriptions-sort',
    options: { sample: 'dozen' },
    prepare: createListSteps((page) => pressButton(page, /^Sort by/)),
  },
  {
    name: 'subscriptions-canceled',
    options: { sample: 'dozen' },
    prepare: createListSteps((page) => selectFilter(page, 'Canceled')),
  },
  {
    name: 'subscriptions-search',
    options: { sample: 'dozen' },
    prepare: createListSteps((page) => fillSearchField(page, 'net')),
  },
  {
    name: 'subscriptions-no-match',
    options: { sample: 'dozen' },
    isMain: true,
    prepare: createListSteps((page) => fillSearchField(page, 'yoga')),
  },
  ...EMPTY_FILTERS.map((filter) => ({
    name: `subscriptions-empty-${filter.toLowerCase()}`,
    options: {},
    prepare: createListSteps((page) => selectFilter(page, filter)),
  })),
  {
    name: 'subscriptions-extremes',
    options: { sample: 'extremes' },
    isMain: true,
    prepare: createListSteps(),
  },
  {
    name: 'subscriptions-500',
    options: { sample: '500' },
    prepare: createListSteps((page) => scrollDown(page, 9000)),
  },
];
