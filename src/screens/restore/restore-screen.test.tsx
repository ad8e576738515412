import { screen } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { openBackupScreen, pickBackupFile } from '@test/app/backup-actions';
import { flushAsyncWork, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildBackupText } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

const gym = buildSubscription({ name: 'Gym' });
const radio = buildSubscription({ name: 'Radio' });

async function renderRestoreScreen(subscriptions: Subscription[]) {
  const services = await renderApp({ subscriptions });
  await openBackupScreen();
  await pressButton(/^Restore from a backup/);
  return services;
}

/** Previews a backup that holds `radio`. */
async function renderPreview(storedSubscriptions: Subscription[]) {
  const services = await renderRestoreScreen(storedSubscriptions);
  await pickBackupFile(services.files, await buildBackupText({ subscriptions: [radio] }));
  await screen.findByRole('heading', { name: '1 subscription' });
  return services;
}

async function requestReplacement() {
  await pressControl('radio', /^Replace/);
  await pressButton('Replace my data');
}

it.each<[string, (backupText: string) => string | Uint8Array]>([
  ['This file is empty', () => ''],
  ['This backup is incomplete', (text) => text.slice(0, 300)],
  ['This is not a Foredue backup', () => 'Name,Price'],
  ['Update Foredue first', (text) => text.replace('"version": 1', '"version": 2')],
  ['This file is not a readable backup', () => Uint8Array.of(0xff, 0xfe)],
  [
    'Subscription 1 (Radio) has a missing or invalid “anchorDay”.',
    (text) => text.replace('"anchorDay": 16', '"anchorDay": 40'),
  ],
])('refuses an unusable file with "%s"', async (expectedText, createContent) => {
  const { files } = await renderRestoreScreen([gym]);
  const backupText = await buildBackupText({ subscriptions: [radio] });

  await pickBackupFile(files, createContent(backupText));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names the size limit', async () => {
  const { files } = await renderRestoreScreen([]);
  files.pickErrorCode = 'tooLarge';
  await pressButton('Choose a file');
  expect(await screen.findByText(/at most 100 MB/)).toBeOnTheScreen();
});

it('keeps the preview when the picker is dismissed', async () => {
  const { files } = await renderPreview([gym]);
  await pickBackupFile(files, null);
  await flushAsyncWork();
  expect(screen.getByRole('heading', { name: '1 subscription' })).toBeOnTheScreen();
});

it('merges by default', async () => {
  const { repository } = await renderPreview([gym]);
  await pressButton('Merge backup');
  await screen.findByRole('heading', { name: 'Backup merged' });
  expect(repository.data?.subscriptions).toEqual([gym, radio]);
});

it('says when a merge had nothing to add', async () => {
  await renderPreview([radio]);
  await pressButton('Merge backup');
  expect(await screen.findByRole('heading', { name: 'Already up to date' })).toBeOnTheScreen();
});

it('replaces the data after a confirmation', async () => {
  const { repository } = await renderPreview([gym]);
  await requestReplacement();
  expect(repository.data?.subscriptions).toEqual([gym]);
  await pressButton('Replace');
  await screen.findByRole('heading', { name: 'Backup restored' });
  expect(repository.data?.subscriptions).toEqual([radio]);
});

it('schedules the reminders of the restored records', async () => {
  const { scheduler } = await renderPreview([]);
  await pressButton('Restore backup');
  await screen.findByRole('heading', { name: 'Backup restored' });
  await flushAsyncWork();
  expect(scheduler.pending[0]?.title).toMatch(/^Radio renews/);
});

it('returns to the preview when the disk is full', async () => {
  const { repository } = await renderPreview([gym]);
  repository.writeErrorCode = 'full';
  await pressButton('Merge backup');
  await screen.findByText('Could not save, free some space');
  expect(screen.getByRole('button', { name: 'Merge backup' })).toBeOnTheScreen();
});
