import type { Page } from 'playwright-core';

import { pressButton, scrollDown } from '../page-actions';
import { loadPreview } from '../preview-page';
import { swipeRow } from '../row-actions';
import type { Scenario } from './scenario';

/** Starts the app again on the stored records, with the clock at `now`. */
async function restartAt(page: Page, now: string): Promise<void> {
  await loadPreview(page, new URL(page.url()).origin, {
    now,
    permission: 'granted',
    panel: 'hidden',
  });
}

export const scenarios: Scenario[] = [
  { name: 'dashboard', options: { sample: 'dozen' }, isMain: true },
  { name: 'dashboard-empty', options: {}, isMain: true },
  {
    name: 'dashboard-scrolled',
    options: { sample: 'dozen' },
    prepare: (page) => scrollDown(page, 2000),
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
    prepare: (page) => restartAt(page, '2026-10-01T07:00:00Z').then(() => scrollDown(page, 2000)),
  },
  {
    name: 'dashboard-nothing-else-due',
    options: { sample: 'dozen' },
    prepare: (page) => restartAt(page, '2026-11-01T07:00:00Z'),
  },
  {
    name: 'dashboard-permission-denied',
    options: { sample: 'dozen', permission: 'denied' },
    isMain: true,
  },
  {
    name: 'dashboard-permission-not-asked',
    options: { sample: 'dozen', permission: 'undetermined' },
  },
  { name: 'dashboard-scheduling-failed', options: { sample: 'dozen', scheduling: 'failing' } },
  { name: 'dashboard-extremes', options: { sample: 'extremes' }, isMain: true },
  { name: 'dashboard-500', options: { sample: '500' } },
];
