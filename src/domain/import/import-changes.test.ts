import type { Category } from '@/domain/category';
import { createInitialData } from '@/domain/user-data';
import { LIST_HEADER, parseLines } from '@test/builders/import-builder';
import { buildContext, TODAY } from '@test/builders/subscription-builder';

import { createImportChanges } from './import-changes';

const OPTIONS = {
  getCategoryName: ({ id, name }: Category) => name ?? (id === 'music' ? 'Musik' : id),
  timeZone: 'Pacific/Auckland',
};

function importLines(...lines: string[]) {
  const { subscriptions } = parseLines(lines);
  return createImportChanges(subscriptions, createInitialData('EUR'), buildContext(), OPTIONS);
}

function importRow(extraHeader: string, extraCells: string) {
  const changes = importLines(
    `${LIST_HEADER},${extraHeader}`,
    `Gym,€10,monthly,2027-02-28,${extraCells}`,
  );
  return changes.savedSubscriptions?.[0];
}

describe('createImportChanges', () => {
  it('uses the default reminders where the file has none', () => {
    expect(importRow('Notes', '')).toMatchObject({
      reminderOffsets: [3, 1],
      reminderTime: '09:00',
    });
  });

  it('matches a built-in category by its displayed name, ignoring case', () => {
    expect(importRow('Category', 'MUSIK')?.categoryId).toBe('music');
  });

  it('creates a new category once', () => {
    const { savedCategories, savedSubscriptions } = importLines(
      `${LIST_HEADER},Category`,
      'Vet,€10,monthly,2027-02-01,Pets',
      'Food,€10,monthly,2027-02-01,pets',
    );
    const categoryId = savedSubscriptions?.[1]?.categoryId;
    expect(savedCategories).toMatchObject([{ id: categoryId, name: 'Pets', builtIn: false }]);
  });

  it('links a known service and its category', () => {
    const { savedSubscriptions } = importLines(LIST_HEADER, 'spotify,€10,monthly,2027-02-01');
    expect(savedSubscriptions).toMatchObject([{ serviceId: 'spotify', categoryId: 'music' }]);
  });

  it('takes the anchor day from a start date that the renewal agrees with', () => {
    expect(importRow('Start date', '2026-10-31')?.anchorDay).toBe(31);
  });

  it('ignores an anchor day that the renewal contradicts', () => {
    expect(importRow('Anchor day', '15')?.anchorDay).toBe(28);
  });

  it('keeps the local day of a cancellation', () => {
    expect(importRow('Canceled on', '2026-12-01')).toMatchObject({
      status: 'canceled',
      canceledAt: '2026-11-30T23:00:00.000Z',
    });
  });

  it('dates a canceled record that has no date', () => {
    const { savedSubscriptions } = importLines(`${LIST_HEADER},Status`, 'Gym,€10,monthly,,paused');
    expect(savedSubscriptions?.[0]?.nextRenewal).toBe(TODAY);
  });

  it('adds the price to a history that disagrees with it', () => {
    expect(importRow('Price history', '2026-01-01 8.00')?.priceHistory).toMatchObject([
      { priceMinor: 800 },
      { priceMinor: 1000, effectiveFrom: TODAY },
    ]);
  });

  it('refuses a running record without a date', () => {
    expect(() => importLines(LIST_HEADER, 'Gym,€10,monthly,')).toThrow('row 2 has no date');
  });
});
