import type { Page } from 'playwright-core';

import type { PreviewOptions } from '@dev/preview-options';

import {
  fillInput,
  openTab,
  pressButton,
  pressRadio,
  scrollDown,
  scrollToEnd,
} from '../page-actions';
import { addCanceledRecord } from '../record-actions';
import type { Scenario } from './scenario';
import { chainSteps, createTabStep, type Step } from './steps';

function createScenario(name: string, options: PreviewOptions, ...steps: Step[]): Scenario {
  return {
    name,
    options,
    prepare: chainSteps(createTabStep('Spending'), ...steps),
  };
}

async function saveBudget(page: Page, amountText: string): Promise<void> {
  await pressButton(page, 'Set a monthly budget');
  await fillInput(page, 'Budget in EUR', amountText);
  await pressButton(page, 'Save');
}

async function editBudget(page: Page): Promise<void> {
  await saveBudget(page, '150');
  await pressButton(page, /^Monthly budget,/);
}

async function openSecondMonth(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^\w+ \d{4}, [A-Z]{3} / })
    .nth(1)
    .click();
}

async function openMonthWithoutCharges(page: Page): Promise<void> {
  await pressRadio(page, 'JPY');
  await openSecondMonth(page);
}

async function openInsight(page: Page, insightIndex: number): Promise<void> {
  await page
    .getByRole('button', { name: /^See all/ })
    .nth(insightIndex)
    .click();
}

export const scenarios: Scenario[] = [
  { ...createScenario('spending', { sample: 'dozen' }), isMain: true },
  {
    ...createScenario('spending-categories', { sample: 'dozen' }, (page) => scrollDown(page, 480)),
    isMain: true,
  },
  { ...createScenario('spending-insights', { sample: 'dozen' }, scrollToEnd), isMain: true },
  { ...createScenario('spending-empty', {}), isMain: true },
  {
    name: 'spending-only-savings',
    options: {},
    prepare: async (page) => {
      await addCanceledRecord(page);
      await openTab(page, 'Spending');
    },
  },
  { ...createScenario('spending-extremes', { sample: 'extremes' }), isMain: true },
  { ...createScenario('spending-extremes-end', { sample: 'extremes' }, scrollToEnd), isMain: true },
  createScenario('spending-no-forecast', { sample: 'extremes' }, async (page) => {
    await pressRadio(page, 'USD');
    await scrollToEnd(page);
  }),
  createScenario('spending-500', { sample: '500' }, (page) => scrollDown(page, 420)),
  createScenario('spending-within-budget', { sample: 'dozen' }, (page) => saveBudget(page, '150')),
  {
    ...createScenario('spending-over-budget', { sample: 'dozen' }, (page) =>
      saveBudget(page, '100'),
    ),
    isMain: true,
  },
  createScenario('budget-new', { sample: 'dozen' }, (page) =>
    pressButton(page, 'Set a monthly budget'),
  ),
  createScenario('budget-error', { sample: 'dozen' }, (page) => saveBudget(page, '0')),
  { ...createScenario('budget-edit', { sample: 'dozen' }, editBudget), isMain: true },
  { ...createScenario('month-charges', { sample: 'dozen' }, openSecondMonth), isMain: true },
  {
    ...createScenario('month-charges-extremes', { sample: 'extremes' }, openSecondMonth),
    isMain: true,
  },
  createScenario('month-charges-empty', { sample: 'extremes' }, openMonthWithoutCharges),
  {
    ...createScenario('insight-price-rises', { sample: '500' }, (page) => openInsight(page, 0)),
    isMain: true,
  },
  createScenario('insight-savings', { sample: '500' }, (page) => openInsight(page, 1)),
];
