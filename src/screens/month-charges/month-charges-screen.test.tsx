import { screen } from '@testing-library/react-native';

import type { Subscription } from '@/domain/subscription';
import { openTab, pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

async function openJanuary(subscriptions: Subscription[]): Promise<void> {
  await renderApp({ subscriptions });
  await openTab('Spending');
  await pressButton(/^January 2027, EUR/);
}

describe('MonthCharges', () => {
  it('lists a shared plan at its full price', async () => {
    await openJanuary([buildSubscription({ shareCount: 4 })]);

    expect(
      screen.getByRole('button', { name: 'Streamly, Renews Jan 16, EUR 10.00, Monthly' }),
    ).toBeOnTheScreen();
  });

  it('explains why a shared plan counts in full', async () => {
    await openJanuary([buildSubscription({ shareCount: 4 })]);

    expect(screen.getByText('Shared plans count at their full price here.')).toBeOnTheScreen();
  });

  it('steps to a month without charges', async () => {
    await openJanuary([buildSubscription({ cycle: { kind: 'yearly' } })]);
    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No charges this month' })).toBeOnTheScreen();
  });

  it('does not step before the current month', async () => {
    await openJanuary([buildSubscription()]);

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('mounts a bounded number of rows for 5,000 charges', async () => {
    await openJanuary(
      Array.from({ length: 5000 }, () => buildSubscription({ reminderOffsets: [] })),
    );

    expect(screen.getAllByLabelText(/^Streamly, Renews Jan 16/).length).toBeLessThan(40);
  });
});
