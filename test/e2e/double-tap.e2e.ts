import type { Page } from 'playwright-core';

import { expectHidden, expectVisible, testPreview } from './preview-test';
import { fillInput, pressButton } from '../../scripts/page-actions';
import { getRow } from '../../scripts/row-actions';

const DOZEN = { sample: 'dozen', panel: 'hidden' } as const;
const TAP_INTERVAL_MS = 100;

/** Both taps go to the button's position, even if another control is there at the second. */
async function doubleTapButton(page: Page, name: string) {
  await page
    .getByRole('button', { name, exact: true })
    .last()
    .click({ clickCount: 2, delay: TAP_INTERVAL_MS / 2 });
}

testPreview('a double tap on Save does not renew the record beneath', DOZEN, async (page) => {
  await getRow(page, 'City Gym').click();
  await pressButton(page, 'Edit');
  await fillInput(page, 'Price', '31');

  await doubleTapButton(page, 'Save');

  await expectVisible(page.getByText('Changes saved'));
  await pressButton(page, 'Back');
  await expectVisible(getRow(page, 'City Gym, Overdue by 2 days'));
});

testPreview('a double tap on + does not submit the form that it opens', DOZEN, async (page) => {
  await doubleTapButton(page, 'Add subscription');

  await page.getByRole('textbox', { name: 'Name' }).click();
  await expectHidden(page.getByText('Enter a price.'));
});
