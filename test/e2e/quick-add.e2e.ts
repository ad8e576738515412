import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { expectHidden, expectVisible, testPreview } from './preview-test';
import { fillInput, pressButton } from '../../scripts/page-actions';

/** Counts the taps that reach the page, whichever step caused them. */
async function startTapCounter(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");
  return () => tapCount;
}

/** Types without selecting the input, so the app must have focused it. */
async function typeIntoFocusedInput(page: Page, label: string, text: string): Promise<void> {
  await page.locator(`[aria-label="${label}"]:focus`).waitFor();
  await page.keyboard.type(text);
}

async function enterSpotify(page: Page): Promise<void> {
  await pressButton(page, 'Add subscription');
  await typeIntoFocusedInput(page, 'Name', 'spot');
  await pressButton(page, 'Spotify');
  await typeIntoFocusedInput(page, 'Price', '11.99');
}

async function saveForm(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await expectVisible(page.getByText('Spotify added'));
  await expectHidden(page.getByRole('heading', { name: 'New subscription' }));
}

testPreview('adds a record with reminders on in 3 taps', {}, async (page) => {
  const getTapCount = await startTapCounter(page);

  await enterSpotify(page);
  await expectVisible(page.getByText(/^Next reminder: Mon,? 8 Feb/));
  await saveForm(page);

  await expectVisible(page.getByText('11.99'));
  assert.equal(getTapCount(), 3);
});

testPreview('adds a record with a picked date in 5 taps', {}, async (page) => {
  const getTapCount = await startTapCounter(page);

  await enterSpotify(page);
  await pressButton(page, /^Next renewal/);
  await pressButton(page, /16 February/);
  await expectVisible(page.getByText(/^Next reminder: Sat,? 13 Feb/));
  await saveForm(page);

  await expectVisible(page.getByText('11.99'));
  assert.equal(getTapCount(), 5);
});

testPreview('scrolls back to the first error', {}, async (page) => {
  await pressButton(page, 'Add subscription');
  await pressButton(page, 'Notes and how to cancel');
  await fillInput(page, 'Shared between', '0');

  await pressButton(page, 'Save');

  await page.waitForFunction(
    'document.querySelector(\'[aria-label="Name"]\').getBoundingClientRect().top > 100',
  );
  await expectVisible(page.getByText('Enter a name.'));
});

testPreview('writes once when Save is tapped twice', {}, async (page) => {
  await enterSpotify(page);

  // Both clicks are dispatched before React can disable the button.
  await page.getByRole('button', { name: 'Save' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectVisible(page.getByText('Spotify added'));
  await expectVisible(page.getByText('143.88'));
});
