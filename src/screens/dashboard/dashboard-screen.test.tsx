import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { pressButton } from '@test/app/controls';
import { createTestServices, mountApp, renderApp } from '@test/app/render-app';
import { getRow, getRowActions, runRowAction } from '@test/app/row-actions';
import { setClock } from '@test/app/system-events';
import { buildSubscription } from '@test/builders/subscription-builder';

const OVERDUE = { name: 'Gym', nextRenewal: '2026-11-10' };

function renderRecords(...records: Partial<Subscription>[]) {
  return renderApp({ subscriptions: records.map(buildSubscription) });
}

describe('without records', () => {
  it('shows the empty state without totals', async () => {
    await renderRecords();

    expect(screen.getByRole('heading', { name: 'No subscriptions yet' })).toBeVisible();
    expect(screen.queryByText('Monthly total')).toBeNull();
  });

  it('offers no calendar', async () => {
    await renderRecords();

    expect(screen.queryByRole('button', { name: 'Calendar' })).toBeNull();
  });

  it.each([
    ['Restore a backup', /^Restore/],
    ['Import a list', /^Import/],
  ])('opens its screen from "%s"', async (buttonName, expectedHeading) => {
    await renderRecords();

    await pressButton(buttonName);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedHeading);
  });
});

describe('totals', () => {
  it('reads one line for each currency', async () => {
    await renderRecords({}, { currency: 'USD', priceMinor: 500 });

    expect(screen.getAllByRole('summary').map(({ props }) => props['aria-label'])).toEqual([
      'Monthly total EUR 10.00, yearly estimate EUR 120.00',
      'Monthly total USD 5.00, yearly estimate USD 60.00',
    ]);
  });

  it('names the part that starts after trials end', async () => {
    await renderRecords({}, { trialEnd: '2027-01-13', priceMinor: 699 });

    expect(screen.getByText('Includes EUR 6.99 after trials end')).toBeVisible();
  });
});

describe('rows', () => {
  it('reads a row as one sentence, with its cancel deadline', async () => {
    await renderRecords({ cancelDeadline: '2027-01-14' });

    expect(getRow('Streamly')).toHaveAccessibleName(
      'Streamly, Renews in 5 days, EUR 10.00, Monthly, Jan 16, Cancel by Jan 14',
    );
  });

  it('opens Detail from a row', async () => {
    await renderRecords({});

    await fireEvent.press(getRow('Streamly'));

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });

  it.each<[string, Partial<Subscription>, string[]]>([
    ['a recurring record', {}, ['Mark renewed', 'Cancel']],
    ['a trial', { trialEnd: '2027-01-13' }, ['Trial converted', 'Cancel']],
    ['a one-time record', { cycle: { kind: 'oneTime' } }, ['Cancel']],
    [
      'an expired record',
      { ...OVERDUE, name: 'Streamly', cycle: { kind: 'oneTime' } },
      ['Mark as ended'],
    ],
  ])('offers the actions of %s', async (_, record, expectedLabels) => {
    await renderRecords(record);

    expect(getRowActions('Streamly').map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('removes a record that is canceled from its row', async () => {
    await renderRecords({});

    await runRowAction('Streamly', 'Cancel');
    await pressButton('Mark canceled');

    expect(await screen.findByText('All your subscriptions are canceled.')).toBeVisible();
  });

  it('moves a record to Overdue when its day has passed', async () => {
    const services = await renderRecords({ nextRenewal: '2027-01-11' });

    await setClock(services, '2027-01-12T07:00:00Z');

    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  });
});

describe('catch up all', () => {
  it('renews the overdue records after a confirmation', async () => {
    await renderRecords(OVERDUE, { name: 'Club', nextRenewal: '2027-01-09' });

    await pressButton('Catch up all');
    await pressButton('Catch up');

    await waitFor(() => expect(getRow('Gym')).toHaveAccessibleName(/Feb 10$/));
    expect(getRow('Club')).toHaveAccessibleName(/Feb 9$/);
  });

  it('counts only the records that can renew', async () => {
    await renderRecords(OVERDUE, { trialEnd: '2027-01-09' });

    await pressButton('Catch up all');

    expect(
      await screen.findByRole('heading', { name: 'Catch up 1 subscription?' }),
    ).toBeOnTheScreen();
  });

  it('is absent when no overdue record can renew', async () => {
    await renderRecords({ trialEnd: '2027-01-09' });

    expect(screen.queryByRole('button', { name: 'Catch up all' })).toBeNull();
  });
});

describe('nothing due', () => {
  it('names the next date', async () => {
    await renderRecords({ nextRenewal: '2027-03-05' });

    expect(screen.getByText('After that, Streamly renews on Friday, March 5.')).toBeVisible();
  });

  it('says "nothing else" below an ending trial', async () => {
    await renderRecords({ nextRenewal: '2027-03-05' }, { trialEnd: '2027-01-13' });

    expect(screen.getByText('Nothing else due in the next 30 days')).toBeVisible();
  });
});

describe('reminder banner', () => {
  const subscriptions = [buildSubscription()];

  it('opens the system settings while permission is denied', async () => {
    const { openSystemSettings } = await renderApp({ subscriptions, permission: 'denied' });

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('asks again while the system has no answer', async () => {
    const { scheduler } = await renderApp({
      subscriptions,
      permission: 'undetermined',
      settings: { permissionAsked: true },
    });

    await pressButton('Allow notifications');

    expect(scheduler.permission).toBe('granted');
  });

  it('schedules the reminders on Retry after a failure', async () => {
    const services = createTestServices({ subscriptions });
    services.scheduler.isFailing = true;
    await mountApp(services);
    services.scheduler.isFailing = false;

    await pressButton('Retry');

    expect(services.scheduler.pending).not.toEqual([]);
  });
});
