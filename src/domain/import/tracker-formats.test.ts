import { parseLines } from '@test/builders/import-builder';

const parseJson = (json: unknown) => parseLines([JSON.stringify(json)]);

describe("Wallos's list export", () => {
  const row = {
    Name: 'Salt &amp; Pepper',
    'Payment Cycle': 'Every 2 Weeks',
    'Next Payment': '2027-02-03',
    Renewal: 'Automatic',
    Category: 'No category',
    'Paid By': '',
    Price: 'R$8.5',
    State: 'Enabled',
    'Cancellation Date': '2027-01-05',
    Active: 'Yes',
  };
  const parseRow = (overrides = {}) => parseJson([{ ...row, ...overrides }]).subscriptions[0];

  it('reads the same from CSV and from JSON', () => {
    const { subscriptions } = parseLines([Object.keys(row).join(), Object.values(row).join()]);
    expect(subscriptions).toEqual([{ ...parseRow(), rowNumber: 2 }]);
  });

  it('unescapes HTML', () => {
    expect(parseRow()?.name).toBe('Salt & Pepper');
  });

  it('reads the cancellation date as a deadline', () => {
    expect(parseRow()).toMatchObject({ cancelDeadline: '2027-01-05', isCanceled: false });
  });

  it('cancels an inactive record', () => {
    expect(parseRow({ Active: 'No' })?.isCanceled).toBe(true);
  });

  it('leaves "No category" uncategorized', () => {
    expect(parseRow()?.categoryName).toBe('');
  });

  it('uses the first of several categories and notes them all', () => {
    expect(parseRow({ Category: 'Food / Home' })).toMatchObject({
      categoryName: 'Food',
      notes: 'Category: Food / Home',
    });
  });
});

describe("Wallos's full export", () => {
  const item = { name: 'Radio', price: 4.5, currency_id: 7, cycle: 3, frequency: 2 };
  const parseItems = (...subscriptions: unknown[]) =>
    parseJson({ format: 'wallos-user-data', currencies: [{ id: 7, code: 'NOK' }], subscriptions });

  it('multiplies the cycle by the frequency', () => {
    expect(parseItems(item).subscriptions).toMatchObject([
      { priceMinor: 450, currency: 'NOK', cycle: { kind: 'customMonths', monthCount: 2 } },
    ]);
  });

  it('keeps the anchor day', () => {
    const dates = { next_payment: '2027-02-28', anchor_date: '2026-12-31' };
    expect(parseItems({ ...item, ...dates }).subscriptions[0]?.anchorDay).toBe(31);
  });

  it('leaves the default reminder to the settings', () => {
    const { subscriptions } = parseItems({ ...item, notify_days_before: -1 });
    expect(subscriptions[0]?.reminderOffsets).toBeNull();
  });

  it('rejects a malformed record on its own', () => {
    expect(parseItems(item, { ...item, price: null })).toMatchObject({
      subscriptions: [{ rowNumber: 1 }],
      rejectedRows: [{ rowNumber: 2, name: 'Radio', cause: 'recordInvalid', value: 'price' }],
    });
  });
});

describe("SubTrackr's export", () => {
  const parseRow = (cells: string) =>
    parseLines([
      'Name,Status,Renewal Date,Cancellation Date,Cancellation Notice Days,Cost,Currency,Schedule,Usage,Created At',
      `${cells},900.00,JPY,Annual,None,2026-01-01 10:00:00`,
    ]).subscriptions[0];

  it('removes the apostrophe before a formula character', () => {
    expect(parseRow("'@Home,Active,2027-02-01,,0")).toMatchObject({ name: '@Home', notes: '' });
  });

  it('ends a trial on its renewal date', () => {
    expect(parseRow('Box,Trial,2027-02-01,,0')).toMatchObject({
      isTrial: true,
      trialEnd: '2027-02-01',
    });
  });

  it('keeps the day of a cancellation', () => {
    expect(parseRow('Box,Cancelled,2027-02-01,2026-12-20,0')?.canceledOn).toBe('2026-12-20');
  });

  it('keeps the notice period', () => {
    expect(parseRow('Box,Active,2027-02-01,,14')?.noticePeriod).toEqual({
      unit: 'days',
      count: 14,
    });
  });
});

describe("Recurring Expense Tracker's backup", () => {
  const expense = {
    name: 'Radio',
    price: 5,
    priceChanges: [
      { startDate: '2027-06-01T00:00:00Z', price: 7 },
      { startDate: '2026-12-01T00:00:00Z', price: 6.099999904632568 },
    ],
    currency: 'GBP',
    every: 1,
    recurrence: 'monthly',
    firstPayment: '2026-10-31T00:00:00Z',
  };
  const parseExpense = (overrides = {}) =>
    parseJson({
      format: 'recurring-expense-tracker-backup',
      content: { expenses: [{ ...expense, ...overrides }] },
    });

  it('takes the price in effect today', () => {
    expect(parseExpense().subscriptions[0]?.priceMinor).toBe(610);
  });

  it('keeps the price history in order', () => {
    expect(parseExpense().subscriptions[0]?.priceHistory).toMatchObject([
      { effectiveFrom: '2026-10-31', priceMinor: 500 },
      { effectiveFrom: '2026-12-01', priceMinor: 610 },
      { effectiveFrom: '2027-06-01', priceMinor: 700 },
    ]);
  });

  it('derives the next renewal from the first payment', () => {
    expect(parseExpense().subscriptions[0]?.nextRenewal).toBe('2027-01-31');
  });

  it('has no renewal without a first payment', () => {
    expect(parseExpense({ firstPayment: null }).subscriptions[0]?.nextRenewal).toBeNull();
  });

  it('records a payment at the price of its date', () => {
    const { subscriptions } = parseExpense({ payments: ['2026-11-30T00:00:00Z'] });
    expect(subscriptions[0]?.payments).toEqual([
      { billingDate: '2026-11-30', amountMinor: 500, currency: 'GBP' },
    ]);
  });

  it('cancels an expense that ends before its next payment', () => {
    expect(parseExpense({ endDate: '2027-01-20T00:00:00Z' }).subscriptions[0]?.isCanceled).toBe(
      true,
    );
  });

  it('rejects income', () => {
    const { rejectedRows } = parseExpense({ price: -100, priceChanges: [] });
    expect(rejectedRows).toMatchObject([{ cause: 'priceNegative', value: '-100.00' }]);
  });
});
