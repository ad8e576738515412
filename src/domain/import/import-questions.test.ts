import { LIST_HEADER, parseLines } from '@test/builders/import-builder';

describe('the date order', () => {
  const lines = [LIST_HEADER, 'Gym,€10,monthly,03/04/2027', 'Mail,€2,monthly,05/06/2027'];

  it('is asked once, and the dates stay null meanwhile', () => {
    expect(parseLines(lines)).toMatchObject({
      questions: [{ kind: 'dateOrder', example: '03/04/2027' }],
      subscriptions: [{ nextRenewal: null }, { nextRenewal: null }],
    });
  });

  it('follows the answer', () => {
    const { subscriptions } = parseLines(lines, { answers: { dateOrder: 'monthFirst' } });
    expect(subscriptions[0]?.nextRenewal).toBe('2027-03-04');
  });

  it('is settled by another row', () => {
    const { questions, subscriptions } = parseLines([...lines, 'VPN,€3,monthly,25/06/2027']);
    expect([questions, subscriptions[0]?.nextRenewal]).toEqual([[], '2027-04-03']);
  });

  it('is asked when other rows contradict each other', () => {
    const { questions } = parseLines([
      ...lines,
      'A,€3,monthly,25/06/2027',
      'B,€3,monthly,06/25/2027',
    ]);
    expect(questions).toMatchObject([{ kind: 'dateOrder' }]);
  });

  it('is asked when a two-digit year could come first', () => {
    const { questions } = parseLines([LIST_HEADER, 'Gym,€10,monthly,27/03/15']);
    expect(questions).toMatchObject([
      { readings: [{ date: '2015-03-27' }, { date: '2027-03-15' }] },
    ]);
  });
});

describe('a shared currency symbol', () => {
  const lines = [LIST_HEADER, 'Gym,$10,monthly,', 'Mail,$2,monthly,', 'News,99 kr,monthly,'];

  it('is asked once for each symbol', () => {
    expect(parseLines(lines).questions).toMatchObject([{ symbol: '$' }, { symbol: 'kr' }]);
  });

  it('is provisionally the default currency when that uses the symbol', () => {
    expect(parseLines(lines, { defaultCurrency: 'CAD' }).subscriptions[0]?.currency).toBe('CAD');
  });

  it('follows the answer, with the minor units of that currency', () => {
    const { subscriptions } = parseLines(lines, { answers: { currenciesBySymbol: { kr: 'ISK' } } });
    expect(subscriptions[2]).toMatchObject({ currency: 'ISK', priceMinor: 99 });
  });

  it('is settled by the header', () => {
    expect(parseLines(['Name,Monthly price (AUD)', 'Gym,$10'])).toMatchObject({
      questions: [],
      subscriptions: [{ currency: 'AUD' }],
    });
  });
});

describe('a separator before three digits', () => {
  const lines = [LIST_HEADER, 'Insurance,€1.234,yearly,'];

  it('is asked about', () => {
    expect(parseLines(lines).questions).toMatchObject([{ kind: 'decimalSeparator' }]);
  });

  it('groups digits when another row has a decimal comma', () => {
    const { questions, subscriptions } = parseLines([...lines, 'Gym,"€9,99",monthly,']);
    expect([questions, subscriptions[0]?.priceMinor]).toEqual([[], 123_400]);
  });

  it('is a decimal point when another row has one, whatever the phone groups with', () => {
    const { rejectedRows } = parseLines([...lines, 'Gym,€9.99,monthly,'], {
      groupingSeparator: '.',
    });
    expect(rejectedRows).toMatchObject([{ cause: 'priceTooManyDecimals' }]);
  });
});

describe('a list without a currency or a cycle', () => {
  const lines = ['Name,Price', 'Gym,10'];

  it('asks for both', () => {
    expect(parseLines(lines).questions).toMatchObject([
      { kind: 'currency', symbol: '' },
      { kind: 'cycle' },
    ]);
  });

  it('follows the answers', () => {
    const { subscriptions } = parseLines(lines, {
      answers: { currenciesBySymbol: { '': 'GBP' }, cycle: { kind: 'yearly' } },
    });
    expect(subscriptions).toMatchObject([{ currency: 'GBP', cycle: { kind: 'yearly' } }]);
  });
});

describe('a yearly plan under "Monthly cost"', () => {
  const lines = ['Name,Monthly cost,Billing', 'Gym,€10,yearly'];

  it('asks what the price means', () => {
    expect(parseLines(lines).questions).toMatchObject([{ kind: 'priceBasis' }]);
  });

  it('charges twelve times a monthly average', () => {
    const { subscriptions } = parseLines(lines, { answers: { priceBasis: 'average' } });
    expect(subscriptions[0]?.priceMinor).toBe(12_000);
  });
});
