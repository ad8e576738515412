import type { ReactElement } from 'react';

import type { ScreenProps } from '@/screens/screen-props';
import { useSubscription } from '@/stores/app-context';
import { RecordNotFound } from '@/widgets/record-not-found';

import { SubscriptionForm } from './subscription-form';

export function SubscriptionFormScreen({ route }: ScreenProps<'SubscriptionForm'>): ReactElement {
  const subscriptionId = route.params?.subscriptionId;
  const subscription = useSubscription(subscriptionId);

  if (subscriptionId !== undefined && !subscription) return <RecordNotFound />;
  return <SubscriptionForm key={subscriptionId} subscription={subscription} />;
}
