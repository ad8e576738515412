import fc from 'fast-check';

import type { Category } from '@/domain/category';
import { applyDataChanges, type UserData } from '@/domain/user-data';
import { userDataArbitrary } from '@test/builders/arbitraries';
import {
  BACKUP_CREATED_AT,
  buildBackup,
  buildBackupText,
  buildCategory,
  buildUserData,
} from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

import {
  countMergeEffects,
  createMergeChanges,
  createRestoredData,
  hasUserContent,
} from './backup-restoration';

const getCategoryName = ({ id, name }: Category) => name ?? id;
const { settings } = buildUserData();
const olderCopy = buildSubscription({ name: 'Older', updatedAt: '2027-01-01T00:00:00.000Z' });
const newerCopy = { ...olderCopy, name: 'Newer', updatedAt: '2027-01-02T00:00:00.000Z' };

async function mergeData(backedUp: Partial<UserData>, stored: Partial<UserData>) {
  const data = buildUserData(stored);
  const changes = createMergeChanges(await buildBackup(backedUp), data, getCategoryName);
  return applyDataChanges(data, changes);
}

describe('merging', () => {
  it('adds missing records and keeps the stored ones', async () => {
    const other = buildSubscription();
    const merged = await mergeData({ subscriptions: [other] }, { subscriptions: [olderCopy] });
    expect(merged.subscriptions).toEqual([olderCopy, other]);
  });

  it.each([
    ['backup', newerCopy, olderCopy],
    ['phone', olderCopy, newerCopy],
  ])('keeps the later copy when the %s holds it', async (_, backedUp, stored) => {
    const merged = await mergeData({ subscriptions: [backedUp] }, { subscriptions: [stored] });
    expect(merged.subscriptions).toEqual([newerCopy]);
  });

  it('keeps the stored name of a category with the same id', async () => {
    const categories = [buildCategory('a', 'Cats')];
    const merged = await mergeData({ categories: [buildCategory('a', 'Pets')] }, { categories });
    expect(merged.categories).toEqual(categories);
  });

  it.each([
    ['a custom category', { categories: [buildCategory('b', 'music')] }, 'b'],
    ['a built-in category', {}, 'music'],
  ])('moves records to %s with the same name', async (_, stored, categoryId) => {
    const backedUp = {
      categories: [buildCategory('a', 'MUSIC')],
      subscriptions: [buildSubscription({ categoryId: 'a' })],
    };
    expect((await mergeData(backedUp, stored)).subscriptions).toMatchObject([{ categoryId }]);
  });

  it('restores only the deleted built-in categories that a record uses', async () => {
    const subscriptions = [buildSubscription({ categoryId: 'vpn' })];
    const merged = await mergeData({ subscriptions }, { categories: [] });
    expect(merged.categories).toMatchObject([{ id: 'vpn' }]);
  });

  it('keeps the stored settings', async () => {
    const merged = await mergeData({ settings: { ...settings, appearance: 'dark' } }, {});
    expect(merged.settings).toEqual(settings);
  });

  it('changes nothing the second time', () =>
    fc.assert(
      fc.asyncProperty(userDataArbitrary, userDataArbitrary, async (backedUp, stored) => {
        const merged = await mergeData(backedUp, stored);
        expect(await mergeData(backedUp, merged)).toEqual(merged);
      }),
    ));

  it('leaves data that can be backed up', () =>
    fc.assert(
      fc.asyncProperty(userDataArbitrary, userDataArbitrary, async (backedUp, stored) => {
        await expect(buildBackupText(await mergeData(backedUp, stored))).resolves.toBeTruthy();
      }),
    ));

  it('counts the added, updated and skipped records', async () => {
    const unchanged = buildSubscription();
    const subscriptions = [buildSubscription(), buildSubscription(), newerCopy, unchanged];
    expect(countMergeEffects(await buildBackup({ subscriptions }), [olderCopy, unchanged])).toEqual(
      {
        addedCount: 2,
        updatedCount: 1,
        skippedCount: 1,
      },
    );
  });
});

describe('replacing', () => {
  it('keeps permissionAsked from the phone', async () => {
    const backup = await buildBackup({ settings: { ...settings, permissionAsked: true } });
    expect(createRestoredData(backup, settings).settings.permissionAsked).toBe(false);
  });

  it('makes the restored file the last backup', async () => {
    const restored = createRestoredData(await buildBackup(), settings);
    expect(restored.settings.lastBackupAt).toBe(BACKUP_CREATED_AT);
  });
});

it.each([
  ['the initial data', false, {}],
  ['a subscription', true, { subscriptions: [olderCopy] }],
  ['a named category', true, { categories: [buildCategory('a', 'Pets')] }],
])('hasUserContent for %s is %s', (_, expected, overrides) => {
  expect(hasUserContent(buildUserData(overrides))).toBe(expected);
});
