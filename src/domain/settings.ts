import { isCurrencyCode, type CurrencyCode } from './currency';
import type { IsoInstant, TimeOfDay } from './iso-date';
import type { Language } from './language';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  /** In descending order. */
  defaultOffsets: number[];
  defaultTime: TimeOfDay;
  defaultCurrency: CurrencyCode;
  lastUsedCurrency: CurrencyCode;
  permissionAsked: boolean;
  /** Leaves names and amounts out of notifications. */
  hideNotificationDetails: boolean;
  appearance: Appearance;
  language: Language | 'system';
  /** Minor units a month, for each currency that has a budget. */
  monthlyBudgets: Record<CurrencyCode, number>;
  lastBackupAt: IsoInstant | null;
  backupSuggestionDismissedAt: IsoInstant | null;
}

const FALLBACK_CURRENCY = 'USD';

export function createDefaultSettings(regionCurrency: string | null): Settings {
  const currency =
    regionCurrency !== null && isCurrencyCode(regionCurrency) ? regionCurrency : FALLBACK_CURRENCY;
  return {
    defaultOffsets: [3, 1],
    defaultTime: '09:00',
    defaultCurrency: currency,
    lastUsedCurrency: currency,
    permissionAsked: false,
    hideNotificationDetails: false,
    appearance: 'system',
    language: 'system',
    monthlyBudgets: {},
    lastBackupAt: null,
    backupSuggestionDismissedAt: null,
  };
}
