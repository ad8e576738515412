import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';

import { openTab, pressButton } from './page-actions';

export async function openBackupScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up and restore/);
}

/** Presses a button that the preview answers with a download, and returns the file's text. */
export async function downloadText(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

export async function openImportScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Import a list/);
}

export async function pickFile(
  page: Page,
  content: string | Buffer,
  buttonName: string | RegExp = /^Choose (a|another) file$/,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const file = { name: 'picked-file', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
