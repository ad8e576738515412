import { buildBackupText, buildCategory, buildUserData } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

import { parseBackup } from './backup-parser';

const gym = buildSubscription({ name: 'Gym' });
const [gymPrice] = gym.priceHistory;
const pets = buildCategory('pets', 'Pets');

async function parseEditedBackup(fields: object) {
  return parseBackup(JSON.stringify({ ...JSON.parse(await buildBackupText()), ...fields }));
}

describe('a file that is not a whole backup', () => {
  it.each([
    ['empty', ''],
    ['empty', ' \r\n'],
    ['foreign', 'Name,Price\nGym,10'],
    ['foreign', '{"subscriptions":[]}'],
    ['foreign', '{"subscriptions":['],
    ['foreign', '[]'],
    ['foreign', 'null'],
    ['newerVersion', '{"format":"foredue-backup","version":2}'],
  ])('is reported as %s: %j', async (code, text) => {
    expect(await parseBackup(text)).toEqual({ success: false, error: { code } });
  });

  it('is reported as truncated wherever it is cut', async () => {
    const text = await buildBackupText({ subscriptions: [gym], categories: [] });
    for (let length = 1; length < text.length; length += 1) {
      expect(await parseBackup(text.slice(0, length))).toMatchObject({
        error: { code: 'truncated' },
      });
    }
  });
});

describe('an invalid value', () => {
  it.each([
    ['version', { version: '1' }],
    ['createdAt', { createdAt: '2027-01-05' }],
    ['subscriptions', { subscriptions: null }],
    ['settings.defaultOffsets', { settings: {} }],
  ])('outside the records is reported at %s', async (fieldPath, fields) => {
    expect(await parseEditedBackup(fields)).toMatchObject({
      error: { code: 'invalid', record: null, fieldPath },
    });
  });

  it.each([
    ['id', { id: '' }],
    ['priceMinor', { priceMinor: -1 }],
    ['priceMinor', { priceMinor: 9.99 }],
    ['currency', { currency: 'XXX' }],
    ['cycle.dayCount', { cycle: { kind: 'customDays', dayCount: 0 } }],
    ['nextRenewal', { nextRenewal: '2027-02-30' }],
    ['nextRenewal', { nextRenewal: null }],
    ['nextRenewal', { status: 'trial', trialEnd: '2027-02-01' }],
    ['trialEnd', { status: 'trial' }],
    ['trialEnd', { trialEnd: '2027-01-12' }],
    ['canceledAt', { status: 'canceled' }],
    ['anchorDay', { anchorDay: 32 }],
    ['reminderOffsets', { reminderOffsets: [1, 1] }],
    ['notes', { notes: undefined }],
    ['cancelDeadline', { cancelDeadline: '2027-01-12', noticePeriod: { unit: 'days', count: 3 } }],
    ['updatedAt', { updatedAt: '2027-01-11T09:00:00+01:00' }],
    ['updatedAt', { updatedAt: '2027-02-30T09:00:00.000Z' }],
    ['categoryId', { categoryId: 'missing' }],
    ['priceHistory', { priceHistory: [] }],
    ['priceHistory', { priceHistory: [gymPrice, gymPrice] }],
    ['priceHistory.0.priceMinor', { priceHistory: [{ ...gymPrice, priceMinor: 1e12 }] }],
    ['payments.0.billingDate', { payments: [{}] }],
  ])('in a subscription is reported with its record and %s: %j', async (fieldPath, fields) => {
    const subscriptions = [buildSubscription(), { ...gym, ...fields }];
    expect(await parseEditedBackup({ subscriptions })).toMatchObject({
      error: { record: { kind: 'subscription', position: 2, name: 'Gym' }, fieldPath },
    });
  });

  it.each([
    ['id', buildCategory('pets', 'Cats')],
    ['name', buildCategory('other', ' PETS')],
    ['name', { ...buildCategory('other', ''), name: null }],
    ['name', buildCategory('other', 'x'.repeat(31))],
    ['color', { ...buildCategory('other', 'Cats'), color: 'red' }],
    ['builtIn', { ...buildCategory('other', 'Cats'), builtIn: true }],
  ])('in a category is reported with its record and %s: %j', async (fieldPath, category) => {
    expect(await parseEditedBackup({ categories: [pets, category] })).toMatchObject({
      error: { record: { kind: 'category', position: 2 }, fieldPath },
    });
  });

  it.each([0, 0.5, 100_000_000])('is reported for a budget of %d', async (budgetMinor) => {
    const settings = { ...buildUserData().settings, monthlyBudgets: { EUR: budgetMinor } };

    expect(await parseEditedBackup({ settings })).toMatchObject({
      error: { fieldPath: expect.stringContaining('settings.monthlyBudgets') },
    });
  });

  it('is reported for a repeated subscription id', async () => {
    expect(await parseEditedBackup({ subscriptions: [gym, gym] })).toMatchObject({
      error: { record: { position: 2 }, fieldPath: 'id' },
    });
  });

  it('is reported by position when the record is not an object', async () => {
    expect(await parseEditedBackup({ subscriptions: [null] })).toMatchObject({
      error: { record: { position: 1, name: null } },
    });
  });
});

describe('a valid backup', () => {
  it('has its unknown fields dropped', async () => {
    const result = await parseEditedBackup({ subscriptions: [{ ...gym, extra: 1 }] });
    expect(result.success && result.value.subscriptions).toEqual([gym]);
  });

  it('has its reminder offsets sorted', async () => {
    expect(
      await parseEditedBackup({ subscriptions: [{ ...gym, reminderOffsets: [1, 7] }] }),
    ).toMatchObject({ value: { subscriptions: [{ reminderOffsets: [7, 1] }] } });
  });

  it('reports progress while its records are validated', async () => {
    const subscriptions = Array.from({ length: 500 }, () => buildSubscription());
    const reportProgress = jest.fn();
    await parseBackup(await buildBackupText({ subscriptions }), reportProgress);
    expect(reportProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8]);
  });
});
