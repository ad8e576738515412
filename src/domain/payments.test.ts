import { buildContext, buildSubscription } from '@test/builders/subscription-builder';

import { calculatePaymentTotals, deletePayment, sortPayments } from './payments';
import type { Payment } from './subscription';

function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return { billingDate: '2026-12-16', amountMinor: 1000, currency: 'EUR', ...overrides };
}

describe('calculatePaymentTotals', () => {
  it('sums six months at 10.00 and six at 12.00 to 132.00', () => {
    const payments = [1000, 1200].flatMap((amountMinor) =>
      Array.from({ length: 6 }, () => buildPayment({ amountMinor })),
    );

    expect(calculatePaymentTotals(payments)).toEqual([{ currency: 'EUR', amountMinor: 13200 }]);
  });

  it('keeps currencies apart', () => {
    expect(calculatePaymentTotals([buildPayment(), buildPayment({ currency: 'USD' })])).toEqual([
      { currency: 'EUR', amountMinor: 1000 },
      { currency: 'USD', amountMinor: 1000 },
    ]);
  });
});

describe('sortPayments', () => {
  it('puts the latest billing date first', () => {
    const payments = ['2026-11-16', '2026-12-16', '2026-10-16'].map((billingDate) =>
      buildPayment({ billingDate }),
    );

    expect(sortPayments(payments)).toEqual([payments[1], payments[0], payments[2]]);
  });
});

describe('deletePayment', () => {
  it('removes only one of two equal payments', () => {
    const payment = buildPayment();
    const subscription = buildSubscription({ payments: [payment, buildPayment()] });

    expect(deletePayment(subscription, payment, buildContext()).payments).toHaveLength(1);
  });
});
