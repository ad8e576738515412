import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isCancelOffered } from '@/domain/record-state';
import { getPrimaryAction, type PrimaryAction } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { ReactivateSheet } from '@/features/reactivate/reactivate-sheet';
import { Button } from '@/shared/ui/button';
import { ScreenFooter } from '@/shared/ui/screen-footer';
import { useData } from '@/stores/app-context';

interface DetailFooterProps {
  subscription: Subscription;
  isBusy: boolean;
  onPrimaryAction: (subscription: Subscription, action: PrimaryAction) => void;
  onCancel: () => void;
}

export function DetailFooter({
  subscription,
  isBusy,
  onPrimaryAction,
  onCancel,
}: DetailFooterProps): ReactElement {
  const { t } = useTranslation('actions');
  const today = useData((state) => state.today);
  const [isReactivateSheetOpen, setIsReactivateSheetOpen] = useState(false);
  const action = getPrimaryAction(subscription, today);
  const isCanceled = subscription.status === 'canceled';

  return (
    <ScreenFooter>
      {isCancelOffered(subscription, today) && (
        <Button variant="secondary" label={t('cancel.label')} onPress={onCancel} className="grow" />
      )}
      {action && (
        <Button
          icon="checkmark"
          label={t(`primary.${action}`)}
          isDisabled={isBusy}
          onPress={() => onPrimaryAction(subscription, action)}
          className="grow-[2]"
        />
      )}
      {isCanceled && (
        <Button
          icon="refresh"
          label={t('reactivate.label')}
          isDisabled={isBusy}
          onPress={() => setIsReactivateSheetOpen(true)}
          className="grow"
        />
      )}
      <ReactivateSheet
        subscription={subscription}
        isOpen={isReactivateSheetOpen}
        onClose={() => setIsReactivateSheetOpen(false)}
      />
    </ScreenFooter>
  );
}
