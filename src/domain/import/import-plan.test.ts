import { LIST_HEADER, parseLines } from '@test/builders/import-builder';
import { TODAY } from '@test/builders/subscription-builder';

import { findDuplicates } from './import-duplicates';
import { getDateAfterOneCycle, planImport, type RowChoices } from './import-plan';

const HEADER = `${LIST_HEADER},Status`;
const DATED_ROW = 'Gym,€10,monthly,2027-02-01,';
const UNDATED_ROW = 'Mail,€2,yearly,,';

function planRows(lines: string[], choices: Partial<RowChoices> = {}) {
  const result = parseLines([HEADER, ...lines]);
  return planImport(result, {}, findDuplicates(result.subscriptions, []), {
    datesByRowNumber: {},
    includedDuplicateRowNumbers: new Set(),
    skipsUndatedRows: false,
    ...choices,
  });
}

describe('planImport', () => {
  it('cannot import while a question is open', () => {
    expect(planRows(['Gym,$10,monthly,2027-02-01,']).canImport).toBe(false);
  });

  it('cannot import while a date is missing', () => {
    expect(planRows([DATED_ROW, UNDATED_ROW]).canImport).toBe(false);
  });

  it('asks for no date while the date order is open', () => {
    expect(planRows(['Gym,€10,monthly,03/04/2027,']).undatedRecords).toEqual([]);
  });

  it('applies a chosen date to the renewal', () => {
    const plan = planRows([UNDATED_ROW], { datesByRowNumber: { 2: TODAY } });
    expect(plan).toMatchObject({ canImport: true, addedRecords: [{ nextRenewal: TODAY }] });
  });

  it("applies a chosen date to a trial's end", () => {
    const plan = planRows([`${UNDATED_ROW}trial`], { datesByRowNumber: { 2: TODAY } });
    expect(plan.addedRecords).toMatchObject([{ trialEnd: TODAY, nextRenewal: null }]);
  });

  it('can leave out the rows without a date', () => {
    const plan = planRows([DATED_ROW, UNDATED_ROW], { skipsUndatedRows: true });
    expect(plan).toMatchObject({ canImport: true, addedRecords: [{ name: 'Gym' }] });
  });

  it('skips a duplicate by default', () => {
    expect(planRows([DATED_ROW, DATED_ROW]).addedRecords).toHaveLength(1);
  });

  it('adds a duplicate that the user includes', () => {
    const plan = planRows([DATED_ROW, DATED_ROW], { includedDuplicateRowNumbers: new Set([3]) });
    expect(plan.addedRecords).toHaveLength(2);
  });
});

describe('getDateAfterOneCycle', () => {
  function predictDates(line: string) {
    const { subscriptions } = parseLines([HEADER, line]);
    return subscriptions.map((record) => getDateAfterOneCycle(record, TODAY));
  }

  it('adds one cycle to today', () => {
    expect(predictDates(UNDATED_ROW)).toEqual(['2028-01-11']);
  });

  it('is null for a trial', () => {
    expect(predictDates(`${UNDATED_ROW}trial`)).toEqual([null]);
  });
});
