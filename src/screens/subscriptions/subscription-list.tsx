import { useState, type ReactElement } from 'react';

import type { Subscription } from '@/domain/subscription';
import { CancelSheet } from '@/features/cancel/cancel-sheet';
import { AnimatedRowList } from '@/widgets/subscription-row/animated-row-list';
import { SubscriptionRow } from '@/widgets/subscription-row/subscription-row';

interface SubscriptionListProps {
  subscriptions: readonly Subscription[];
  emptyState: ReactElement;
  scrollResetKey: string;
}

export function SubscriptionList({
  subscriptions,
  emptyState,
  scrollResetKey,
}: SubscriptionListProps): ReactElement {
  const [subscriptionToCancel, setSubscriptionToCancel] = useState<Subscription | null>(null);

  return (
    <>
      <AnimatedRowList
        data={subscriptions}
        renderItem={({ item }) => (
          <SubscriptionRow subscription={item} onCancel={setSubscriptionToCancel} />
        )}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={emptyState}
        scrollResetKey={scrollResetKey}
      />
      <CancelSheet
        subscription={subscriptionToCancel}
        onClose={() => setSubscriptionToCancel(null)}
      />
    </>
  );
}
