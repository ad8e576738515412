import fc from 'fast-check';

import { subscriptionArbitrary } from '@test/builders/arbitraries';
import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { addDays } from '../iso-date';
import type { Subscription } from '../subscription';
import { createDashboardSections } from './dashboard-sections';

const getDateIn = (dayCount: number) => addDays(TODAY, dayCount);

function getSections(...records: Partial<Subscription>[]) {
  return createDashboardSections(records.map(buildSubscription), TODAY).sections;
}

function getKinds(...records: Partial<Subscription>[]) {
  return getSections(...records).map(({ kind }) => kind);
}

function getNames(...records: Partial<Subscription>[]) {
  return getSections(...records).flatMap(({ entries }) =>
    entries.map(({ subscription }) => subscription.name),
  );
}

function getFirstLaterEntry(...records: Partial<Subscription>[]) {
  return createDashboardSections(records.map(buildSubscription), TODAY).firstLaterEntry;
}

describe('sections', () => {
  it.each([
    [-1, ['overdue']],
    [0, ['dueSoon']],
    [30, ['dueSoon']],
    [31, []],
  ])('puts a renewal on day %i in %j', (dayCount, expectedKinds) => {
    expect(getKinds({ nextRenewal: getDateIn(dayCount) })).toEqual(expectedKinds);
  });

  it.each([
    [-1, ['overdue']],
    [0, ['trials']],
    [400, ['trials']],
  ])('puts a trial that ends on day %i in %j', (dayCount, expectedKinds) => {
    expect(getKinds({ trialEnd: getDateIn(dayCount) })).toEqual(expectedKinds);
  });

  it('puts an expired one-time record in overdue', () => {
    expect(getKinds({ cycle: { kind: 'oneTime' }, nextRenewal: getDateIn(-3) })).toEqual([
      'overdue',
    ]);
  });

  it('omits a canceled record', () => {
    expect(getKinds({ status: 'canceled', nextRenewal: getDateIn(-3) })).toEqual([]);
  });

  it('orders the sections by urgency', () => {
    const kinds = getKinds(
      { nextRenewal: getDateIn(1) },
      { nextRenewal: getDateIn(90), cancelDeadline: getDateIn(9) },
      { trialEnd: getDateIn(20) },
      { nextRenewal: getDateIn(-1) },
    );
    expect(kinds).toEqual(['overdue', 'trials', 'deadlines', 'dueSoon']);
  });

  it('sorts a section by key date', () => {
    const names = getNames(
      { name: 'Later', nextRenewal: getDateIn(9) },
      { name: 'Sooner', nextRenewal: getDateIn(2) },
    );
    expect(names).toEqual(['Sooner', 'Later']);
  });

  it('lists no record twice', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(subscriptionArbitrary, { selector: ({ id }) => id }),
        (records) => {
          const ids = createDashboardSections(records, TODAY).sections.flatMap(({ entries }) =>
            entries.map(({ subscription }) => subscription.id),
          );
          expect(new Set(ids).size).toBe(ids.length);
        },
      ),
    );
  });
});

describe('cancel deadlines', () => {
  const YEARLY = { cycle: { kind: 'yearly' }, nextRenewal: getDateIn(90) } as const;

  it.each([
    [-1, []],
    [0, ['deadlines']],
    [30, ['deadlines']],
    [31, []],
  ])('puts a later renewal with a deadline on day %i in %j', (dayCount, expectedKinds) => {
    expect(getKinds({ ...YEARLY, cancelDeadline: getDateIn(dayCount) })).toEqual(expectedKinds);
  });

  it('keeps a record that is due soon in that section, with its deadline', () => {
    expect(getSections({ nextRenewal: getDateIn(9), cancelDeadline: getDateIn(4) })).toMatchObject([
      { kind: 'dueSoon', entries: [{ deadline: getDateIn(4) }] },
    ]);
  });

  it('omits a deadline after day 30 from a listed record', () => {
    expect(getSections({ nextRenewal: getDateIn(9), cancelDeadline: getDateIn(31) })).toMatchObject(
      [{ entries: [{ deadline: null }] }],
    );
  });

  it('derives the deadline from a notice period', () => {
    const sections = getSections({
      ...YEARLY,
      nextRenewal: '2027-04-30',
      noticePeriod: { unit: 'months', count: 3 },
    });
    expect(sections).toMatchObject([{ kind: 'deadlines', entries: [{ deadline: '2027-01-30' }] }]);
  });

  it('sorts their section by deadline, not by renewal', () => {
    const names = getNames(
      { name: 'Later', nextRenewal: getDateIn(40), cancelDeadline: getDateIn(20) },
      { name: 'Sooner', nextRenewal: getDateIn(90), cancelDeadline: getDateIn(5) },
    );
    expect(names).toEqual(['Sooner', 'Later']);
  });
});

describe('firstLaterEntry', () => {
  it('is the nearest record after day 30', () => {
    const records = [90, 30, 31].map((dayCount) => ({ nextRenewal: getDateIn(dayCount) }));
    expect(getFirstLaterEntry(...records)?.keyDate).toBe(getDateIn(31));
  });

  it('is null when only trials and canceled records follow', () => {
    const entry = getFirstLaterEntry(
      { trialEnd: getDateIn(40) },
      { status: 'canceled', nextRenewal: getDateIn(40) },
    );
    expect(entry).toBeNull();
  });
});
