import fc from 'fast-check';

import { LIST_HEADER, parseLines } from '@test/builders/import-builder';

import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_RECORD_COUNT } from './import-types';

describe('a rejected row', () => {
  it.each([
    [',€10,monthly,2027-02-01', 'nameRequired', ''],
    [`${'n'.repeat(61)},€10,monthly,2027-02-01`, 'nameTooLong', 'n'.repeat(61)],
    ['Gym,,monthly,2027-02-01', 'priceRequired', ''],
    ['Gym,about 10,monthly,2027-02-01', 'priceInvalid', 'about 10'],
    ['Gym,10-15,monthly,2027-02-01', 'priceInvalid', '10-15'],
    ['Gym,JPY 12.5,monthly,2027-02-01', 'priceTooManyDecimals', 'JPY 12.5'],
    ['Gym,€1000000,monthly,2027-02-01', 'priceTooLarge', '€1000000'],
    ['Gym,€10,sometimes,2027-02-01', 'cycleUnknown', 'sometimes'],
    ['Gym,€10,every 11 years,2027-02-01', 'cycleOutOfRange', 'every 11 years'],
    ['Gym,€10,monthly,2027-02-30', 'dateInvalid', '2027-02-30'],
    ['Gym,€9,99,monthly,2027-02-01', 'extraCells', '2027-02-01'],
  ])('names its cause and value: %s', (line, cause, value) => {
    expect(parseLines([LIST_HEADER, line]).rejectedRows).toMatchObject([{ cause, value }]);
  });

  it('reports a negative price among positive ones', () => {
    const { rejectedRows } = parseLines([LIST_HEADER, 'Mail,€2,monthly,', 'Gym,-€10,monthly,']);

    expect(rejectedRows).toMatchObject([{ cause: 'priceNegative', value: '-€10' }]);
  });

  it('has the number that a spreadsheet shows', () => {
    const { rejectedRows } = parseLines([
      'sep=,',
      'Title',
      '',
      `${LIST_HEADER},Notes`,
      'Gym,€10,monthly,2027-02-01,"two\nlines"',
      'Mail,?!,monthly,2027-02-01,',
    ]);
    expect(rejectedRows).toMatchObject([{ rowNumber: 5, name: 'Mail' }]);
  });

  it('reports a price whose symbol contradicts the currency column', () => {
    const { rejectedRows } = parseLines(['Name,Price,Currency', 'Gym,$10,EUR']);
    expect(rejectedRows).toMatchObject([{ cause: 'currencyConflict' }]);
  });
});

describe('an unreadable file', () => {
  it.each([
    ['empty', ' \n'],
    ['empty', LIST_HEADER],
    ['workbook', 'PK\u0003\u0004\0\0'],
    ['notUtf8', `${LIST_HEADER}\nCaf\ufffd,1,monthly,`],
    ['notUtf8', 'N\0a\0m\0e\0'],
    ['foredueBackup', '{"format": "foredue-backup"}'],
    ['encryptedBackup', '{"format": "recurring-expense-tracker-backup", "content": "YWJj"}'],
    ['invalidJson', '[{"Name": "Gym"'],
    ['unknownFormat', '{"items": []}'],
    ['unknownFormat', 'Just one sentence.'],
    ['unclosedQuote', `${LIST_HEADER}\n"Gym,1,monthly,\nMail,2,monthly,`],
  ])('is reported as %s', (code, content) => {
    expect(parseLines([content]).fileError?.code).toBe(code);
  });

  it('is refused past the size limit', () => {
    expect(parseLines(['x'.repeat(MAX_IMPORT_BYTE_COUNT + 1)]).fileError?.code).toBe('tooLarge');
  });

  it('is refused past the record limit', () => {
    const lines = Array<string>(MAX_IMPORT_RECORD_COUNT + 1).fill('Gym,1,monthly,');
    expect(parseLines([LIST_HEADER, ...lines]).fileError?.code).toBe('tooManyRecords');
  });
});

it('accounts for every row, whatever its cells hold', () => {
  const cell = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[\d.,/€$ -]{0,12}$/),
    fc.constantFrom('monthly', 'every 0 days', '99999999 days', 'Trial', '9999-12-31', 'toString'),
  );
  const header = 'Name,Price,Cycle,Start date,Status,Trial end,Notice,Price history';
  fc.assert(
    fc.property(fc.array(cell, { minLength: 7, maxLength: 7 }), (cells) => {
      const line = ['Gym', ...cells].map((text) => `"${text.replaceAll('"', '""')}"`).join(',');
      const { subscriptions, rejectedRows } = parseLines([header, line]);
      expect(subscriptions.length + rejectedRows.length).toBe(1);
    }),
  );
});
