import type { Browser, Page } from 'playwright-core';

import type { PreviewOptions } from '@dev/preview-options';

export interface PhoneOptions {
  colorScheme?: 'light' | 'dark';
  size?: keyof typeof PHONE_SIZES;
  /** Sets the app's language and the formats of dates and numbers. */
  locale?: string;
  pixelRatio?: number;
}

const PHONE_SIZES = {
  regular: { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

/** Monday 11 January 2027, 08:00 in the page's zone. */
const DEFAULT_NOW = '2027-01-11T07:00:00Z';
const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 180_000;

/** A phone-sized page with its own empty storage. */
export async function createPhonePage(
  browser: Browser,
  { colorScheme = 'dark', size = 'regular', locale = 'en-GB', pixelRatio = 1 }: PhoneOptions,
): Promise<Page> {
  const { viewport, insets } = PHONE_SIZES[size];
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale,
    deviceScaleFactor: pixelRatio,
    timezoneId: 'Europe/Berlin',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A development server would otherwise reload the page whenever a file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

/** Resolves once the first screen shows. */
export async function loadPreview(
  page: Page,
  previewUrl: string,
  options: PreviewOptions,
): Promise<void> {
  const query = new URLSearchParams({ now: DEFAULT_NOW, ...options });
  await page.goto(`${previewUrl}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
  const firstContent = options.stalled === 'load' ? page.locator('img') : page.getByRole('heading');
  await firstContent.first().waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS });
}
