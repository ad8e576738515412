import type { Page } from 'playwright-core';

import type { PreviewOptions } from '@dev/preview-options';

import { openTab, pressButton, scrollDown } from '../page-actions';
import type { Scenario } from './scenario';

const SCROLL_TO_END = 5000;

function createScenario(
  name: string,
  options: PreviewOptions,
  prepare?: (page: Page) => Promise<void>,
  isMain = false,
): Scenario {
  return {
    name,
    options,
    isMain,
    prepare: async (page) => {
      await openTab(page, 'Spending');
      await prepare?.(page);
    },
  };
}

/** Starts on the empty Dashboard and returns to it. */
export async function addCanceledRecord(page: Page): Promise<void> {
  await pressButton(page, 'Add subscription');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Book club');
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('14.50');
  await pressButton(page, 'Save');
  await openTab(page, 'Subscriptions');
  await pressButton(page, /^Book club,/);
  await pressButton(page, /^Cancel( subscription)?$/);
  await pressButton(page, 'Mark canceled');
  await page.getByRole('button', { name: 'Reactivate' }).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
}

async function saveBudget(page: Page, amountText: string): Promise<void> {
  await pressButton(page, 'Set a monthly budget');
  await page.getByRole('textbox', { name: 'Budget in EUR' }).fill(amountText);
  await pressButton(page, 'Save');
}

async function editBudget(page: Page): Promise<void> {
  await saveBudget(page, '150');
  await pressButton(page, /^Monthly budget,/);
}

async function selectCurrency(page: Page, currency: string): Promise<void> {
  await page.getByRole('radio', { name: currency }).click();
}

async function openSecondMonth(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^\w+ \d{4}, [A-Z]{3} / })
    .nth(1)
    .click();
}

async function openMonthWithoutCharges(page: Page): Promise<void> {
  await selectCurrency(page, 'JPY');
  await openSecondMonth(page);
}

async function openInsight(page: Page, insightIndex: number): Promise<void> {
  await page
    .getByRole('button', { name: /^See all/ })
    .nth(insightIndex)
    .click();
}

export const scenarios: Scenario[] = [
  createScenario('spending', { sample: 'dozen' }, undefined, true),
  createScenario('spending-categories', { sample: 'dozen' }, (page) => scrollDown(page, 480), true),
  createScenario(
    'spending-insights',
    { sample: 'dozen' },
    (page) => scrollDown(page, SCROLL_TO_END),
    true,
  ),
  createScenario('spending-empty', {}, undefined, true),
  {
    name: 'spending-only-savings',
    options: {},
    prepare: async (page) => {
      await addCanceledRecord(page);
      await openTab(page, 'Spending');
    },
  },
  createScenario('spending-extremes', { sample: 'extremes' }, undefined, true),
  createScenario(
    'spending-extremes-end',
    { sample: 'extremes' },
    (page) => scrollDown(page, SCROLL_TO_END),
    true,
  ),
  createScenario('spending-no-forecast', { sample: 'extremes' }, async (page) => {
    await selectCurrency(page, 'USD');
    await scrollDown(page, SCROLL_TO_END);
  }),
  createScenario('spending-500', { sample: '500' }, (page) => scrollDown(page, 420)),
  createScenario('spending-within-budget', { sample: 'dozen' }, (page) => saveBudget(page, '150')),
  createScenario(
    'spending-over-budget',
    { sample: 'dozen' },
    (page) => saveBudget(page, '100'),
    true,
  ),
  createScenario('budget-new', { sample: 'dozen' }, (page) =>
    pressButton(page, 'Set a monthly budget'),
  ),
  createScenario('budget-error', { sample: 'dozen' }, (page) => saveBudget(page, '0')),
  createScenario('budget-edit', { sample: 'dozen' }, editBudget, true),
  createScenario('month-charges', { sample: 'dozen' }, openSecondMonth, true),
  createScenario('month-charges-extremes', { sample: 'extremes' }, openSecondMonth, true),
  createScenario('month-charges-empty', { sample: 'extremes' }, openMonthWithoutCharges),
  createScenario('insight-price-rises', { sample: '500' }, (page) => openInsight(page, 0), true),
  createScenario('insight-savings', { sample: '500' }, (page) => openInsight(page, 1)),
];
