import type { Page } from 'playwright-core';

import type { PreviewOptions } from '@dev/preview-options';

import { pressButton, scrollDown, scrollToEnd } from '../page-actions';
import { loadPreview } from '../preview-page';
import { swipeRow } from '../row-actions';
import type { Scenario } from './scenario';

const PROMPT_SETTLE_MS = 1000;

/** Starts the app again on the stored records. */
async function restartApp(page: Page, options: PreviewOptions): Promise<void> {
  await loadPreview(page, new URL(page.url()).origin, { panel: 'hidden', ...options });
}

export const scenarios: Scenario[] = [
  { name: 'dashboard', options: { sample: 'dozen' }, isMain: true },
  { name: 'dashboard-empty', options: {}, isMain: true },
  {
    name: 'dashboard-scrolled',
    options: { sample: 'dozen' },
    prepare: scrollToEnd,
  },
  {
    name: 'dashboard-swipe',
    options: { sample: 'dozen' },
    prepare: (page) => swipeRow(page, 'Duolingo'),
  },
  {
    name: 'dashboard-catch-up',
    options: { sample: 'dozen' },
    isMain: true,
    prepare: (page) => pressButton(page, 'Catch up all'),
  },
  {
    name: 'dashboard-nothing-due',
    options: { sample: 'extremes' },
    prepare: (page) =>
      restartApp(page, { now: '2026-10-01T07:00:00Z' }).then(() => scrollDown(page, 2000)),
  },
  {
    name: 'dashboard-nothing-else-due',
    options: { sample: 'dozen' },
    prepare: (page) => restartApp(page, { now: '2026-11-01T07:00:00Z' }),
  },
  {
    name: 'dashboard-permission-denied',
    options: { sample: 'dozen', permission: 'denied' },
    isMain: true,
  },
  {
    name: 'dashboard-permission-not-asked',
    options: { sample: 'dozen', permission: 'undetermined' },
    // The first start asks by itself; the banner is for a permission that was reset after that.
    prepare: async (page) => {
      await page.waitForTimeout(PROMPT_SETTLE_MS);
      await restartApp(page, { permission: 'undetermined' });
    },
  },
  { name: 'dashboard-scheduling-failed', options: { sample: 'dozen', scheduling: 'failing' } },
  { name: 'dashboard-extremes', options: { sample: 'extremes' }, isMain: true },
  { name: 'dashboard-500', options: { sample: '500' } },
];
