import { getCustomInterval, type BillingCycle, type CycleInterval } from '@/domain/billing-cycle';
import { isBuiltInCategoryId, type Category } from '@/domain/category';
import type { CurrencyCode } from '@/domain/currency';
import type { Countdown } from '@/domain/key-date';
import type { DisplayStatus } from '@/domain/record-state';
import type { NoticePeriod } from '@/domain/subscription';

import { CURRENCY_NAMES } from './currency-names';
import type { Localization } from './localization';

type Translate = Localization['t'];

export interface Labels {
  getCycleLabel: (cycle: BillingCycle) => string;
  getCategoryName: (category: Category | null) => string;
  getCurrencyName: (currency: CurrencyCode) => string;
  getCountdownText: (countdown: Countdown) => string;
  getOffsetsLabel: (offsets: readonly number[]) => string;
  getNoticePeriodLabel: (noticePeriod: NoticePeriod) => string;
  getStatusLabel: (status: DisplayStatus) => string;
}

function getCycleLabel(t: Translate, cycle: BillingCycle): string {
  if (cycle.kind !== 'customDays' && cycle.kind !== 'customMonths') return t(`cycle.${cycle.kind}`);
  const { unit, count } = getCustomInterval(cycle) as CycleInterval;
  return count === 1 ? t(`singleInterval.${unit}`) : t(`interval.${unit}`, { count });
}

function getCategoryName(t: Translate, category: Category | null): string {
  if (category?.name) return category.name;
  if (category && isBuiltInCategoryId(category.id)) return t(`categories.${category.id}`);
  return t('uncategorized');
}

function getCountdownText(t: Translate, { kind, dayCount }: Countdown): string {
  if (dayCount < 0) {
    return t(kind === 'expiry' ? 'countdown.expired' : 'countdown.overdue', { count: -dayCount });
  }
  if (dayCount === 0) return t(`countdown.${kind}.today`);
  if (dayCount === 1) return t(`countdown.${kind}.tomorrow`);
  return t(`countdown.${kind}.future`, { count: dayCount });
}

function getOffsetsLabel(t: Translate, offsets: readonly number[]): string {
  const includesSameDay = offsets.includes(0);
  const items = offsets
    .filter((offset) => offset > 0)
    .sort((left, right) => right - left)
    .map((count) => t('offsets.days', { count }));
  const lastItem = items.pop();
  if (lastItem === undefined) return t(includesSameDay ? 'offsets.sameDay' : 'offsets.none');

  const days =
    items.length === 0
      ? lastItem
      : t('offsets.conjunction', { leadingItems: items.join(', '), lastItem });
  return t(includesSameDay ? 'offsets.beforeAndSameDay' : 'offsets.before', { days });
}

/** The localized text of domain values that several screens share. */
export function createLabels({ language, t }: Localization): Labels {
  return {
    getCycleLabel: (cycle) => getCycleLabel(t, cycle),
    getCategoryName: (category) => getCategoryName(t, category),
    getCurrencyName: (currency) => CURRENCY_NAMES[language][currency] ?? currency,
    getCountdownText: (countdown) => getCountdownText(t, countdown),
    getOffsetsLabel: (offsets) => getOffsetsLabel(t, offsets),
    getNoticePeriodLabel: ({ unit, count }) => t(`noticePeriod.${unit}`, { count }),
    getStatusLabel: (status) => t(`status.${status}`),
  };
}
