import fc from 'fast-check';

import type { BillingCycle } from '@/domain/billing-cycle';
import { cancelSubscription, catchUpRenewals } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { REFRESH_NOTICE_ID } from '@/services/reminders/notification-content';
import type { ReminderNotification } from '@/services/reminders/reminder-scheduler';
import type { FakePlatform } from '@dev/stand-ins/fake-scheduler';
import { buildSubscription, TODAY } from '@test/builders/subscription-builder';

import { ReminderHarness } from './reminder-harness';
import { getWallTime, MILLISECONDS_PER_DAY } from './reminder-oracle';

export type UsagePattern = 'daily' | 'every six weeks' | 'when asked';

/** From one start or foreground entry of the app to the next. */
export interface UsagePeriod {
  timeZone: string;
  wallTime: number;
  /** The records that are canceled or deleted when the app leaves the foreground. */
  removedIds: ReadonlySet<string>;
  deliveries: ReminderNotification[];
}

export interface SimulationResult {
  subscriptions: Subscription[];
  periods: UsagePeriod[];
  endWallTime: number;
}

const MILLISECONDS_PER_HOUR = 3_600_000;
const RECORD_COUNT = 45;
const CYCLES: BillingCycle[] = [
  { kind: 'weekly' },
  { kind: 'monthly' },
  { kind: 'monthly' },
  { kind: 'monthly' },
  { kind: 'quarterly' },
  { kind: 'semiannual' },
  { kind: 'yearly' },
  { kind: 'customDays', dayCount: 10 },
  { kind: 'customMonths', monthCount: 24 },
  { kind: 'oneTime' },
];

function getDateFromToday(dayCount: number): string {
  return new Date(Date.parse(TODAY) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

function generateSubscriptions(seed: number): Subscription[] {
  const fields = fc.record({
    dayCount: fc.integer({ min: -40, max: 140 }),
    priceMinor: fc.constantFrom(0, 499, 1299, 12000),
    reminderOffsets: fc.subarray([90, 30, 7, 3, 1, 0], { maxLength: 4 }),
    reminderTime: fc.constantFrom('00:00', '02:30', '09:00', '09:00', '18:15', '23:59'),
  });
  const samples = fc.sample(fields, { seed, numRuns: RECORD_COUNT, unbiased: true });
  return samples.map(({ dayCount, ...sample }, index) => {
    const date = index === 1 ? '2027-01-31' : getDateFromToday(dayCount);
    const deadlineVariants: Partial<Subscription>[] = [
      { noticePeriod: { unit: 'days', count: 14 } },
      { noticePeriod: { unit: 'months', count: 3 } },
      { cancelDeadline: getDateFromToday(dayCount - 5) },
    ];
    return buildSubscription({
      ...sample,
      ...(index % 11 === 2 ? { trialEnd: date } : { nextRenewal: date }),
      ...deadlineVariants[index % 7],
      name: `Plan ${index}`,
      cycle: CYCLES[index % CYCLES.length],
    });
  });
}

/** West on day 100 and east on day 230, so that the year has three daylight-saving regimes. */
function getTimeZone(dayIndex: number): string {
  if (dayIndex < 100) return 'Europe/Berlin';
  return dayIndex < 230 ? 'America/New_York' : 'Pacific/Auckland';
}

/** Cancels or deletes one more record for every 60 days, and catches up others every ninth day. */
async function editRecords(harness: ReminderHarness, removedIds: Set<string>, dayIndex: number) {
  const { commit, subscriptions } = harness.dataStore.getState();
  const target = subscriptions.find(({ id }) => !removedIds.has(id));
  if (target && removedIds.size < Math.floor(dayIndex / 60)) {
    removedIds.add(target.id);
    await commit((_, context) =>
      removedIds.size % 2 === 0
        ? { deletedSubscriptionIds: [target.id] }
        : { savedSubscriptions: [cancelSubscription(target, context)] },
    );
  } else if (dayIndex % 9 === 0) {
    await commit((_, context) => ({
      savedSubscriptions: subscriptions.slice(20).map((item) => catchUpRenewals(item, context)),
    }));
  }
  await harness.waitForIdle();
}

export async function simulateYear(
  platform: FakePlatform,
  pattern: UsagePattern,
  seed: number,
): Promise<SimulationResult> {
  const subscriptions = generateSubscriptions(seed);
  const harness = new ReminderHarness(subscriptions, platform);
  const { clock, scheduler } = harness;
  const hourCounts = fc.sample(fc.nat(20), { seed, numRuns: 400, unbiased: true });
  const start = clock.getNow().getTime();
  const end = start + 365 * MILLISECONDS_PER_DAY;
  const removedIds = new Set<string>();
  const periods: UsagePeriod[] = [];

  function getNextPeriodStart(): number {
    const delay = (hourCounts[periods.length] ?? 0) * MILLISECONDS_PER_HOUR + 7 * 60_000;
    if (pattern === 'daily') return start + periods.length * MILLISECONDS_PER_DAY + delay;
    if (pattern === 'every six weeks')
      return start + periods.length * 42 * MILLISECONDS_PER_DAY + delay;
    const notice = scheduler.pending.find(({ id }) => id === REFRESH_NOTICE_ID);
    return notice ? notice.fireAt.getTime() + delay : end;
  }

  while (clock.getNow().getTime() < end) {
    const dayIndex = Math.floor((clock.getNow().getTime() - start) / MILLISECONDS_PER_DAY);
    const timeZone = getTimeZone(dayIndex);
    clock.setTimeZone(timeZone);
    if (periods.length % 2 === 0) await scheduler.dismissAll();
    if (periods.length % 3 === 0) {
      scheduler.simulateForceStop();
      await harness.launch();
    } else {
      await harness.enterForeground();
    }
    await editRecords(harness, removedIds, dayIndex);

    const wallTime = getWallTime(clock.getNow(), timeZone);
    const period: UsagePeriod = {
      timeZone,
      wallTime,
      removedIds: new Set(removedIds),
      deliveries: [],
    };
    periods.push(period);
    period.deliveries = scheduler.advanceTo(new Date(Math.min(getNextPeriodStart(), end)));
  }
  return { subscriptions, periods, endWallTime: getWallTime(new Date(end), clock.getTimeZone()) };
}
