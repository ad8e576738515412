import type { Page } from 'playwright-core';

const SCROLL_SETTLE_MS = 300;
/** Longer than any scrollable content of the sample data. */
const MAX_SCROLL_DISTANCE = 100_000;

/** The guard would receive a wheel event, and a click that Playwright retries scrolls the page. */
async function waitForTouchGuard(page: Page): Promise<void> {
  await page.getByTestId('touch-guard').waitFor({ state: 'detached' });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
  await waitForTouchGuard(page);
}

export async function pressRadio(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillInput(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fillSearchField(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Scrolls the view at the center of the screen. */
export async function scrollDown(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SCROLL_SETTLE_MS);
}

export async function scrollToEnd(page: Page): Promise<void> {
  await scrollDown(page, MAX_SCROLL_DISTANCE);
}
