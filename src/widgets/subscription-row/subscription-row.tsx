import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { IsoDate } from '@/domain/iso-date';
import type { Subscription } from '@/domain/subscription';

import { closeOpenRow } from './open-row';
import { RowLayout } from './row-layout';
import { SwipeableRow } from './swipeable-row';
import { useRowActions } from './use-row-actions';
import { useRowText } from './use-row-text';

interface SubscriptionRowProps {
  subscription: Subscription;
  /** A cancel deadline to warn about. */
  deadline?: IsoDate | null;
  variant?: 'regular' | 'danger';
  /** Opens the screen's `CancelSheet`. It must keep its identity, or every row re-renders. */
  onCancel: (subscription: Subscription) => void;
}

// Memoized by hand: React Compiler does not cache elements that a list's `renderItem` creates.
export const SubscriptionRow = memo(function SubscriptionRow({
  subscription,
  deadline = null,
  variant,
  onCancel,
}: SubscriptionRowProps): ReactElement {
  const navigation = useNavigation();
  const actions = useRowActions(subscription, onCancel);
  const { label, ...text } = useRowText(subscription, deadline);

  function openDetail(): void {
    closeOpenRow();
    Keyboard.dismiss();
    navigation.navigate('Detail', { subscriptionId: subscription.id });
  }

  return (
    <View className="px-gutter pb-2">
      <SwipeableRow recordId={subscription.id} label={label} actions={actions} onPress={openDetail}>
        <RowLayout
          {...text}
          subscription={subscription}
          price={subscription}
          variant={subscription.status === 'canceled' ? 'inactive' : variant}
        />
      </SwipeableRow>
    </View>
  );
});
