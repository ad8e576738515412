import { LIST_HEADER, parseLines } from '@test/builders/import-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

import { findDuplicates } from './import-duplicates';

const parseRecords = (...lines: string[]) => parseLines([LIST_HEADER, ...lines]).subscriptions;

describe('findDuplicates', () => {
  it('matches a stored record by name, ignoring case and accents', () => {
    const stored = [buildSubscription({ name: 'Café' })];
    expect([...findDuplicates(parseRecords('CAFE,€5,yearly,'), stored)]).toEqual([
      [2, { rowNumber: null }],
    ]);
  });

  it('points a repeated row to its first occurrence', () => {
    const records = parseRecords('Gym,€5,yearly,', 'gym,€5,yearly,');
    expect([...findDuplicates(records, [])]).toEqual([[3, { rowNumber: 2 }]]);
  });

  it('keeps two plans of one service apart', () => {
    expect(findDuplicates(parseRecords('Gym,€5,yearly,', 'Gym,€8,yearly,'), []).size).toBe(0);
  });
});
