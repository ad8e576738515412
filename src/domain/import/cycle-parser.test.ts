import { parseCycle, parseCycleCell } from './cycle-parser';

describe('parseCycle', () => {
  it.each([
    ['weekly', ['Weekly', 'every 1 week', 'wöchentlich', 'hebdomadaire']],
    ['monthly', ['per month', '/mo', 'once a month', 'mtl.', 'mensual', 'par mois', 'раз в месяц']],
    ['quarterly', ['Quarterly', 'Every 3 Months', 'vierteljährlich', 'trimestral']],
    ['semiannual', ['Semi-annual', 'half-yearly', 'twice a year', 'раз в полгода']],
    ['yearly', ['Annual', 'p.a.', '12 months', 'jährlich', 'al año', 'par an', 'ежегодно']],
    ['oneTime', ['One-time', 'once', 'lifetime', 'einmalig', 'pago único']],
  ])('reads the words for %s', (kind, texts) => {
    expect(texts.map(parseCycle)).toEqual(texts.map(() => ({ kind })));
  });

  it.each([
    ['every 2 weeks', { kind: 'customDays', dayCount: 14 }],
    ['every other week', { kind: 'customDays', dayCount: 14 }],
    ['Daily', { kind: 'customDays', dayCount: 1 }],
    ['every 7 days', { kind: 'customDays', dayCount: 7 }],
    ['alle 2 Jahre', { kind: 'customMonths', monthCount: 24 }],
    ['Custom: every 3 months', { kind: 'customMonths', monthCount: 3 }],
  ])('reads "%s" as a custom cycle', (text, expectedCycle) => {
    expect(parseCycle(text)).toEqual(expectedCycle);
  });

  it.each(['twice a month', '2 per month', '2/month', '1.5 months', 'sometimes', '30'])(
    'does not guess at "%s"',
    (text) => {
      expect(parseCycle(text)).toBeNull();
    },
  );
});

describe('parseCycleCell', () => {
  it.each([
    'Annual (auto-renew)',
    'Yearly - renews in March',
    'yearly, prepaid',
    'Annual (12 months)',
    '(annual)',
  ])('reads "%s" as yearly', (text) => {
    expect(parseCycleCell(text)).toEqual({ kind: 'yearly' });
  });

  it.each([
    'Monthly (billed annually)',
    'Annual - 4 quarterly installments',
    'Weekly (every other)',
  ])('rejects "%s", whose remark names another interval', (text) => {
    expect(parseCycleCell(text)).toBeNull();
  });
});
