import fc from 'fast-check';

import type { Category } from '@/domain/category';
import { createImportChanges } from '@/domain/import/import-changes';
import { addMonths, getDayOfMonth } from '@/domain/iso-date';
import { getNextBillingDate } from '@/domain/key-date';
import type { Subscription } from '@/domain/subscription';
import { getZonedDate } from '@/domain/time-zone';
import { userDataArbitrary } from '@test/builders/arbitraries';
import { parseLines } from '@test/builders/import-builder';
import { buildContext, buildSubscription } from '@test/builders/subscription-builder';

import { createCsvExport } from './csv-export';

const OPTIONS = {
  getCategoryName: ({ id, name }: Category) => name ?? id,
  timeZone: 'Asia/Tokyo',
};

function exportRecord(overrides: Partial<Subscription>, decimalSeparator = '.'): string {
  const data = { subscriptions: [buildSubscription(overrides)], categories: [] };
  return createCsvExport(data, { ...OPTIONS, decimalSeparator });
}

/** The arbitrary also generates anchor days that contradict their dates, which the app never does. */
function getEffectiveAnchorDay(date: string, anchorDay: number): number {
  return addMonths(date, 0, anchorDay) === date ? anchorDay : getDayOfMonth(date);
}

/** Leaves out ids and timestamps, outer whitespace and the kind of line break. */
function getEnteredFields(record: Subscription, categories: readonly Category[]) {
  const normalizeText = (text: string) => text.replace(/\r\n?/g, '\n').trim();
  const category = categories.find(({ id }) => id === record.categoryId);
  return {
    ...record,
    id: null,
    createdAt: null,
    updatedAt: null,
    name: record.name.replace(/\s+/g, ' '),
    categoryId: category && normalizeText(OPTIONS.getCategoryName(category)),
    notes: normalizeText(record.notes),
    cancelMethod: normalizeText(record.cancelMethod),
    cancelInfo: normalizeText(record.cancelInfo),
    paymentMethod: normalizeText(record.paymentMethod),
    canceledAt: record.canceledAt && getZonedDate(new Date(record.canceledAt), OPTIONS.timeZone),
    anchorDay: getEffectiveAnchorDay(getNextBillingDate(record), record.anchorDay),
    deadlineAnchorDay:
      record.cancelDeadline &&
      getEffectiveAnchorDay(record.cancelDeadline, record.deadlineAnchorDay ?? 0),
    priceHistory: record.priceHistory.map((entry) => ({ ...entry, id: null, recordedAt: null })),
  };
}

describe('createCsvExport', () => {
  it('starts with a byte order mark and ends its lines with CRLF', () => {
    expect(exportRecord({})).toMatch(/^\ufeffName,[^\n]+\r\nStreamly,[^\n]+\r\n$/);
  });

  it.each(['=1+1', '+1', '-1', '@a', '\t=1', '\r=1', "'=1"])('keeps %j as text', (notes) => {
    expect(exportRecord({ notes })).toContain(`,"'${notes}",`);
  });

  it.each([
    [5, 'EUR', '0.05'],
    [1200, 'JPY', '1200'],
    [1234, 'KWD', '1.234'],
  ])('writes %i %s as %s', (priceMinor, currency, expectedText) => {
    expect(exportRecord({ priceMinor, currency })).toContain(`,${expectedText},${currency},`);
  });

  it('uses semicolons where the phone has a decimal comma', () => {
    expect(exportRecord({}, ',')).toContain('Streamly;;10,00;EUR;');
  });

  it("imports back to the same records, whatever either phone's separators are", () => {
    fc.assert(
      fc.property(
        userDataArbitrary.filter(({ subscriptions }) => subscriptions.length > 0),
        fc.constantFrom('.', ',', '\u066b'),
        fc.constantFrom('.', ',', '\u202f', "'"),
        (data, decimalSeparator, groupingSeparator) => {
          const csv = createCsvExport(data, { ...OPTIONS, decimalSeparator });
          const result = parseLines([csv], { groupingSeparator });
          const emptyData = { ...data, subscriptions: [], categories: [] };
          const { savedSubscriptions = [], savedCategories = [] } = createImportChanges(
            result.subscriptions,
            emptyData,
            buildContext(),
            OPTIONS,
          );

          expect(result).toMatchObject({ questions: [], rejectedRows: [] });
          expect(savedSubscriptions.map((item) => getEnteredFields(item, savedCategories))).toEqual(
            data.subscriptions.map((item) => getEnteredFields(item, data.categories)),
          );
        },
      ),
    );
  });
});
