import { screen } from '@testing-library/react-native';

import type { StorageErrorCode } from '@/services/storage/storage-error';
import { pickBackupFile } from '@test/app/backup-actions';
import { pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildBackupText, buildUserData } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';
import { InMemoryRepository } from '@test/storage/in-memory-repository';

const gym = buildSubscription({ name: 'Gym' });
const radio = buildSubscription({ name: 'Radio' });

function renderRecoveryScreen(loadErrorCode: StorageErrorCode) {
  const repository = new InMemoryRepository(buildUserData({ subscriptions: [gym] }));
  repository.loadErrorCode = loadErrorCode;
  return renderApp({ repository });
}

function waitForTabs() {
  return screen.findByRole('tab', { name: 'Dashboard' });
}

it.each([
  ['corrupt', 'Your data could not be read'],
  ['newerVersion', 'Foredue needs an update'],
  ['full', 'This phone is out of space'],
  ['failed', 'Your data could not be opened'],
] as const)('explains the error "%s"', async (errorCode, name) => {
  await renderRecoveryScreen(errorCode);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('offers nothing that deletes data when the disk is full', async () => {
  await renderRecoveryScreen('full');
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Try again' }),
  ]);
});

it('opens the app when a retry succeeds', async () => {
  const { repository } = await renderRecoveryScreen('failed');
  repository.loadErrorCode = null;
  await pressButton('Try again');
  expect(await waitForTabs()).toBeOnTheScreen();
});

it('says when a retry fails', async () => {
  await renderRecoveryScreen('failed');
  await pressButton('Try again');
  expect(await screen.findByText('Your data still could not be opened')).toBeOnTheScreen();
});

it('replaces the unreadable data with a backup after a confirmation', async () => {
  const { repository, files } = await renderRecoveryScreen('corrupt');
  await pressButton('Restore from a backup');
  await pickBackupFile(files, await buildBackupText({ subscriptions: [radio] }));
  await pressButton('Replace my data');
  expect(repository.data?.subscriptions).toEqual([gym]);
  await pressButton('Replace');
  await waitForTabs();
  expect(repository.data?.subscriptions).toEqual([radio]);
});

it('starts empty after a confirmation', async () => {
  const { repository } = await renderRecoveryScreen('corrupt');
  await pressButton('Start with an empty list');
  expect(repository.data?.subscriptions).toEqual([gym]);
  await pressButton('Delete data');
  await waitForTabs();
  expect(repository.data?.subscriptions).toEqual([]);
});
