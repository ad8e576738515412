import type { Page } from 'playwright-core';

import { fillInput, pressButton, pressRadio, scrollDown } from '../page-actions';
import type { Scenario } from './scenario';

const EMPTY: Scenario['options'] = { permission: 'granted' };
const DOZEN: Scenario['options'] = { permission: 'granted', sample: 'dozen' };

async function openForm(page: Page): Promise<void> {
  await pressButton(page, 'Add subscription');
}

async function openFilledForm(page: Page): Promise<void> {
  await openForm(page);
  await fillInput(page, 'Name', 'Spot');
  await pressButton(page, 'Spotify');
  await fillInput(page, 'Price', '11.99');
}

function createFilledScenario(
  name: string,
  continueSteps: (page: Page) => Promise<void>,
  overrides: Partial<Scenario> = {},
): Scenario {
  return {
    name: `form-${name}`,
    options: EMPTY,
    prepare: async (page) => {
      await openFilledForm(page);
      await continueSteps(page);
    },
    ...overrides,
  };
}

export const scenarios: Scenario[] = [
  { name: 'form-empty', options: EMPTY, isMain: true, prepare: openForm },
  { name: 'form-filled', options: EMPTY, isMain: true, prepare: openFilledForm },
  {
    name: 'form-suggestions',
    options: DOZEN,
    isMain: true,
    prepare: async (page) => {
      await openForm(page);
      await fillInput(page, 'Name', 'Ne');
    },
  },
  { name: 'form-duplicate', options: DOZEN, prepare: openFilledForm },
  {
    name: 'form-errors',
    options: EMPTY,
    isMain: true,
    prepare: async (page) => {
      await openForm(page);
      await page.getByRole('switch', { name: 'Free trial' }).click();
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'form-price-change',
    options: DOZEN,
    prepare: async (page) => {
      await pressButton(page, /^Netflix/);
      await pressButton(page, /^Edit/);
      await fillInput(page, 'Price', '15.99');
    },
  },
  createFilledScenario('trial', async (page) => {
    await page.getByRole('switch', { name: 'Free trial' }).click();
    await pressRadio(page, 'In 14 days');
  }),
  createFilledScenario(
    'extremes',
    async (page) => {
      await fillInput(page, 'Name', 'Professional liability insurance for the photography studio');
      await fillInput(page, 'Price', '999999.99');
      await pressRadio(page, 'Custom');
    },
    { isMain: true },
  ),
  createFilledScenario('one-time', (page) => pressRadio(page, 'One-time')),
  createFilledScenario('date-picker', (page) => pressButton(page, /^Next renewal/)),
  createFilledScenario('currency', (page) => pressButton(page, /^Currency/)),
  createFilledScenario('category', (page) => pressButton(page, /^Category/)),
  createFilledScenario(
    'missed-reminder',
    async (page) => {
      await pressButton(page, /^Next renewal/);
      await pressButton(page, 'Previous month');
      await pressButton(page, /11 January/);
      await page.getByRole('button', { name: /^Remind me/ }).scrollIntoViewIfNeeded();
    },
    { isMain: true },
  ),
  createFilledScenario('custom-offset', async (page) => {
    await pressButton(page, 'Add another number of days');
    await fillInput(page, 'Days before', '21');
    await scrollDown(page, 1000);
  }),
  createFilledScenario('details', (page) => pressButton(page, 'Notes and how to cancel'), {
    isMain: true,
  }),
  createFilledScenario('detail-errors', async (page) => {
    await pressButton(page, 'Notes and how to cancel');
    await pressRadio(page, 'Notice period');
    await fillInput(page, 'Shared between', '100');
    await pressButton(page, 'Notes and how to cancel');
    await pressButton(page, 'Save');
  }),
  createFilledScenario('discard', (page) => pressButton(page, 'Close')),
  createFilledScenario('storage-full', (page) => pressButton(page, 'Save'), {
    options: { ...DOZEN, disk: 'full' },
  }),
];
