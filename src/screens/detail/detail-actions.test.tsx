import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { flushAsyncWork, pressButton } from '@test/app/controls';
import { renderDetail } from '@test/app/render-detail';
import { sendResponse } from '@test/app/system-events';
import { buildSubscription } from '@test/builders/subscription-builder';

describe('Mark renewed', () => {
  it('writes once when the write finishes between the taps of a double tap', async () => {
    const { getStoredRecord } = await renderDetail(buildSubscription());
    const button = screen.getByRole('button', { name: 'Mark renewed' });
    jest.useFakeTimers();

    await fireEvent.press(button);
    await act(() => jest.advanceTimersByTimeAsync(300));
    await fireEvent.press(button);
    await act(() => jest.advanceTimersByTimeAsync(300));
    jest.useRealTimers();

    expect(getStoredRecord()?.nextRenewal).toBe('2027-02-16');
  });

  it('renews again on a deliberate second press', async () => {
    const { getStoredRecord } = await renderDetail(
      buildSubscription({ nextRenewal: '2027-01-31' }),
    );

    await pressButton('Mark renewed');
    await pressButton('Mark renewed');

    expect(getStoredRecord()?.nextRenewal).toBe('2027-03-31');
  });

  it('reports a full disk', async () => {
    const { repository } = await renderDetail(buildSubscription());
    repository.writeErrorCode = 'full';

    await pressButton('Mark renewed');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, free some space');
  });
});

describe('the other actions', () => {
  it('catches up a record that is several cycles behind', async () => {
    const { getStoredRecord } = await renderDetail(
      buildSubscription({ nextRenewal: '2026-10-20' }),
    );

    await pressButton('Catch up to Jan 20');

    expect(getStoredRecord()?.nextRenewal).toBe('2027-01-20');
  });

  it('converts a trial', async () => {
    const { getStoredRecord } = await renderDetail(buildSubscription({ trialEnd: '2027-01-13' }));

    await pressButton('Trial converted');

    expect(getStoredRecord()).toMatchObject({ status: 'active', nextRenewal: '2027-01-13' });
  });

  it('ends a past one-time record', async () => {
    const { getStoredRecord } = await renderDetail(
      buildSubscription({ cycle: { kind: 'oneTime' }, nextRenewal: '2027-01-08' }),
    );

    await pressButton('Mark as ended');

    expect(getStoredRecord()?.status).toBe('canceled');
  });

  it('shows the saved cancellation details before canceling', async () => {
    await renderDetail(buildSubscription({ cancelMethod: 'Website', cancelInfo: 'Account page' }));

    await pressButton('Cancel');

    expect(await screen.findByText('Website: Account page')).toBeOnTheScreen();
  });

  it('restores a canceled record with Undo', async () => {
    const subscription = buildSubscription();
    const { getStoredRecord } = await renderDetail(subscription);
    await pressButton('Cancel');
    await pressButton('Mark canceled');

    await pressButton('Undo');

    expect(getStoredRecord()).toEqual(subscription);
  });

  it('reactivates on the picked date', async () => {
    const { getStoredRecord } = await renderDetail(buildSubscription({ status: 'canceled' }));

    await pressButton('Reactivate');
    await pressButton('One cycle from today');

    expect(getStoredRecord()).toMatchObject({ status: 'active', nextRenewal: '2027-02-11' });
  });
});

describe('Delete', () => {
  async function confirmDelete() {
    await pressButton('Delete');
    const sheet = await screen.findByLabelText('Delete Streamly?');
    await fireEvent.press(within(sheet).getByRole('button', { name: 'Delete' }));
    await flushAsyncWork();
  }

  it('deletes the record after confirmation', async () => {
    const { getStoredRecord } = await renderDetail(buildSubscription());

    await confirmDelete();

    expect(getStoredRecord()).toBeUndefined();
  });

  it('leaves the screen', async () => {
    await renderDetail(buildSubscription());

    await confirmDelete();

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('leaves a screen underneath saying that the record is gone', async () => {
    const { scheduler } = await renderDetail(buildSubscription({ id: 'record' }));
    await pressButton('Edit');
    await sendResponse(scheduler, { action: 'open', subscriptionId: 'record', billingDate: null });
    await confirmDelete();

    await pressButton('Go back');

    expect(screen.getByRole('heading', { name: 'Subscription not found' })).toBeOnTheScreen();
  });

  it('keeps the sheet open when the write fails', async () => {
    const { repository } = await renderDetail(buildSubscription());
    repository.writeErrorCode = 'failed';

    await confirmDelete();

    expect(screen.getByRole('heading', { name: 'Delete Streamly?' })).toBeOnTheScreen();
  });
});
