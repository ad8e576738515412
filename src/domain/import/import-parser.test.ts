import { LIST_HEADER, parseLines } from '@test/builders/import-builder';

const EXPECTED_RECORDS = [
  {
    name: 'Café Cloud',
    priceMinor: 1299,
    currency: 'EUR',
    cycle: { kind: 'monthly' },
    nextRenewal: '2027-01-31',
  },
  {
    name: 'Total Gym',
    priceMinor: 120_050,
    currency: 'EUR',
    cycle: { kind: 'yearly' },
    nextRenewal: '2027-03-04',
  },
];

const SAVED_LISTS: Record<string, string[]> = {
  'plain CSV': [
    'Name,Price,Currency,Cycle,Next renewal',
    'Café Cloud,12.99,EUR,monthly,2027-01-31',
    'Total Gym,1200.50,EUR,yearly,2027-03-04',
  ],
  'German Excel': [
    '\ufeffBezeichnung;Kosten;Intervall;Nächste Zahlung\r',
    'Café Cloud;12,99 €;monatlich;31.01.27\r',
    'Total Gym;1.200,50 €;jährlich;04.03.27\r',
    'Summe;1.213,49 €;;\r',
  ],
  'tabs in another column order': [
    'DUE\tAMOUNT (EUR)\tFREQUENCY\tSERVICE',
    '1/31/2027\t12.99\tper month\tCafé Cloud',
    '3/4/2027\t1,200.50\tAnnual\tTotal Gym',
  ],
  'a title, blank rows and totals': [
    'My subscriptions, costs and dates',
    '',
    'Service,Cost,Billing,Next payment',
    'Café Cloud,€12.99,Monthly,"Jan 31, 2027"',
    ',,,',
    'Total Gym,"EUR 1,200.50",Yearly,4th March 2027',
    'Total monthly spending (2 plans),€113.03,,',
  ],
  'a sep line and serial dates': [
    'sep=|',
    'Name|Price|Renewal',
    'Café Cloud|€12.99/mo|46418',
    'Total Gym|€1200.50 per year|46450',
  ],
  'a price column for each cycle': [
    'Subscription,Monthly cost (€),Yearly cost (€),Renews on',
    'Café Cloud,12.99,,2027-01-31 09:00:00',
    'Total Gym,,1200.5,2027-03-04 09:00:00',
  ],
  'remarks after the cycles': [
    'Name,Price,Billing,Next renewal',
    'Café Cloud,€12.99,Monthly - cancel anytime,2027-01-31',
    'Total Gym,€1200.50,Annual (auto-renew),2027-03-04',
  ],
  'expenses as negative numbers': [
    LIST_HEADER,
    'Café Cloud,-€12.99,monthly,2027-01-31',
    'Total Gym,"(€1,200.50)",yearly,2027-03-04',
  ],
  French: [
    'Nom;Prix;Devise;Fréquence;Prochaine échéance',
    'Café Cloud;12,99;€;mensuel;31 janv. 2027',
    'Total Gym;1\u202f200,50;€;annuel;4 mars 2027',
  ],
  Spanish: [
    'Servicio;Precio;Moneda;Periodicidad;Próximo pago',
    'Café Cloud;12,99;eur;mensual;31/01/2027',
    'Total Gym;1200,5;eur;anual;04/03/2027',
  ],
  Russian: [
    'Подписка;Стоимость, €;Периодичность;Дата списания',
    'Café Cloud;12,99;ежемесячно;31 января 2027',
    'Total Gym;1 200,50;раз в год;4 марта 2027 г.',
    'Итого;1 213,49;;',
  ],
};

describe('the same list, saved in different ways', () => {
  it.each(Object.entries(SAVED_LISTS))('imports to the same records from %s', (_, lines) => {
    expect(parseLines(lines)).toMatchObject({
      subscriptions: EXPECTED_RECORDS,
      rejectedRows: [],
      questions: [],
    });
  });
});

