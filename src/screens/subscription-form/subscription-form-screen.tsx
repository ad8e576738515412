import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSubscription } from '@/stores/app-context';
import { RecordNotFound } from '@/widgets/record-not-found';

import { SubscriptionForm } from './subscription-form';

type SubscriptionFormScreenProps = StaticScreenProps<
  ReactNavigation.RootParamList['SubscriptionForm']
>;

export function SubscriptionFormScreen({ route }: SubscriptionFormScreenProps): ReactElement {
  const subscriptionId = route.params?.subscriptionId;
  const subscription = useSubscription(subscriptionId);

  if (subscriptionId !== undefined && !subscription) return <RecordNotFound />;
  return <SubscriptionForm key={subscriptionId} subscription={subscription} />;
}
