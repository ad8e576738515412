import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/iso-date';
import { pressButton } from '@test/app/controls';
import { renderDetail } from '@test/app/render-detail';
import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

describe('PaymentsScreen', () => {
  it('mounts a bounded number of rows at 5,000 payments', async () => {
    const payments = Array.from({ length: 5000 }, (_, index) => ({
      billingDate: addDays(TODAY, index - 5000),
      amountMinor: 1000,
      currency: 'EUR',
    }));
    await renderDetail(buildSubscription({ payments }));

    await pressButton('See all payments');

    const rows = await screen.findAllByRole('button', { name: /^Remove payment/ });
    expect(rows.length).toBeLessThan(40);
  });
});
