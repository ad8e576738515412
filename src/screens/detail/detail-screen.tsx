import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Subscription } from '@/domain/subscription';
import { CancelSheet } from '@/features/cancel/cancel-sheet';
import { DeleteSubscriptionSheet } from '@/features/delete-subscription/delete-subscription-sheet';
import { useRenewalActions } from '@/features/renew/use-renewal-actions';
import { useCloseScreen } from '@/features/use-close-screen';
import type { ScreenProps } from '@/screens/screen-props';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useSubscription } from '@/stores/app-context';
import { RecordNotFound } from '@/widgets/record-not-found';

import { CatchUpBanner } from './catch-up-banner';
import { CostCards } from './cost-cards';
import { DeadlineBanner } from './deadline-banner';
import { DetailFooter } from './detail-footer';
import { FieldsCard } from './fields-card';
import { HeroCard } from './hero-card';
import { PaymentsCard } from './payments-card';
import { PriceHistoryCard } from './price-history-card';
import { RemindersCard } from './reminders-card';

export function DetailScreen({ route }: ScreenProps<'Detail'>): ReactElement {
  const { subscriptionId, showsCancelSheet = false } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { runPrimaryAction, catchUpRecords, isBusy } = useRenewalActions();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // Keeps a deleted record rendered during the screen's exit animation.
  const [recordToDelete, setRecordToDelete] = useState<Subscription | null>(null);
  const subscription = useSubscription(subscriptionId) ?? recordToDelete;
  if (!subscription) return <RecordNotFound />;

  function openDeleteSheet(): void {
    setRecordToDelete(subscription);
    setIsDeleteSheetOpen(true);
  }

  function dismissDeleteSheet(): void {
    setRecordToDelete(null);
    setIsDeleteSheetOpen(false);
  }

  function leaveAfterDelete(): void {
    setIsDeleteSheetOpen(false);
    closeScreen();
  }

  return (
    <Screen>
      <StackHeader
        onBack={closeScreen}
        right={
          <>
            <IconButton
              icon="pencil"
              label={t('edit')}
              onPress={() => navigation.navigate('SubscriptionForm', { subscriptionId })}
            />
            <IconButton icon="trash-outline" label={t('delete')} onPress={openDeleteSheet} />
          </>
        }
      />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-5">
        <HeroCard subscription={subscription} />
        <DeadlineBanner subscription={subscription} />
        <CatchUpBanner
          subscription={subscription}
          onCatchUp={() => catchUpRecords([subscription])}
        />
        <CostCards subscription={subscription} />
        <PriceHistoryCard subscription={subscription} />
        <RemindersCard subscription={subscription} />
        <PaymentsCard subscription={subscription} />
        <FieldsCard subscription={subscription} />
      </ScrollView>
      <DetailFooter
        subscription={subscription}
        isBusy={isBusy}
        onPrimaryAction={runPrimaryAction}
        onCancel={() => navigation.setParams({ showsCancelSheet: true })}
      />
      <CancelSheet
        subscription={showsCancelSheet ? subscription : null}
        onClose={() => navigation.setParams({ showsCancelSheet: false })}
      />
      <DeleteSubscriptionSheet
        subscription={subscription}
        isOpen={isDeleteSheetOpen}
        onClose={dismissDeleteSheet}
        onDeleted={leaveAfterDelete}
      />
    </Screen>
  );
}
