import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Locator, Page } from 'playwright-core';

import type { PreviewOptions } from '@dev/preview-options';

import { launchChromium } from '../../scripts/chromium';
import { createPhonePage, loadPreview } from '../../scripts/preview-page';

const previewUrl = process.env.PREVIEW_URL ?? '';
const browserLaunch = launchChromium();

after(async () => (await browserLaunch).close());

/** Also fails on a console error, and on a request for anything but the page's own files. */
export function testPreview(
  title: string,
  options: PreviewOptions,
  runSteps: (page: Page) => Promise<void>,
): void {
  void test(title, async (testContext) => {
    const page = await createPhonePage(await browserLaunch, {});
    testContext.after(() => page.context().close());
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== previewUrl) faults.push(`Request: ${request.url()}`);
    });

    await loadPreview(page, previewUrl, options);
    await runSteps(page);

    assert.deepEqual(faults, []);
  });
}

/** Inactive screens stay in the document, so only visible matches count. */
export async function expectVisible(locator: Locator): Promise<void> {
  await locator.filter({ visible: true }).first().waitFor();
}

export async function expectHidden(locator: Locator): Promise<void> {
  await locator.filter({ visible: true }).first().waitFor({ state: 'detached' });
}
