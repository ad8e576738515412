import { screen } from '@testing-library/react-native';

import { openBackupScreen } from '@test/app/backup-actions';
import { pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

const NOW = '2027-01-11T07:00:00.000Z';
const gym = buildSubscription({ name: 'Gym' });

async function renderBackupScreen(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ subscriptions: [gym], now: NOW, ...options });
  await openBackupScreen();
  const getLastBackupAt = async () => (await services.repository.load())?.settings.lastBackupAt;
  return { ...services, getLastBackupAt };
}

it('counts calendar days since the last backup in the zone of the phone', async () => {
  await renderBackupScreen({ settings: { lastBackupAt: '2027-01-04T23:30:00.000Z' } });
  expect(screen.getByText('6 days ago')).toBeOnTheScreen();
});

it('offers no backup of an empty app', async () => {
  await renderBackupScreen({ subscriptions: [] });
  expect(screen.getByText(/nothing to back up yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
});

describe('saving', () => {
  it('writes a dated file that holds the records', async () => {
    const { files } = await renderBackupScreen();
    await pressButton('Save to a folder');
    await screen.findByText('Backup saved');
    expect(
      files.savedFiles.map(({ name, text }) => [name, JSON.parse(text).subscriptions]),
    ).toEqual([['foredue-backup-2027-01-11.json', [gym]]]);
  });

  it('records the last backup', async () => {
    const { getLastBackupAt } = await renderBackupScreen();
    await pressButton('Save to a folder');
    await screen.findByText('Backup saved');
    expect(await getLastBackupAt()).toBe(NOW);
  });

  it('records nothing when the picker is dismissed', async () => {
    const { files, getLastBackupAt } = await renderBackupScreen();
    files.isSaveCanceled = true;
    await pressButton('Save to a folder');
    await screen.findByRole('button', { name: 'Save to a folder', busy: false });
    expect(await getLastBackupAt()).toBeNull();
  });

  it('records nothing after a failed write', async () => {
    const { files, getLastBackupAt } = await renderBackupScreen();
    files.writeError = new Error('No space left on device.');
    await pressButton('Save to a folder');
    await screen.findByText(/Could not save the file/);
    expect(await getLastBackupAt()).toBeNull();
  });
});

it.each([
  ['Yes, I saved it', NOW],
  ['Not yet', null],
])('after sharing, the answer "%s" sets the last backup to %s', async (answer, expected) => {
  const { getLastBackupAt } = await renderBackupScreen();
  await pressButton('Share backup');
  await pressButton(answer);
  expect(await getLastBackupAt()).toBe(expected);
});

describe('CSV export', () => {
  async function saveCsvFile() {
    await pressButton(/^Export as CSV/);
    await screen.findByRole('heading', { name: 'Export as CSV' });
    await pressButton('Save to a folder');
    await screen.findByText('CSV file saved');
  }

  it('writes a CSV file that holds the records', async () => {
    const { files } = await renderBackupScreen();

    await saveCsvFile();

    expect(files.savedFiles).toMatchObject([
      { mimeType: 'text/csv', text: expect.stringContaining('Gym') },
    ]);
  });

  it('does not count as a backup', async () => {
    const { getLastBackupAt } = await renderBackupScreen();

    await saveCsvFile();

    expect(await getLastBackupAt()).toBeNull();
  });
});
