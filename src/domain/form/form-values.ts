import {
  createCustomCycle,
  getCustomInterval,
  type BillingCycle,
  type CycleUnit,
} from '../billing-cycle';
import { parseCount } from '../count-parser';
import type { IsoDate } from '../iso-date';
import type { Settings } from '../settings';
import type { NoticePeriod, Subscription } from '../subscription';
import { toSubscriptionInput } from '../subscription-editing';
import { LIMITS, type SubscriptionInput } from '../subscription-schema';

export type CycleChoice = Exclude<BillingCycle['kind'], 'customDays' | 'customMonths'> | 'custom';
export type DeadlineKind = 'none' | 'date' | 'noticePeriod';

export interface CycleValues {
  cycleChoice: CycleChoice;
  customCountText: string;
  customUnit: CycleUnit;
}

/** Numbers are held as typed. A hidden field keeps its value, which the schema ignores. */
export interface FormValues
  extends
    CycleValues,
    Omit<SubscriptionInput, 'priceMinor' | 'cycle' | 'noticePeriod' | 'shareCount'> {
  priceText: string;
  /** Null stands for the day of the save. */
  priceEffectiveFrom: IsoDate | null;
  deadlineKind: DeadlineKind;
  noticeCountText: string;
  noticeUnit: NoticePeriod['unit'];
  shareCountText: string;
  /** Until the user picks them, these values are derived from other fields. */
  isServicePicked: boolean;
  isCategoryPicked: boolean;
  isRenewalPicked: boolean;
}

export const MAX_CUSTOM_COUNTS: Record<CycleUnit, number> = {
  days: LIMITS.customDayCount,
  weeks: Math.floor(LIMITS.customDayCount / 7),
  months: LIMITS.customMonthCount,
  years: LIMITS.customMonthCount / 12,
};

export function toCycleValues(cycle: BillingCycle): CycleValues {
  const interval = getCustomInterval(cycle);
  return {
    cycleChoice:
      cycle.kind === 'customDays' || cycle.kind === 'customMonths' ? 'custom' : cycle.kind,
    customCountText: String(interval?.count ?? 2),
    customUnit: interval?.unit ?? 'months',
  };
}

/** Returns null while the count of a custom cycle is invalid. */
export function readCycle({
  cycleChoice,
  customCountText,
  customUnit,
}: CycleValues): BillingCycle | null {
  if (cycleChoice !== 'custom') return { kind: cycleChoice };
  const count = parseCount(customCountText);
  if (count === null || count < 1 || count > MAX_CUSTOM_COUNTS[customUnit]) return null;
  return createCustomCycle({ count, unit: customUnit });
}

function getDeadlineKind({ cancelDeadline, noticePeriod }: Subscription): DeadlineKind {
  if (noticePeriod !== null) return 'noticePeriod';
  return cancelDeadline === null ? 'none' : 'date';
}

export function createBlankValues(settings: Settings): FormValues {
  return {
    name: '',
    serviceId: null,
    categoryId: null,
    priceText: '',
    currency: settings.lastUsedCurrency,
    priceEffectiveFrom: null,
    ...toCycleValues({ kind: 'monthly' }),
    nextRenewal: null,
    isTrial: false,
    trialEnd: null,
    reminderOffsets: settings.defaultOffsets,
    reminderTime: settings.defaultTime,
    notes: '',
    cancelMethod: '',
    cancelInfo: '',
    deadlineKind: 'none',
    cancelDeadline: null,
    noticeCountText: '',
    noticeUnit: 'months',
    paymentMethod: '',
    shareCountText: '1',
    isServicePicked: false,
    isCategoryPicked: false,
    isRenewalPicked: false,
  };
}

/** `priceText` is the record's price with the phone's decimal separator. */
export function createEditValues(subscription: Subscription, priceText: string): FormValues {
  const { priceMinor, cycle, noticePeriod, shareCount, ...sharedValues } =
    toSubscriptionInput(subscription);
  return {
    ...sharedValues,
    ...toCycleValues(cycle),
    priceText,
    priceEffectiveFrom: null,
    deadlineKind: getDeadlineKind(subscription),
    noticeCountText: String(noticePeriod?.count ?? ''),
    noticeUnit: noticePeriod?.unit ?? 'months',
    shareCountText: String(shareCount),
    isServicePicked: subscription.serviceId !== null,
    isCategoryPicked: true,
    isRenewalPicked: subscription.nextRenewal !== null,
  };
}

export function hasOptionalDetails(values: FormValues): boolean {
  return (
    [values.notes, values.cancelMethod, values.cancelInfo, values.paymentMethod].some(Boolean) ||
    values.deadlineKind !== 'none' ||
    values.shareCountText !== '1'
  );
}
