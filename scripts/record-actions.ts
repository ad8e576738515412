import type { Page } from 'playwright-core';

import { fillInput, openTab, pressButton } from './page-actions';

export async function eraseAllData(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Erase all data');
  await fillInput(page, 'Type ERASE to confirm', 'ERASE');
  await pressButton(page, 'Erase everything');
}

/** Starts on the empty Dashboard and returns to it. */
export async function addCanceledRecord(page: Page): Promise<void> {
  await pressButton(page, 'Add subscription');
  await fillInput(page, 'Name', 'Book club');
  await fillInput(page, 'Price', '14.50');
  await pressButton(page, 'Save');
  await openTab(page, 'Subscriptions');
  await pressButton(page, /^Book club,/);
  await pressButton(page, /^Cancel( subscription)?$/);
  await pressButton(page, 'Mark canceled');
  await page.getByRole('button', { name: 'Reactivate' }).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
}
