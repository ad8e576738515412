import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateInsight } from '@/domain/spending/insights';
import { useCloseScreen } from '@/features/use-close-screen';
import type { ScreenProps } from '@/screens/screen-props';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useData } from '@/stores/app-context';
import { InsightRow } from '@/widgets/insight/insight-row';
import { INSIGHT_STYLES, InsightSummary } from '@/widgets/insight/insight-summary';
import { ScreenList } from '@/widgets/screen-list';

export function InsightScreen({ route }: ScreenProps<'Insight'>): ReactElement {
  const { kind, currency } = route.params;
  const { t } = useTranslation('spending');
  const closeScreen = useCloseScreen();
  const subscriptions = useData((state) => state.subscriptions);
  const today = useData((state) => state.today);
  const insight = calculateInsight(kind, subscriptions, currency, today);

  return (
    <Screen>
      <StackHeader title={t(`insights.${kind}.title`)} onBack={closeScreen} />
      <ScreenList
        items={insight.items}
        getKey={({ subscription }) => subscription.id}
        renderRow={(item) => <InsightRow kind={kind} item={item} />}
        header={
          <View className="pb-3">
            {insight.items.length > 0 && <InsightSummary insight={insight} />}
          </View>
        }
        emptyState={
          <EmptyState
            icon={INSIGHT_STYLES[kind].icon}
            title={t(`insights.${kind}.emptyTitle`)}
            message={t(`insights.${kind}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
