import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { buildBackupText } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

import { expectVisible, testPreview } from './preview-test';
import { downloadText, openBackupScreen, pickFile } from '../../scripts/file-actions';
import { pressButton } from '../../scripts/page-actions';
import { eraseAllData } from '../../scripts/record-actions';

async function saveBackup(page: Page): Promise<string> {
  await openBackupScreen(page);
  const text = await downloadText(page, 'Save to a folder');
  await expectVisible(page.getByText('Backup saved'));
  return text;
}

testPreview(
  'backup, erase and restore returns the same data',
  { sample: 'dozen' },
  async (page) => {
    const backupText = await saveBackup(page);
    await pressButton(page, 'Back');
    await eraseAllData(page);
    await expectVisible(page.getByText('No subscriptions yet'));

    await openBackupScreen(page);
    await pressButton(page, /^Restore from a backup/);
    await pickFile(page, backupText);
    await pressButton(page, 'Restore backup');
    await pressButton(page, 'Go to Dashboard');
    await page.reload();

    assert.deepEqual(JSON.parse(await saveBackup(page)), JSON.parse(backupText));
  },
);

testPreview('a backup replaces a corrupt database', { database: 'corrupt' }, async (page) => {
  const subscriptions = [buildSubscription({ name: 'Gym' })];
  await pressButton(page, 'Restore from a backup');
  await pickFile(page, await buildBackupText({ subscriptions }));
  await pressButton(page, 'Replace my data');
  await pressButton(page, 'Replace');

  await expectVisible(page.getByRole('button', { name: /^Gym/ }));
});
