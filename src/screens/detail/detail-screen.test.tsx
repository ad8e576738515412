import { screen } from '@testing-library/react-native';

import { catchUpRenewals } from '@/domain/status-transitions';
import { pressButton } from '@test/app/controls';
import { renderDetail } from '@test/app/render-detail';
import { buildPriceChange } from '@test/builders/price-change-builder';
import { buildContext, buildSubscription } from '@test/builders/subscription-builder';

const RISEN_PRICE = buildSubscription({
  priceMinor: 1299,
  priceHistory: [buildPriceChange(999, '2025-03-16'), buildPriceChange(1299, '2026-07-16')],
});
const PAID_FOR_FIVE_MONTHS = catchUpRenewals(
  buildSubscription({ nextRenewal: '2026-08-16' }),
  buildContext(),
);

describe('the cost and reminder cards', () => {
  it("shows the user's share of a shared price", async () => {
    await renderDetail(
      buildSubscription({ priceMinor: 12000, cycle: { kind: 'yearly' }, shareCount: 6 }),
    );

    expect(screen.getByText('EUR 20.00')).toBeOnTheScreen();
    expect(screen.getByText('Your share, split between 6 people')).toBeOnTheScreen();
  });

  it('shows the next reminder', async () => {
    await renderDetail(buildSubscription());

    expect(screen.getByText('Next: Wed, Jan 13, 09:00')).toBeOnTheScreen();
  });

  it('links to the system settings when notifications are off', async () => {
    const { openSystemSettings } = await renderDetail(buildSubscription(), 'denied');

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a cancel deadline', () => {
  it('gets a warning from 30 days before', async () => {
    await renderDetail(buildSubscription({ cancelDeadline: '2027-02-10' }));

    expect(screen.getByText('Cancel by Wednesday, February 10')).toBeOnTheScreen();
  });

  it('gets no warning while it is further ahead', async () => {
    await renderDetail(buildSubscription({ cancelDeadline: '2027-02-11' }));

    expect(screen.queryByText('Cancel by Thursday, February 11')).toBeNull();
  });
});

describe('the price history', () => {
  it('describes the chart in words', async () => {
    await renderDetail(RISEN_PRICE);

    const name = 'Price history: EUR 9.99 from Mar 16, 2025; EUR 12.99 from Jul 16, 2026';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('cannot lose its last entry', async () => {
    await renderDetail(buildSubscription());

    expect(screen.queryByRole('button', { name: /^Remove price/ })).toBeNull();
  });

  it('removes a past entry at once', async () => {
    const { getStoredRecord } = await renderDetail(RISEN_PRICE);

    await pressButton('Remove price EUR 9.99 from Mar 16, 2025');

    expect(getStoredRecord()?.priceHistory).toMatchObject([{ priceMinor: 1299 }]);
  });

  it('names the price that returns before removing the current one', async () => {
    await renderDetail(RISEN_PRICE);

    await pressButton('Remove price EUR 12.99 from Jul 16, 2026');

    expect(await screen.findByText(/will then be EUR 9\.99/)).toBeOnTheScreen();
  });

  it('returns to the earlier price once that is confirmed', async () => {
    const { getStoredRecord } = await renderDetail(RISEN_PRICE);

    await pressButton('Remove price EUR 12.99 from Jul 16, 2026');
    await pressButton('Remove price');

    expect(getStoredRecord()?.priceMinor).toBe(999);
  });

  it('lists only the latest entries of a long history at first', async () => {
    const priceHistory = Array.from({ length: 100 }, (_, index) =>
      buildPriceChange(901 + index, '2026-01-01'),
    );
    await renderDetail(buildSubscription({ priceHistory }));

    expect(screen.getAllByRole('button', { name: /^Remove price/ })).toHaveLength(5);
  });
});

describe('the payments', () => {
  it('lists all of them on their own screen', async () => {
    await renderDetail(PAID_FOR_FIVE_MONTHS);

    await pressButton('See all payments');

    expect(screen.getAllByRole('button', { name: /^Remove payment/ })).toHaveLength(5);
  });

  it('takes a removed payment out of the total', async () => {
    await renderDetail(PAID_FOR_FIVE_MONTHS);

    await pressButton('Remove payment of EUR 10.00 on Dec 16, 2026');

    expect(screen.getByText('EUR 40.00')).toBeOnTheScreen();
  });
});
