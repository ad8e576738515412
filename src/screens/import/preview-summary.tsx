import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportPlan } from '@/domain/import/import-plan';
import type { ImportResult } from '@/domain/import/import-types';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { FieldButton } from '@/shared/ui/field-button';
import { GradientCard } from '@/shared/ui/gradient-card';
import { useAnnouncement } from '@/shared/ui/use-announcement';

interface PreviewSummaryProps {
  result: ImportResult;
  plan: ImportPlan;
  showsColumns: boolean;
  onToggleColumns: () => void;
}

function SummaryCard({ result, plan }: Pick<PreviewSummaryProps, 'result' | 'plan'>): ReactElement {
  const { t } = useTranslation('importing');
  const { formatInteger } = useFormatters();
  const addedCount = plan.addedRecords.length;
  const rejectedCount = result.rejectedRows.length;
  const labeledCounts = [
    { label: t('summary.added'), count: addedCount, tone: 'accent' },
    {
      label: t('summary.skipped'),
      count: result.subscriptions.length - addedCount,
      tone: 'foreground',
    },
    { label: t('summary.rejected'), count: rejectedCount, tone: 'danger' },
  ] as const;

  return (
    <GradientCard className="gap-2">
      <AppText role="heading" variant="label">
        {t(`formats.${result.format}.name`)}
      </AppText>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {labeledCounts.map(({ label, count, tone }) => (
          <View key={label} accessible className="grow">
            <AppText variant="title" tone={count === 0 ? 'muted' : tone} isTabular>
              {formatInteger(count)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

export function PreviewSummary({
  result,
  plan,
  showsColumns,
  onToggleColumns,
}: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation('importing');
  const { columns, missingFields } = result;
  const [missingField] = missingFields;
  const unrecognizedCount = columns.filter(({ role, example }) => !role && example !== '').length;
  useAnnouncement(t('summary.announcement'));

  return (
    <View className="gap-3 px-gutter pb-2">
      {missingField ? (
        <Banner
          icon="grid"
          tone="warning"
          title={t(missingField === 'name' ? 'columns.nameMissing' : 'columns.priceMissing')}
          message={t('columns.assignHint')}
        />
      ) : (
        <SummaryCard result={result} plan={plan} />
      )}
      {columns.length > 0 && (
        <FieldButton
          icon="grid-outline"
          text={
            unrecognizedCount > 0
              ? t('columns.unrecognized', { count: unrecognizedCount })
              : t('columns.review')
          }
          isExpanded={showsColumns}
          onPress={onToggleColumns}
        />
      )}
    </View>
  );
}
