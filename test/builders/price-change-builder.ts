import type { IsoDate } from '@/domain/iso-date';
import type { PriceChange } from '@/domain/subscription';

/** Defaults to a monthly price in EUR. */
export function buildPriceChange(
  priceMinor: number,
  effectiveFrom: IsoDate,
  overrides: Partial<PriceChange> = {},
): PriceChange {
  return {
    id: `${effectiveFrom}-${priceMinor}`,
    priceMinor,
    currency: 'EUR',
    cycle: { kind: 'monthly' },
    effectiveFrom,
    recordedAt: `${effectiveFrom}T08:00:00.000Z`,
    ...overrides,
  };
}
