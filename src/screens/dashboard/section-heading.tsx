import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DashboardSection, SectionKind } from '@/domain/dashboard/dashboard-sections';
import type { BadgeTone } from '@/shared/ui/badge';
import { SectionHeader } from '@/shared/ui/section-header';

interface SectionHeadingProps {
  section: DashboardSection;
  /** Shows the "Catch up all" button. */
  onCatchUp?: () => void;
}

const COUNT_TONES: Record<SectionKind, BadgeTone> = {
  overdue: 'danger',
  trials: 'trial',
  deadlines: 'warning',
  dueSoon: 'muted',
};

export function SectionHeading({ section, onCatchUp }: SectionHeadingProps): ReactElement {
  const { t } = useTranslation('dashboard');

  return (
    <View className="px-gutter">
      <SectionHeader
        title={t(`sections.${section.kind}`)}
        count={section.entries.length}
        countTone={COUNT_TONES[section.kind]}
        action={onCatchUp && { label: t('catchUp.action'), onPress: onCatchUp }}
      />
    </View>
  );
}
