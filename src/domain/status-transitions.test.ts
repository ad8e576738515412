import {
  buildContext,
  buildSubscription,
  editSubscription,
  TODAY,
} from '@test/builders/subscription-builder';

import {
  cancelSubscription,
  catchUpRenewals,
  convertTrial,
  getCatchUpDate,
  getPrimaryAction,
  markRenewed,
  reactivateSubscription,
  renewThrough,
} from './status-transitions';

const context = buildContext();

describe('markRenewed', () => {
  it('adds one cycle to a record that is several behind', () => {
    const renewed = markRenewed(buildSubscription({ nextRenewal: '2026-09-05' }), context);

    expect(renewed.nextRenewal).toBe('2026-10-05');
  });

  it('records the payment', () => {
    expect(markRenewed(buildSubscription(), context).payments).toEqual([
      { billingDate: '2027-01-16', amountMinor: 1000, currency: 'EUR' },
    ]);
  });

  it('moves a deadline before the renewal forward by one cycle', () => {
    const subscription = buildSubscription({
      nextRenewal: '2027-01-15',
      cancelDeadline: '2027-01-10',
    });

    expect(markRenewed(subscription, context)).toMatchObject({
      nextRenewal: '2027-02-15',
      cancelDeadline: '2027-02-10',
    });
  });

  it('keeps a deadline on its own anchor day', () => {
    const subscription = buildSubscription({
      nextRenewal: '2027-02-05',
      cancelDeadline: '2027-01-31',
    });

    const renewedTwice = markRenewed(markRenewed(subscription, context), context);

    expect(renewedTwice.cancelDeadline).toBe('2027-03-31');
  });

  describe('after a weekly plan has become monthly', () => {
    const weekly = buildSubscription({
      cycle: { kind: 'weekly' },
      nextRenewal: '2027-01-13',
      cancelDeadline: '2027-01-12',
    });
    const monthly = editSubscription(markRenewed(weekly, context), { cycle: { kind: 'monthly' } });

    it('adds a month to the date that the weekly cycle reached', () => {
      expect(markRenewed(monthly, context).nextRenewal).toBe('2027-02-20');
    });

    it('adds a month to the deadline that the weekly cycle reached', () => {
      expect(markRenewed(monthly, context).cancelDeadline).toBe('2027-02-19');
    });
  });

  it('leaves a later deadline', () => {
    const subscription = buildSubscription({ cancelDeadline: '2027-06-01' });

    expect(markRenewed(subscription, context).cancelDeadline).toBe('2027-06-01');
  });

  it.each([
    ['one-time record', { cycle: { kind: 'oneTime' } }],
    ['trial', { trialEnd: '2027-01-13' }],
    ['record due on the last valid date', { nextRenewal: '9999-12-31' }],
    ['canceled record', { status: 'canceled' }],
  ] as const)('leaves a %s unchanged', (_, overrides) => {
    const subscription = buildSubscription(overrides);

    expect(markRenewed(subscription, context)).toBe(subscription);
  });
});

describe('renewThrough', () => {
  it('renews every billing up to and including the given one', () => {
    const { payments } = renewThrough(buildSubscription(), '2027-03-16', context);

    expect(payments.map(({ billingDate }) => billingDate)).toEqual([
      '2027-01-16',
      '2027-02-16',
      '2027-03-16',
    ]);
  });

  it('changes nothing when it is repeated', () => {
    const renewed = renewThrough(buildSubscription(), '2027-01-16', context);

    expect(renewThrough(renewed, '2027-01-16', context)).toBe(renewed);
  });
});

describe('getPrimaryAction', () => {
  it.each([
    ['an active record', {}, 'renew'],
    ['an overdue trial', { trialEnd: '2027-01-10' }, 'convert'],
    ['a past one-time record', { cycle: { kind: 'oneTime' }, nextRenewal: '2027-01-10' }, 'end'],
    [
      'a one-time record that expires today',
      { cycle: { kind: 'oneTime' }, nextRenewal: TODAY },
      null,
    ],
    ['a canceled record', { status: 'canceled', nextRenewal: '2027-01-10' }, null],
  ] as const)('picks the action for %s', (_, overrides, expected) => {
    expect(getPrimaryAction(buildSubscription(overrides), TODAY)).toBe(expected);
  });
});

describe('catchUpRenewals', () => {
  it('stops at a renewal that is today', () => {
    const subscription = buildSubscription({ nextRenewal: '2026-10-11' });

    expect(catchUpRenewals(subscription, context).nextRenewal).toBe(TODAY);
  });

  it('pays each billing at the price of its date', () => {
    const subscription = editSubscription(
      buildSubscription({ nextRenewal: '2026-01-16' }),
      { priceMinor: 1200 },
      { priceEffectiveFrom: '2026-07-16' },
    );

    const { payments } = catchUpRenewals(subscription, context);

    expect(payments.reduce((sum, { amountMinor }) => sum + amountMinor, 0)).toBe(13200);
  });
});

describe('getCatchUpDate', () => {
  it('is null one cycle behind', () => {
    expect(getCatchUpDate(buildSubscription({ nextRenewal: '2027-01-10' }), TODAY)).toBeNull();
  });

  it('is the first renewal from today on when several cycles behind', () => {
    const subscription = buildSubscription({ nextRenewal: '2026-12-10' });

    expect(getCatchUpDate(subscription, TODAY)).toBe('2027-02-10');
  });
});

describe('convertTrial', () => {
  it('renews on the trial end when no renewal date was given', () => {
    expect(convertTrial(buildSubscription({ trialEnd: '2027-01-13' }), context)).toMatchObject({
      status: 'active',
      nextRenewal: '2027-01-13',
      anchorDay: 13,
      trialEnd: null,
    });
  });

  it('keeps a given renewal date', () => {
    const trial = buildSubscription({ trialEnd: '2027-01-13', nextRenewal: '2027-02-01' });

    expect(convertTrial(trial, context).nextRenewal).toBe('2027-02-01');
  });
});

describe('cancelSubscription', () => {
  it('records the time of cancellation', () => {
    expect(cancelSubscription(buildSubscription(), context)).toMatchObject({
      status: 'canceled',
      canceledAt: context.now,
    });
  });
});

describe('reactivateSubscription', () => {
  const canceled = buildSubscription({ status: 'canceled', cancelDeadline: '2027-01-10' });

  it('anchors on the new date', () => {
    expect(reactivateSubscription(canceled, '2027-03-31', context)).toMatchObject({
      status: 'active',
      nextRenewal: '2027-03-31',
      anchorDay: 31,
      canceledAt: null,
    });
  });

  it('drops a past deadline', () => {
    expect(reactivateSubscription(canceled, TODAY, context).cancelDeadline).toBeNull();
  });

  it('refuses a date before today', () => {
    expect(reactivateSubscription(canceled, '2027-01-10', context)).toBe(canceled);
  });
});
