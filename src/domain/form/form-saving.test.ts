import {
  buildContext,
  buildInput,
  buildSubscription,
  editSubscription,
  TODAY,
} from '@test/builders/subscription-builder';

import type { Subscription } from '../subscription';
import type { SubscriptionInput } from '../subscription-schema';
import { createInitialData, type DataChanges } from '../user-data';
import { createSaveChanges } from './form-saving';

const ORIGINAL = buildSubscription();

function saveNew(overrides: Partial<SubscriptionInput>, today = TODAY): DataChanges | null {
  const submission = { input: buildInput(overrides), priceEffectiveFrom: null };
  return createSaveChanges(submission, undefined, createInitialData('EUR'), buildContext(today));
}

function saveEdit(
  overrides: Partial<SubscriptionInput>,
  subscriptions: Subscription[],
): Subscription | undefined {
  const submission = { input: buildInput(overrides), priceEffectiveFrom: null };
  const data = { ...createInitialData('EUR'), subscriptions };
  return createSaveChanges(submission, ORIGINAL, data, buildContext())?.savedSubscriptions?.[0];
}

describe('createSaveChanges', () => {
  it('stores the currency as the last used one', () => {
    expect(saveNew({ currency: 'CHF' })?.settings?.lastUsedCurrency).toBe('CHF');
  });

  it('leaves the last used currency when an edit keeps the currency', () => {
    const submission = { input: buildInput({ notes: 'Family plan' }), priceEffectiveFrom: null };
    const data = { ...createInitialData('USD'), subscriptions: [ORIGINAL] };

    expect(createSaveChanges(submission, ORIGINAL, data, buildContext())?.settings).toBeUndefined();
  });

  it('anchors a record added on the 31st to the date shown', () => {
    const changes = saveNew({ nextRenewal: '2027-02-28' }, '2027-01-31');
    expect(changes?.savedSubscriptions?.[0]?.anchorDay).toBe(28);
  });

  it('dates a new price today by default', () => {
    const saved = saveEdit({ priceMinor: 1299 }, [ORIGINAL]);
    expect(saved?.priceHistory[1]).toMatchObject({ priceMinor: 1299, effectiveFrom: TODAY });
  });

  it('keeps a renewal that happened while the form was open', () => {
    const saved = saveEdit({ notes: 'Edited' }, [{ ...ORIGINAL, nextRenewal: '2027-02-16' }]);
    expect(saved).toMatchObject({ notes: 'Edited', nextRenewal: '2027-02-16' });
  });

  it('keeps a price that took effect while the form was open', () => {
    const latest = editSubscription(ORIGINAL, { priceMinor: 1299 });
    expect(saveEdit({ notes: 'Edited' }, [latest])?.priceHistory).toEqual(latest.priceHistory);
  });

  it('prefers an edited date to a concurrent one', () => {
    const latest = { ...ORIGINAL, nextRenewal: '2027-02-16' };
    expect(saveEdit({ nextRenewal: '2027-03-01' }, [latest])?.nextRenewal).toBe('2027-03-01');
  });

  it('does not recreate a deleted record', () => {
    expect(saveEdit({}, [])).toBeUndefined();
  });
});
