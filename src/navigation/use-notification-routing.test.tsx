import { screen } from '@testing-library/react-native';

import type { ReminderResponse } from '@/services/reminders/reminder-scheduler';
import { pressButton, pressControl } from '@test/app/controls';
import { startNewRecord } from '@test/app/record-actions';
import { createTestServices, mountApp, renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { sendResponse } from '@test/app/system-events';
import { buildSubscription } from '@test/builders/subscription-builder';

const subscription = buildSubscription();
const subscriptions = [subscription];
const OPEN: ReminderResponse = {
  action: 'open',
  subscriptionId: subscription.id,
  billingDate: '2027-01-16',
};
const MARK_RENEWED: ReminderResponse = { ...OPEN, action: 'markRenewed' };
const OPEN_DELETED: ReminderResponse = { ...OPEN, subscriptionId: 'deleted' };

async function startUnsavedRecord() {
  await startNewRecord({ name: 'Unsaved', price: '' });
}

describe('a tap', () => {
  it('opens Detail from a cold start', async () => {
    const services = createTestServices({ subscriptions });
    services.scheduler.simulateResponse(OPEN);

    await mountApp(services);

    expect(await screen.findByRole('heading', { name: 'Streamly' })).toBeOnTheScreen();
  });

  it('opens the Dashboard with a notice for a deleted record', async () => {
    const { scheduler } = await renderApp({ subscriptions });
    await sendResponse(scheduler, OPEN);

    await sendResponse(scheduler, OPEN_DELETED);

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.getByRole('alert')).toHaveTextContent('That subscription has been deleted.');
  });

  it('only opens the app for a notice without a record', async () => {
    const { scheduler } = await renderApp({ subscriptions });

    await sendResponse(scheduler, { ...OPEN, subscriptionId: null });

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps an unsaved form underneath Detail', async () => {
    const { scheduler } = await renderApp({ subscriptions });
    await startUnsavedRecord();

    await sendResponse(scheduler, OPEN);
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
  });

  it('does not ask to discard unsaved default offsets when the record is deleted', async () => {
    const { scheduler } = await renderApp({ subscriptions });
    await openSettings(/^Remind me,/);
    await pressControl('checkbox', '7 days before');

    await sendResponse(scheduler, OPEN_DELETED);

    expect(screen.getByRole('alert')).toHaveTextContent('That subscription has been deleted.');
    expect(screen.getByRole('checkbox', { name: '7 days before' })).toBeChecked();
  });

  it('stays on an unsaved form when the record is deleted', async () => {
    const { scheduler } = await renderApp({ subscriptions });
    await startUnsavedRecord();

    await sendResponse(scheduler, OPEN_DELETED);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
  });
});

describe('"How to cancel"', () => {
  it('opens the cancel sheet', async () => {
    const { scheduler } = await renderApp({ subscriptions });

    await sendResponse(scheduler, { ...OPEN, action: 'howToCancel' });

    expect(await screen.findByRole('button', { name: 'Mark canceled' })).toBeOnTheScreen();
  });
});

describe('"Mark renewed"', () => {
  it("renews through a later cycle's billing date", async () => {
    const { scheduler, repository } = await renderApp({ subscriptions });

    await sendResponse(scheduler, { ...MARK_RENEWED, billingDate: '2027-03-16' });

    expect(repository.data?.subscriptions[0]?.nextRenewal).toBe('2027-04-16');
  });

  it('changes nothing when it is repeated', async () => {
    const { scheduler, repository } = await renderApp({ subscriptions });
    await sendResponse(scheduler, MARK_RENEWED);

    await sendResponse(scheduler, MARK_RENEWED);

    expect(repository.data?.subscriptions[0]?.nextRenewal).toBe('2027-02-16');
  });

  it('says that a repeated one was already applied', async () => {
    const { scheduler } = await renderApp({ subscriptions });

    await sendResponse(scheduler, MARK_RENEWED);
    await sendResponse(scheduler, MARK_RENEWED);

    expect(screen.getByRole('alert')).toHaveTextContent(/already marked renewed for Jan 16, 2027/);
  });

  it('says that a canceled record was not renewed', async () => {
    const { scheduler } = await renderApp({
      subscriptions: [buildSubscription({ id: subscription.id, status: 'canceled' })],
    });

    await sendResponse(scheduler, MARK_RENEWED);

    expect(screen.getByRole('alert')).toHaveTextContent(/was not marked renewed/);
  });
});
