import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';

import { expectHidden, expectVisible, testPreview } from './preview-test';
import { openTab, pressButton, pressRadio, scrollDown } from '../../scripts/page-actions';
import { getRow, swipeRow } from '../../scripts/row-actions';

const DOZEN = { sample: 'dozen', panel: 'hidden' } as const;

function getRenewButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Mark renewed' });
}

testPreview('a swipe renews a record, and Undo restores it', DOZEN, async (page) => {
  await swipeRow(page, 'City Gym');
  await pressButton(page, 'Mark renewed');
  await expectHidden(page.getByRole('heading', { name: 'Overdue' }));

  await pressButton(page, 'Undo');

  await expectVisible(getRow(page, 'City Gym, Overdue by 2 days'));
});

testPreview('a swipe cancels a record after a confirmation', DOZEN, async (page) => {
  await openTab(page, 'Subscriptions');
  await swipeRow(page, 'Netflix');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark canceled');

  await expectVisible(page.getByRole('radio', { name: 'Canceled 2' }));
});

testPreview('a swipe across the whole row only reveals the actions', DOZEN, async (page) => {
  await swipeRow(page, 'City Gym', 340);

  await expectVisible(getRenewButton(page));
  await expectVisible(getRow(page, 'City Gym, Overdue by 2 days'));
});

testPreview('swiping a row closes the one that was open', DOZEN, async (page) => {
  await swipeRow(page, 'City Gym');

  await swipeRow(page, 'Duolingo');

  await expectHidden(getRenewButton(page));
  await expectVisible(page.getByRole('button', { name: 'Trial converted' }));
});

testPreview('a recycled row is closed', { sample: '500', panel: 'hidden' }, async (page) => {
  await openTab(page, 'Subscriptions');
  await swipeRow(page, '.+, (Overdue|Renews).+');
  await expectVisible(page.getByRole('button', { name: 'Cancel', exact: true }));

  await scrollDown(page, 6000);

  const rowOffsets = await getRow(page, '.+, (Overdue|Renews).+').evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().x),
  );
  assert.equal(new Set(rowOffsets).size, 1);
});

testPreview('search finds a record by its payment method', DOZEN, async (page) => {
  await openTab(page, 'Subscriptions');

  await page.getByRole('searchbox').pressSequentially('VISA');

  await expectHidden(getRow(page, 'Spotify'));
  await getRow(page, 'Netflix').click();
  await expectVisible(page.getByRole('button', { name: 'Edit' }));
});

testPreview('the filter and sort survive a restart', DOZEN, async (page) => {
  await openTab(page, 'Subscriptions');
  await pressRadio(page, 'Archived 1');
  await pressButton(page, /^Sort by/);
  await pressRadio(page, /^Name/);

  await page.reload();
  await openTab(page, 'Subscriptions');

  await expectVisible(page.getByRole('radio', { name: 'Archived 1', checked: true }));
  await expectVisible(page.getByRole('button', { name: 'Sort by, Name' }));
});

testPreview(
  'pressing the tab again scrolls to the top',
  { sample: '500', panel: 'hidden' },
  async (page) => {
    const totalsLabel = page.getByText('Monthly total');
    const initialBox = await totalsLabel.boundingBox();
    await scrollDown(page, 6000);
    assert.notDeepEqual(await totalsLabel.boundingBox(), initialBox);

    await openTab(page, 'Dashboard');

    await page.waitForFunction(
      ([label, expectedY]) => label?.getBoundingClientRect().y === expectedY,
      [await totalsLabel.elementHandle(), initialBox?.y] as const,
    );
  },
);

testPreview('a press on the backdrop closes a sheet', DOZEN, async (page) => {
  await openTab(page, 'Subscriptions');
  await pressButton(page, /^Sort/);
  await expectVisible(page.getByRole('dialog'));

  await pressButton(page, 'Dismiss');

  await expectVisible(page.getByRole('heading', { name: 'Subscriptions' }));
  await expectHidden(page.getByRole('dialog'));
});
