import type { Page } from 'playwright-core';

import { openTab, pressButton } from '../page-actions';

type PageAction = (page: Page) => Promise<void>;

/** A string or a pattern names a button to press. */
export type Step = string | RegExp | PageAction;

export function chainSteps(...steps: Step[]): PageAction {
  return async (page) => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : pressButton(page, step));
    }
  };
}

export function createTabStep(tabName: string): PageAction {
  return (page) => openTab(page, tabName);
}
