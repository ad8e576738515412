import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { expectVisible, testPreview } from './preview-test';
import { fillInput, fillSearchField, pressButton, pressRadio } from '../../scripts/page-actions';

/** 10.00 EUR monthly, renewing in 5 days. */
async function addMonthlyRecord(page: Page) {
  await pressButton(page, 'Add subscription');
  await fillInput(page, 'Name', 'Streamly');
  await fillInput(page, 'Price', '10.00');
  await pressButton(page, /^Currency/);
  await fillSearchField(page, 'EUR');
  await pressRadio(page, /^EUR,/);
  await pressButton(page, /^Next renewal/);
  await pressButton(page, 'Previous month');
  await pressButton(page, /^Saturday,? 16 January/);
  await pressButton(page, 'Save');
}

async function expectRecordOnDashboard(page: Page) {
  for (const text of ['Renews in 5 days', 'EUR 10.00', 'EUR 120.00']) {
    await expectVisible(page.getByText(text, { exact: true }));
  }
}

async function openPendingReminders(page: Page) {
  await pressButton(page, 'Open developer panel');
  const reminders = page.getByRole('list', { name: 'Pending' }).getByRole('listitem');
  await expectVisible(reminders.nth(1));
  return reminders;
}

testPreview(
  'a new record reaches the Dashboard, survives a reload and reminds',
  {},
  async (page) => {
    await addMonthlyRecord(page);
    await expectRecordOnDashboard(page);

    const reminderTexts = await (await openPendingReminders(page)).allInnerTexts();
    assert.match(reminderTexts[0], /^Streamly renews in 3 days — 10\.00 EUR/);
    assert.match(reminderTexts[1], /^Streamly renews tomorrow — 10\.00 EUR/);

    await page.reload();
    await expectRecordOnDashboard(page);

    const reminders = await openPendingReminders(page);
    await reminders.first().getByRole('button', { name: 'Tap' }).click();
    await expectVisible(page.getByRole('heading', { name: 'Streamly' }));
    await expectVisible(page.getByRole('button', { name: 'Mark renewed' }));
  },
);
