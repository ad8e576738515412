import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { findServiceByName } from '@/domain/catalog/service-catalog';
import type { ImportedSubscription } from '@/domain/import/import-types';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { useData } from '@/stores/app-context';
import type { RowLayout } from '@/widgets/subscription-row/row-layout';

type RowLayoutProps = ComponentProps<typeof RowLayout>;

interface RecordRow {
  layoutProps: RowLayoutProps;
  spokenLabel: string;
}

/** Describes `record` as the app's lists do, with its full date so that the user can check it. */
export function useRecordRow(
  record: ImportedSubscription,
  overrides: Partial<RowLayoutProps> = {},
): RecordRow {
  const { t } = useTranslation('importing');
  const { formatDate, formatMoney } = useFormatters();
  const { getCycleLabel, getStatusLabel } = useLabels();
  const today = useData((state) => state.today);
  const { name, priceMinor, currency, cycle } = record;

  function describeStatus(): Pick<RowLayoutProps, 'subtitle' | 'subtitleTone'> {
    const keyDate = record.trialEnd ?? record.nextRenewal;
    if (record.isCanceled) return { subtitle: getStatusLabel('canceled') };
    if (keyDate === null) return { subtitle: t('record.unsettledDate') };
    const date = formatDate(keyDate);
    if (keyDate < today) return { subtitle: t('record.past', { date }), subtitleTone: 'danger' };
    if (record.isTrial) return { subtitle: t('record.trial', { date }), subtitleTone: 'trial' };
    return { subtitle: t(cycle.kind === 'oneTime' ? 'record.expiry' : 'record.renewal', { date }) };
  }

  const service = findServiceByName(name);
  const layoutProps: RowLayoutProps = {
    subscription: { name, serviceId: service?.id ?? null, categoryId: service?.categoryId ?? null },
    price: record,
    caption: getCycleLabel(cycle),
    variant: record.isCanceled ? 'inactive' : 'regular',
    ...describeStatus(),
    ...overrides,
  };
  const { caption, subtitle } = layoutProps;
  const spokenLabel = [name, formatMoney(priceMinor, currency), caption, subtitle].join(', ');
  return { layoutProps, spokenLabel };
}
