import type { BillingEventKind } from '@/domain/calendar/billing-events';
import type { Tone } from '@/shared/theme/tokens';

/** In drawing order. A day draws at most three dots, so the least urgent kind is last. */
export const EVENT_MARKERS: readonly { kind: BillingEventKind; tone: Tone }[] = [
  { kind: 'renewal', tone: 'accent' },
  { kind: 'trialEnd', tone: 'trial' },
  { kind: 'deadline', tone: 'warning' },
  { kind: 'expiry', tone: 'muted' },
];