describe('a row', () => {
  const parseRow = (extraHeader: string, extraCells: string) =>
    parseLines([`${LIST_HEADER},${extraHeader}`, `Gym,€10,monthly,2027-02-01,${extraCells}`])
      .subscriptions[0];

  it('can be free', () => {
    const { subscriptions } = parseLines([LIST_HEADER, 'Mail,Free,monthly,2027-02-01']);
    expect(subscriptions[0]?.priceMinor).toBe(0);
  });

  it('has a null renewal when its date is missing', () => {
    const { subscriptions } = parseLines([LIST_HEADER, 'Gym,€10,monthly,n/a']);
    expect(subscriptions[0]?.nextRenewal).toBeNull();
  });

  it('renews on the next such day when it gives only a day of the month', () => {
    const { subscriptions } = parseLines([LIST_HEADER, 'Gym,€10,monthly,5th']);
    expect(subscriptions[0]?.nextRenewal).toBe('2027-02-05');
  });

  it('renews one cycle after a last payment made today', () => {
    const { subscriptions } = parseLines(['Name,Price,Last paid', 'Gym,€10/month,2027-01-11']);
    expect(subscriptions[0]?.nextRenewal).toBe('2027-02-11');
  });

  it('does not expire on the day of a one-time purchase', () => {
    const { subscriptions } = parseLines(['Name,Price,Cycle,Start date', 'TV,€0,once,2026-05-01']);
    expect(subscriptions[0]?.nextRenewal).toBeNull();
  });

  it('is canceled when paused', () => {
    expect(parseRow('Status', 'Paused')?.isCanceled).toBe(true);
  });

  it('is canceled when its status has a remark', () => {
    expect(parseRow('Status', 'Paused (until May)')?.isCanceled).toBe(true);
  });

  it('keeps the remark on its cycle in its notes', () => {
    const { subscriptions } = parseLines([LIST_HEADER, 'Gym,€10,Annual (auto-renew),']);

    expect(subscriptions[0]?.notes).toBe('Cycle: Annual (auto-renew)');
  });

  it('is no trial when it is active, undated and past its trial end', () => {
    const lines = [`${LIST_HEADER},Status,Trial end`, 'Gym,€10,monthly,,Active,2026-06-01'];

    expect(parseLines(lines).subscriptions[0]?.isTrial).toBe(false);
  });

  it('is a trial until its trial end', () => {
    expect(parseRow('Trial', '2027-01-20')).toMatchObject({
      isTrial: true,
      trialEnd: '2027-01-20',
    });
  });

  it('is no trial after its trial end', () => {
    expect(parseRow('Trial end', '2026-06-01')).toMatchObject({ isTrial: false, trialEnd: null });
  });

  it('keeps an unrecognized column in its notes', () => {
    expect(parseRow('Notes,Owner', 'Annual fee waived,Sam')?.notes).toBe(
      'Annual fee waived\nOwner: Sam',
    );
  });

  it('keeps an unreadable optional value in its notes', () => {
    expect(parseRow('Notice period', 'ask first')?.notes).toBe('Notice period: ask first');
  });

  it('keeps a contract number with its cancellation details', () => {
    expect(parseRow('Contract number', 'K-17')?.cancelInfo).toBe('Contract number: K-17');
  });
});

describe('a date without a year', () => {
  it.each([
    ['Last paid', 'monthly', '5 Jan', '2027-02-05'],
    ['Start date', 'monthly', '20 Nov', '2027-01-20'],
    ['Next renewal', 'monthly', '5 Jan', '2027-01-05'],
    ['Next renewal', 'monthly', '4 Mar', '2027-03-04'],
    ['Next renewal', 'yearly', '5 Jan', '2028-01-05'],
  ])('under "%s" of a %s plan turns %s into a renewal on %s', (header, cycle, text, expected) => {
    const { subscriptions } = parseLines([
      `Name,Price,Cycle,${header}`,
      `Gym,€10,${cycle},${text}`,
    ]);

    expect(subscriptions[0]?.nextRenewal).toBe(expected);
  });

  it('cancels the record when it is a recent cancellation date', () => {
    const { subscriptions } = parseLines([`${LIST_HEADER},Canceled on`, 'Gym,€10,monthly,,5 Dec']);

    expect(subscriptions[0]?.canceledOn).toBe('2026-12-05');
  });
});

describe('columns', () => {
  const lines = ['Gym,10.50,EUR', 'Mail,2.00,EUR'];

  it('are reported as missing when the file has no header', () => {
    expect(parseLines(lines)).toMatchObject({
      missingFields: ['name', 'price'],
      subscriptions: [],
    });
  });

  it('can be assigned manually', () => {
    const result = parseLines(lines, { columnRoles: { 0: 'name', 1: 'price', 2: 'currency' } });
    expect(result.subscriptions).toMatchObject([{ priceMinor: 1050 }, { priceMinor: 200 }]);
  });

  it.each(['Day', 'Days left', 'Payment day', 'Contract months'])(
    'do not take the numbers under "%s" for prices',
    (header) => {
      const { subscriptions } = parseLines([`Name,${header},Monthly cost`, 'Gym,5,€10']);

      expect(subscriptions).toMatchObject([{ priceMinor: 1000, cycle: { kind: 'monthly' } }]);
    },
  );

  it('are distinguished by their values when a header has two meanings', () => {
    const { columns } = parseLines(['Name,Price,Renewal,Billing', 'Gym,10,yearly,2027-02-01']);
    expect(columns.map(({ role }) => role)).toEqual(['name', 'price', 'cycle', 'nextRenewal']);
  });
});

it('ignores the empty rows that Excel saves after a list', () => {
  const { subscriptions } = parseLines([LIST_HEADER, 'Gym,€10,monthly,', ',,,\n'.repeat(60_000)]);
  expect(subscriptions).toHaveLength(1);
});
