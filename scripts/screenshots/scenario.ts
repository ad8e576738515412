import type { Page } from 'playwright-core';

import type { PreviewOptions } from '@dev/preview-options';

/** One screen in one state. A `*-scenarios.ts` file in this directory exports them as `scenarios`. */
export interface Scenario {
  name: string;
  options: PreviewOptions;
  /** The device's locale. The default is en-GB. */
  locale?: string;
  /** Also captured at 320×568. */
  isMain?: boolean;
  /** Drives the app from the Dashboard to the state. */
  prepare?: (page: Page) => Promise<void>;
}
