import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { Subscription } from '@/domain/subscription';
import type { Repository } from '@/services/storage/repository';
import { StorageError } from '@/services/storage/storage-error';
import { enterText, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

async function loadRecords(repository: Repository) {
  return (await repository.load())?.subscriptions;
}

async function openAddForm(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressButton('Add subscription');
  return services;
}

async function openFilledForm(options?: Parameters<typeof renderApp>[0]) {
  const services = await openAddForm(options);
  await enterText('Name', 'Streamly');
  await enterText('Price', '10');
  return services;
}

async function openEditForm(overrides: Partial<Subscription> = {}) {
  const services = await renderApp({ subscriptions: [buildSubscription(overrides)] });
  await pressButton(/^Streamly/);
  await pressButton(/^Edit/);
  return services;
}

describe('adding', () => {
  it('stores a record from a suggestion and a price', async () => {
    const { repository } = await openAddForm();
    await enterText('Name', 'spot');
    await pressButton('Spotify');
    await enterText('Price', '11,99');
    await pressButton('Save');

    expect(await loadRecords(repository)).toMatchObject([
      { name: 'Spotify', categoryId: 'music', priceMinor: 1199, nextRenewal: '2027-02-11' },
    ]);
  });

  it('previews the cost of a custom cycle', async () => {
    await openFilledForm();
    await pressControl('radio', 'Custom');
    await enterText('Repeats every', '7');
    await pressControl('radio', 'Days');

    expect(screen.getByText('EUR 43.45 a month · EUR 521.43 a year')).toBeOnTheScreen();
  });

  it('points out a duplicate name', async () => {
    await openFilledForm({ subscriptions: [buildSubscription({ name: 'streamly' })] });

    expect(screen.getByText('You already track one with this name.')).toBeOnTheScreen();
  });

  it('stores a trial from a quick choice', async () => {
    const { repository } = await openFilledForm();
    await pressControl('switch', 'Free trial');
    await pressControl('radio', 'In 14 days');
    await pressButton('Save');

    expect(await loadRecords(repository)).toMatchObject([
      { status: 'trial', trialEnd: '2027-01-25', nextRenewal: null },
    ]);
  });

  it('replaces missed reminders in one tap', async () => {
    await openFilledForm({ settings: { defaultOffsets: [14] } });
    await pressControl('radio', 'Weekly');
    await pressButton('Remind me Mon, Jan 11 at 09:00');

    expect(screen.getByText('Next reminder: Mon, Jan 11, 09:00')).toBeOnTheScreen();
  });

  it('disables Save while the write runs', async () => {
    const { repository } = await openFilledForm();
    const pendingWrite = new Promise<void>(() => undefined);
    const applyChanges = jest.spyOn(repository, 'applyChanges').mockReturnValue(pendingWrite);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(applyChanges).toHaveBeenCalledTimes(1);
  });

  it('keeps the contents when the write fails', async () => {
    const { repository } = await openFilledForm();
    jest.spyOn(repository, 'applyChanges').mockRejectedValue(new StorageError('full', 'Disk full'));
    await pressButton('Save');

    expect(screen.getByText('Could not save, free some space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Streamly');
  });
});

describe('errors', () => {
  it('shows all of them at once', async () => {
    await openAddForm();
    await pressControl('switch', 'Free trial');
    await pressButton('Save');

    expect(screen.getAllByRole('alert').map(({ children }) => children[0])).toEqual([
      'Enter a name.',
      'Enter a price.',
      'Pick the day the trial ends.',
    ]);
  });

  it('stores nothing while there is one', async () => {
    const { repository } = await openAddForm();

    await pressButton('Save');

    expect(await loadRecords(repository)).toEqual([]);
  });

  it('clears one that a change to another field resolves', async () => {
    await openFilledForm();
    await pressControl('radio', 'One-time');
    await pressButton('Save');
    expect(screen.getByText('Pick a date.')).toBeOnTheScreen();

    await pressControl('radio', 'Yearly');

    expect(screen.queryByText('Pick a date.')).not.toBeOnTheScreen();
  });

  it('opens the disclosure for one inside it', async () => {
    await openFilledForm();
    await pressButton('Notes and how to cancel');
    await enterText('Notes', 'x'.repeat(5001));
    await pressButton('Notes and how to cancel');
    await pressButton('Save');

    expect(screen.getByText('This is too long. The limit is 5,000 characters.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('stores a future price as upcoming', async () => {
    const { repository } = await openEditForm();
    await enterText('Price', '12.99');
    await pressButton(/^New price effective from/);
    await pressButton('Next renewal');
    await pressButton('Save');

    expect(await loadRecords(repository)).toMatchObject([
      { priceMinor: 1000, priceHistory: [{}, { priceMinor: 1299, effectiveFrom: '2027-01-16' }] },
    ]);
  });

  it('asks for no effective date when the amount is only written differently', async () => {
    await openEditForm();
    await enterText('Price', '10');

    expect(screen.queryByText('New price effective from')).not.toBeOnTheScreen();
  });

  it('stores a notice period and a share count', async () => {
    const { repository } = await openEditForm();
    await pressButton('Notes and how to cancel');
    await pressControl('radio', 'Notice period');
    await enterText('Notice before each renewal', '3');
    await enterText('Shared between', '4');
    await pressButton('Save');

    expect(await loadRecords(repository)).toMatchObject([
      { noticePeriod: { unit: 'months', count: 3 }, shareCount: 4 },
    ]);
  });

  it('starts with the disclosure open when the record uses it', async () => {
    await openEditForm({ paymentMethod: 'Visa 4242' });

    expect(screen.getByLabelText('Payment method')).toHaveDisplayValue('Visa 4242');
  });
});

describe('leaving', () => {
  it('closes an unchanged form at once', async () => {
    await openAddForm();
    await pressButton('Close');

    expect(screen.queryByText('New subscription')).not.toBeOnTheScreen();
  });

  it('asks on the system Back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFilledForm();
    const [, pressBack] = addListener.mock.lastCall ?? [];
    await act(() => pressBack?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps a changed form on "Keep editing"', async () => {
    await openFilledForm();
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Streamly');
  });

  it('closes a changed form on "Discard"', async () => {
    await openFilledForm();
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByText('New subscription')).not.toBeOnTheScreen();
  });
});
