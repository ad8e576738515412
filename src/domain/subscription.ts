import type { BillingCycle } from './billing-cycle';
import type { CurrencyCode } from './currency';
import type { IsoDate, IsoInstant, TimeOfDay } from './iso-date';

export type SubscriptionStatus = 'active' | 'trial' | 'canceled';

export interface PriceTerms {
  priceMinor: number;
  currency: CurrencyCode;
  cycle: BillingCycle;
}

export interface PriceChange extends PriceTerms {
  id: string;
  effectiveFrom: IsoDate;
  recordedAt: IsoInstant;
}

export interface Payment {
  billingDate: IsoDate;
  amountMinor: number;
  currency: CurrencyCode;
}

export interface NoticePeriod {
  unit: 'days' | 'months';
  count: number;
}

/** The inherited price terms mirror the `priceHistory` entry in effect today. */
export interface Subscription extends PriceTerms {
  id: string;
  name: string;
  categoryId: string | null;
  /** Identifier in the service catalog, which supplies the glyph and color. */
  serviceId: string | null;
  status: SubscriptionStatus;
  /** Null only while `trialEnd` is non-null. */
  nextRenewal: IsoDate | null;
  /** Day of the month (1-31) that month-based cycles return to after a shorter month. */
  anchorDay: number;
  /** Non-null for a trial, and for a record that was canceled during its trial. */
  trialEnd: IsoDate | null;
  /** Days before the key date, in descending order. */
  reminderOffsets: number[];
  reminderTime: TimeOfDay;
  notes: string;
  cancelMethod: string;
  cancelInfo: string;
  /** A fixed date. At most one of `cancelDeadline` and `noticePeriod` is non-null. */
  cancelDeadline: IsoDate | null;
  deadlineAnchorDay: number | null;
  noticePeriod: NoticePeriod | null;
  paymentMethod: string;
  /** Number of people who split the price; 1 when it is not shared. */
  shareCount: number;
  canceledAt: IsoInstant | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
  /** Never empty. A later entry supersedes earlier ones from its `effectiveFrom` on. */
  priceHistory: PriceChange[];
  /** In the order recorded. */
  payments: Payment[];
}

/** The non-deterministic inputs of a function that creates or changes a record. */
export interface ChangeContext {
  today: IsoDate;
  now: IsoInstant;
  createId: () => string;
}
