import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Backup } from '@/domain/backup/backup';
import { summarizeBackup } from '@/domain/backup/backup-summary';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { AppText } from '@/shared/ui/app-text';
import { GradientCard } from '@/shared/ui/gradient-card';

import { useInstantFormatter } from './use-instant-formatter';

interface BackupSummaryCardProps {
  backup: Backup;
}

export function BackupSummaryCard({ backup }: BackupSummaryCardProps): ReactElement {
  const { t } = useTranslation('backup');
  const { formatInteger } = useFormatters();
  const formatInstant = useInstantFormatter();
  const { countsByStatus, categoryCount, paymentCount } = summarizeBackup(backup);
  const labeledCounts = [
    { label: t('preview.active'), count: countsByStatus.active },
    { label: t('preview.trials'), count: countsByStatus.trial },
    { label: t('preview.canceled'), count: countsByStatus.canceled },
    { label: t('preview.categories'), count: categoryCount },
    { label: t('preview.payments'), count: paymentCount },
  ];

  return (
    <GradientCard className="gap-1">
      <AppText variant="label">{t('preview.label')}</AppText>
      <AppText role="heading" variant="title" tone="accent">
        {t('preview.subscriptions', { count: backup.subscriptions.length })}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatInstant(backup.createdAt)}
      </AppText>
      <View className="mt-3 flex-row flex-wrap gap-y-3 border-t border-border pt-3">
        {labeledCounts.map(({ label, count }) => (
          <View key={label} accessible className="min-w-[33%] pr-4">
            <AppText variant="section" isTabular>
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
