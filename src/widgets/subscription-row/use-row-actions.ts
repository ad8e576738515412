import { useTranslation } from 'react-i18next';

import { isCancelOffered } from '@/domain/record-state';
import { getPrimaryAction } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useRenewalActions } from '@/features/renew/use-renewal-actions';
import { useData } from '@/stores/app-context';

import type { RowAction } from './swipe-action';

export function useRowActions(
  subscription: Subscription,
  onCancel: (subscription: Subscription) => void,
): RowAction[] {
  const { t } = useTranslation(['list', 'actions']);
  const { runPrimaryAction } = useRenewalActions();
  const primaryAction = useData(({ today }) => getPrimaryAction(subscription, today));
  const offersCancel = useData(({ today }) => isCancelOffered(subscription, today));
  const actions: RowAction[] = [];

  if (primaryAction !== null) {
    actions.push({
      name: primaryAction,
      label: t(`actions:primary.${primaryAction}`),
      icon: 'checkmark-circle',
      tone: 'success',
      onPress: () => runPrimaryAction(subscription, primaryAction),
    });
  }
  if (offersCancel) {
    actions.push({
      name: 'cancel',
      label: t('row.cancel'),
      icon: 'close-circle',
      tone: 'danger',
      onPress: () => onCancel(subscription),
    });
  }
  return actions;
}
