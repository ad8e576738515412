import { screen } from '@testing-library/react-native';

import * as forecast from '@/domain/spending/forecast';
import type { Subscription } from '@/domain/subscription';
import { openTab, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription, editSubscription } from '@test/builders/subscription-builder';

async function openSpending(...subscriptions: Subscription[]): Promise<void> {
  await renderApp({ subscriptions });
  await openTab('Spending');
}

afterEach(() => jest.restoreAllMocks());

describe('Spending', () => {
  it('shows savings beside the empty state when every plan is canceled', async () => {
    await openSpending(buildSubscription({ status: 'canceled' }));

    expect(screen.getByRole('heading', { name: 'No spending to show' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Streamly,.*EUR 120.00, a year$/ }),
    ).toBeOnTheScreen();
  });

  it('offers no currency chips for a single currency', async () => {
    await openSpending(buildSubscription());

    expect(screen.queryByRole('radio', { name: 'EUR' })).toBeNull();
  });

  it('describes the categories of the chosen currency', async () => {
    await openSpending(
      buildSubscription({ categoryId: 'music' }),
      buildSubscription({ categoryId: 'vpn', currency: 'USD', priceMinor: 400 }),
    );
    await pressControl('radio', 'USD');

    expect(screen.getAllByLabelText(/of the total$/)).toEqual([
      screen.getByLabelText('VPN, USD 4.00 a month, 100% of the total'),
    ]);
  });

  it('names the highest month', async () => {
    await openSpending(
      buildSubscription(),
      buildSubscription({ cycle: { kind: 'yearly' }, nextRenewal: '2027-06-01', priceMinor: 5000 }),
    );

    expect(screen.getByLabelText('Highest month: June 2027, EUR 60.00')).toBeOnTheScreen();
  });

  it('shows the yearly cost of a price rise', async () => {
    await openSpending(editSubscription(buildSubscription(), { priceMinor: 1200 }));

    expect(
      screen.getByRole('button', { name: 'Streamly, 10.00 to 12.00, EUR 24.00, more a year' }),
    ).toBeOnTheScreen();
  });

  describe('after a write while another screen is focused', () => {
    async function renewFromTopCosts(): Promise<void> {
      await pressButton(/^Streamly,.*a month$/);
      await pressButton('Mark renewed');
    }

    it('does not recompute the forecast', async () => {
      await openSpending(buildSubscription());
      const calculateForecasts = jest.spyOn(forecast, 'calculateForecasts');
      await renewFromTopCosts();

      const records = calculateForecasts.mock.calls.flatMap(([subscriptions]) => subscriptions);
      expect(records.filter(({ payments }) => payments.length > 0)).toEqual([]);
    });

    it('shows the change on return', async () => {
      await openSpending(buildSubscription());
      await renewFromTopCosts();
      await pressButton('Back');

      expect(screen.getByRole('button', { name: 'January 2027, EUR 0.00' })).toBeOnTheScreen();
    });
  });
});
