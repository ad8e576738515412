import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { createDashboardSections } from '@/domain/dashboard/dashboard-sections';
import { canCatchUp } from '@/domain/record-state';
import type { Subscription } from '@/domain/subscription';
import { CancelSheet } from '@/features/cancel/cancel-sheet';
import { useData } from '@/stores/app-context';
import { AnimatedRowList } from '@/widgets/subscription-row/animated-row-list';
import { SubscriptionRow } from '@/widgets/subscription-row/subscription-row';

import { CatchUpSheet } from './catch-up-sheet';
import { createDashboardItems, type DashboardItem } from './dashboard-items';
import { DashboardSummary } from './dashboard-summary';
import { NothingDueCard } from './nothing-due-card';
import { SectionHeading } from './section-heading';

export function DashboardList(): ReactElement {
  const subscriptions = useData((state) => state.subscriptions);
  const today = useData((state) => state.today);
  const [subscriptionToCancel, setSubscriptionToCancel] = useState<Subscription | null>(null);
  // The sheet holds its own list, so that its count does not drop to 0 during its exit animation.
  const [catchUpRequest, setCatchUpRequest] = useState({
    isOpen: false,
    subscriptions: [] as Subscription[],
  });
  const items = createDashboardItems(createDashboardSections(subscriptions, today));
  const overdueRenewals = subscriptions.filter((subscription) => canCatchUp(subscription, today));

  function openCatchUpSheet(): void {
    setCatchUpRequest({ isOpen: true, subscriptions: overdueRenewals });
  }

  function renderItem({ item }: ListRenderItemInfo<DashboardItem>): ReactElement {
    switch (item.type) {
      case 'heading': {
        const offersCatchUp = item.section.kind === 'overdue' && overdueRenewals.length > 0;
        return (
          <SectionHeading
            section={item.section}
            onCatchUp={offersCatchUp ? openCatchUpSheet : undefined}
          />
        );
      }
      case 'row':
        return (
          <SubscriptionRow
            subscription={item.entry.subscription}
            deadline={item.entry.deadline}
            variant={item.isOverdue ? 'danger' : 'regular'}
            onCancel={setSubscriptionToCancel}
          />
        );
      case 'nothingDue':
        return <NothingDueCard nextEntry={item.nextEntry} isBelowSections={item.isBelowSections} />;
    }
  }

  return (
    <>
      <AnimatedRowList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={DashboardSummary}
      />
      <CancelSheet
        subscription={subscriptionToCancel}
        onClose={() => setSubscriptionToCancel(null)}
      />
      <CatchUpSheet
        {...catchUpRequest}
        onClose={() => setCatchUpRequest((request) => ({ ...request, isOpen: false }))}
      />
    </>
  );
}
