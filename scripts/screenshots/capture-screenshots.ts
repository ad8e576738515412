import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../chromium';
import { createPhonePage, loadPreview, type PhoneOptions } from '../preview-page';
import { runWithPreview } from '../preview-server';
import type { Scenario } from './scenario';

interface Capture {
  scenario: Scenario;
  size: NonNullable<PhoneOptions['size']>;
  colorScheme: NonNullable<PhoneOptions['colorScheme']>;
}

const ANIMATION_SETTLE_MS = 800;

const { values: flags } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    output: { type: 'string', default: 'screenshots' },
    workers: { type: 'string', default: '2' },
  },
});

function getFileName({ scenario, size, colorScheme }: Capture): string {
  return `${scenario.name}.${size}.${colorScheme}.png`;
}

async function listCaptures(): Promise<Capture[]> {
  const fileNames = readdirSync(__dirname).filter((name) => name.endsWith('-scenarios.ts'));
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./${fileName}`)),
  );
  return modules
    .flatMap(({ scenarios }) => scenarios)
    .flatMap((scenario) =>
      (scenario.isMain ? (['regular', 'small'] as const) : (['regular'] as const)).flatMap((size) =>
        (['dark', 'light'] as const).map((colorScheme) => ({ scenario, size, colorScheme })),
      ),
    )
    .filter((capture) => new RegExp(flags.filter).test(getFileName(capture)));
}

async function captureScreenshot(
  browser: Browser,
  previewUrl: string,
  capture: Capture,
): Promise<void> {
  const { scenario, size, colorScheme } = capture;
  const outputPath = path.join(flags.output, getFileName(capture));
  const page = await createPhonePage(browser, {
    size,
    colorScheme,
    locale: scenario.locale,
    pixelRatio: 2,
  });
  try {
    await loadPreview(page, previewUrl, { panel: 'hidden', ...scenario.options });
    await scenario.prepare?.(page);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: outputPath });
    console.log(outputPath);
  } catch (error) {
    console.error(`Could not capture ${outputPath}:`, error);
    process.exitCode = 1;
  }
  await page.context().close();
}

void runWithPreview(async (previewUrl) => {
  const remainingCaptures = (await listCaptures()).values();
  const browser = await launchChromium();
  // The workers share one iterator, so each capture is taken once.
  const runWorker = async (): Promise<void> => {
    for (const capture of remainingCaptures) await captureScreenshot(browser, previewUrl, capture);
  };
  await Promise.all(Array.from({ length: Number(flags.workers) }, runWorker));
  await browser.close();
});
