import { screen } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

async function openCalendar(subscriptions: Subscription[]): Promise<void> {
  await renderApp({ subscriptions });
  await pressButton('Calendar');
}

describe('Calendar', () => {
  it('lists the events of the chosen day, whose label counts them', async () => {
    await openCalendar([
      buildSubscription(),
      buildSubscription({ name: 'Gym', nextRenewal: '2027-01-20', cancelDeadline: '2027-01-16' }),
    ]);
    await pressButton('Saturday, January 16, 2 events');

    expect(screen.getAllByRole('button', { name: /Jan 16/ })).toEqual([
      screen.getByRole('button', { name: 'Gym, Cancel by Jan 16, Monthly' }),
      screen.getByRole('button', { name: 'Streamly, Renews Jan 16, EUR 10.00, Monthly' }),
    ]);
  });

  it("shows the month's total for each currency", async () => {
    await openCalendar([
      buildSubscription({ cycle: { kind: 'weekly' } }),
      buildSubscription({ currency: 'USD', priceMinor: 9900, cycle: { kind: 'yearly' } }),
    ]);

    expect(screen.getByText('EUR 30.00')).toBeOnTheScreen();
    expect(screen.getByText('USD 99.00')).toBeOnTheScreen();
  });

  it('jumps from an empty day to the next event', async () => {
    await openCalendar([buildSubscription({ nextRenewal: '2027-05-03' })]);
    await pressButton('Nothing on this day, Next: Streamly, May 3');

    expect(screen.getByRole('heading', { name: 'Monday, May 3' })).toBeOnTheScreen();
  });

  it("selects another month's first day with an event", async () => {
    await openCalendar([buildSubscription()]);
    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'Tuesday, February 16' })).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await openCalendar([buildSubscription()]);
    await pressButton('Next month');
    await pressButton('Go to today');

    expect(screen.getByRole('heading', { name: 'Monday, January 11' })).toBeOnTheScreen();
  });

  it('offers to add a record when no event follows', async () => {
    await openCalendar([buildSubscription({ status: 'canceled' })]);

    expect(screen.getByRole('button', { name: /^Nothing from this day on/ })).toBeOnTheScreen();
  });

  it('mounts a bounded number of rows for 5,000 events on one day', async () => {
    const overrides = { nextRenewal: TODAY, reminderOffsets: [] };
    await openCalendar(Array.from({ length: 5000 }, () => buildSubscription(overrides)));

    expect(screen.getAllByLabelText(/^Streamly, Renews Jan 11/).length).toBeLessThan(40);
  });
});
