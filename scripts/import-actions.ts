import type { Page } from 'playwright-core';

import { openTab, pressButton } from './page-actions';

export async function openImportScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Import a list/);
}

export async function pickImportFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
