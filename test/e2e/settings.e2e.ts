import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { expectVisible, testPreview } from './preview-test';
import {
  fillInput,
  fillSearchField,
  openTab,
  pressButton,
  pressRadio,
} from '../../scripts/page-actions';
import { eraseAllData } from '../../scripts/record-actions';

async function openCategories(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Categories,/);
}

testPreview('keeps a new category and its color after a restart', {}, async (page) => {
  await openCategories(page);
  await pressButton(page, 'Add category');
  await fillInput(page, 'Name', 'Allotment');
  await pressRadio(page, 'Lime');
  await pressButton(page, 'Save');
  await expectVisible(page.getByRole('button', { name: 'Allotment, Not used' }));

  await page.reload();
  await openCategories(page);
  await pressButton(page, /^Allotment,/);

  await expectVisible(page.getByRole('radio', { name: 'Lime', checked: true }));
});

testPreview('keeps the records of a renamed category', { sample: 'dozen' }, async (page) => {
  await openCategories(page);
  await pressButton(page, /^Fitness,/);
  await fillInput(page, 'Name', 'Exercise');
  await pressButton(page, 'Save');

  await expectVisible(page.getByRole('button', { name: 'Exercise, 1 subscription' }));
});

testPreview(
  'uncategorizes the records of a deleted category',
  { sample: 'dozen' },
  async (page) => {
    await openCategories(page);
    await pressButton(page, /^Fitness,/);
    await pressButton(page, 'Delete category');
    await pressButton(page, 'Delete');
    await expectVisible(page.getByText('Fitness deleted'));

    await page.reload();
    await pressButton(page, /^City Gym,/);

    await expectVisible(page.getByText(/Uncategorized/));
  },
);

testPreview('starts empty after an erase and a restart', { sample: 'dozen' }, async (page) => {
  await eraseAllData(page);
  await expectVisible(page.getByRole('heading', { name: 'No subscriptions yet' }));

  await page.reload();

  await expectVisible(page.getByRole('heading', { name: 'No subscriptions yet' }));
});

testPreview('drops the search text on erase', { sample: 'dozen' }, async (page) => {
  await openTab(page, 'Subscriptions');
  await fillSearchField(page, 'netflix');
  await eraseAllData(page);
  await expectVisible(page.getByRole('heading', { name: 'No subscriptions yet' }));

  await openTab(page, 'Subscriptions');

  assert.equal(await page.locator('input[value="netflix"]').count(), 0);
});

testPreview(
  'keeps the records when the erase fails',
  { sample: 'dozen', disk: 'full' },
  async (page) => {
    await eraseAllData(page);
    await expectVisible(page.getByText('Nothing was erased. Free some space and try again.'));

    await pressButton(page, 'Back');
    await openTab(page, 'Dashboard');

    await expectVisible(page.getByRole('button', { name: /^City Gym,/ }));
  },
);
