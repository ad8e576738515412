import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createBuiltInCategories } from '@/domain/category';
import { createDefaultSettings } from '@/domain/settings';
import { enterText, flushAsyncWork, openTab, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { buildCategory } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

const EXPORT_FILE = { name: 'list.csv', mimeType: 'text/csv', text: 'Streamly' } as const;

function renderWithRecord() {
  return renderApp({ subscriptions: [buildSubscription()] });
}

async function eraseEverything(confirmationText = 'ERASE') {
  await openSettings('Erase all data');
  await enterText('Type ERASE to confirm', confirmationText);
  await fireEvent.press(screen.getByRole('button', { name: 'Erase everything' }));
  await flushAsyncWork();
}

describe('EraseScreen', () => {
  it('erases nothing without the confirmation word', async () => {
    const { repository } = await renderWithRecord();

    await eraseEverything('ERAS');

    expect(repository.data?.subscriptions).toHaveLength(1);
  });

  it('ends on the empty Dashboard', async () => {
    await renderWithRecord();

    await eraseEverything();

    expect(screen.getByRole('heading', { name: 'No subscriptions yet' })).toBeOnTheScreen();
  });

  it('replaces the stored data with the defaults', async () => {
    const { repository } = await renderApp({
      subscriptions: [buildSubscription()],
      categories: [buildCategory('home', 'Home')],
      settings: { defaultTime: '20:00' },
    });

    await eraseEverything();

    expect(repository.data).toEqual({
      subscriptions: [],
      categories: createBuiltInCategories(),
      settings: createDefaultSettings('USD'),
    });
  });

  it('resets the stored list preferences', async () => {
    await renderWithRecord();
    await openTab('Subscriptions');
    await pressControl('radio', /^Trials/);

    await eraseEverything();

    expect(await AsyncStorage.getItem('list-preferences')).toContain('"filter":"all"');
  });

  it('clears the search text', async () => {
    await renderWithRecord();
    await openTab('Subscriptions');
    await fireEvent.changeText(screen.getByRole('searchbox'), 'stream');

    await eraseEverything();

    expect(screen.queryByDisplayValue('stream', { includeHiddenElements: true })).toBeNull();
  });

  it('clears the cached exports', async () => {
    const { files } = await renderWithRecord();
    await files.shareTextFile(EXPORT_FILE);

    await eraseEverything();

    expect(files.sharedFiles).toEqual([]);
  });

  it('removes a pending Undo', async () => {
    await renderWithRecord();
    await pressButton(/^Streamly,/);
    await pressButton('Mark renewed');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Undo' });

    await eraseEverything();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('cancels the pending notifications', async () => {
    const { scheduler } = await renderWithRecord();
    await openSettings(/^Notifications,/, 'Send a test reminder', 'Back');

    await eraseEverything();

    expect(scheduler.pending).toEqual([]);
  });

  it('dismisses the delivered notifications', async () => {
    const { scheduler } = await renderWithRecord();
    await openSettings(/^Notifications,/, 'Send a test reminder', 'Back');
    await act(() => scheduler.advanceTo(new Date('2027-01-14T07:00:00Z')));
    expect(scheduler.delivered).toHaveLength(2);

    await eraseEverything();

    expect(scheduler.delivered).toEqual([]);
  });

  it('reports a failed database write', async () => {
    const { repository } = await renderWithRecord();
    repository.writeErrorCode = 'failed';

    await eraseEverything();

    expect(screen.getByRole('alert')).toHaveTextContent('Nothing was erased. Please try again.');
  });

  it('leaves everything as it was after a failed database write', async () => {
    const { repository, scheduler, files } = await renderWithRecord();
    await files.shareTextFile(EXPORT_FILE);
    const stateBefore = [repository.data, scheduler.pending, files.sharedFiles];
    repository.writeErrorCode = 'full';

    await eraseEverything();

    expect([repository.data, scheduler.pending, files.sharedFiles]).toEqual(stateBefore);
  });

  it('reports cached exports that could not be cleared', async () => {
    const { files } = await renderWithRecord();
    jest.spyOn(files, 'clearCachedExports').mockRejectedValue(new Error('Injected failure.'));

    await eraseEverything();

    expect(screen.getByRole('alert')).toHaveTextContent(/temporary files remain/);
  });

  it('reports notifications that could not be canceled', async () => {
    const { scheduler } = await renderWithRecord();
    jest.spyOn(scheduler, 'cancel').mockRejectedValue(new Error('Injected failure.'));
    jest.spyOn(scheduler, 'cancelAll').mockRejectedValue(new Error('Injected failure.'));

    await eraseEverything();

    expect(screen.getByRole('alert')).toHaveTextContent(/some reminders/);
  });
});
