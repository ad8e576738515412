import { BACKUP_CREATED_AT, buildBackupText, buildUserData } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

import { serializeBackup } from './backup-serializer';

it('writes the format, the version and the time of the backup', async () => {
  expect(JSON.parse(await buildBackupText())).toMatchObject({
    format: 'foredue-backup',
    version: 1,
    createdAt: BACKUP_CREATED_AT,
  });
});

it('omits the settings that describe the phone', async () => {
  expect(await buildBackupText()).not.toMatch(/permissionAsked|lastBackupAt|DismissedAt/);
});

it('refuses data that a restore would reject', async () => {
  const data = buildUserData({ subscriptions: [buildSubscription({ categoryId: 'missing' })] });
  expect(await serializeBackup(data, BACKUP_CREATED_AT)).toMatchObject({
    error: { code: 'invalid', fieldPath: 'categoryId' },
  });
});

it('refuses data above 100 MB, counted in bytes', async () => {
  const text = '日'.repeat(5000);
  const subscription = buildSubscription({ notes: text, cancelMethod: text, cancelInfo: text });
  const data = buildUserData({ subscriptions: Array(2300).fill(subscription) });
  expect(await serializeBackup(data, BACKUP_CREATED_AT)).toMatchObject({
    error: { code: 'tooLarge' },
  });
});
