import { findNearestReminders } from '@/domain/reminders/upcoming-reminders';
import type { Subscription } from '@/domain/subscription';
import { createLocalization } from '@/shared/i18n/localization';
import { buildDeviceLocale } from '@test/builders/device-locale';
import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { createReminderContent } from './notification-content';

const localization = createLocalization('en', buildDeviceLocale());

function createFirstContent(overrides: Partial<Subscription>, hideDetails = false) {
  const subscription = buildSubscription({ priceMinor: 1299, ...overrides });
  const [reminder] = findNearestReminders([subscription], 1, new Date(TODAY), 'UTC');
  if (!reminder) throw new Error('overrides must leave an upcoming reminder.');
  return createReminderContent(reminder, { localization, hideDetails });
}

describe('createReminderContent', () => {
  it.each<[string, Partial<Subscription>]>([
    ['Streamly renews in 3 days — 12.99 EUR', {}],
    ['Streamly renews tomorrow — 12.99 EUR', { reminderOffsets: [1] }],
    ['Streamly renews today — 12.99 EUR', { reminderOffsets: [0] }],
    ['Streamly trial ends in 3 days — 12.99 EUR', { trialEnd: '2027-01-16' }],
    ['Streamly expires in 3 days — 12.99 EUR', { cycle: { kind: 'oneTime' } }],
    ['Tomorrow is the last day to cancel Streamly — 12.99 EUR', { cancelDeadline: '2027-01-12' }],
  ])('writes "%s"', (expectedTitle, overrides) => {
    expect(createFirstContent(overrides).title).toBe(expectedTitle);
  });

  it('omits a price of 0', () => {
    expect(createFirstContent({ priceMinor: 0 }).title).toBe('Streamly renews in 3 days');
  });

  it('quotes the full charge of a shared record', () => {
    expect(createFirstContent({ shareCount: 4 }).title).toContain('12.99 EUR');
  });

  it('gives the date in the body', () => {
    expect(createFirstContent({}).body).toBe('Renews on Saturday 16 January');
  });

  it('omits the name and the amount when details are hidden', () => {
    expect(createFirstContent({}, true).title).toBe('A subscription renews in 3 days');
  });

  it.each(['AT&T', '{{name}}', '{{count}}', '{{amount}}', '$t(save)', '$& 50%', "O'Neil 🎬"])(
    'keeps the name %s as typed',
    (name) => {
      expect(createFirstContent({ name }).title).toBe(`${name} renews in 3 days — 12.99 EUR`);
    },
  );

  it('attaches the billing date to a renewal reminder', () => {
    expect(createFirstContent({}).data).toMatchObject({
      billingDate: '2027-01-16',
      category: 'renewal',
    });
  });

  it.each<[string, Partial<Subscription>, string | null]>([
    ['a trial', { trialEnd: '2027-01-16' }, 'cancellation'],
    ['a deadline', { cancelDeadline: '2027-01-12' }, 'cancellation'],
    ['an expiry', { cycle: { kind: 'oneTime' } }, null],
  ])('does not offer "Mark renewed" for %s', (_, overrides, category) => {
    expect(createFirstContent(overrides).data).toMatchObject({ billingDate: null, category });
  });
});
