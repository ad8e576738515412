import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui/app-text';

/** Explains why a sum of charges is higher than the totals, which count the user's share. */
export function SharedChargeNotice(): ReactElement {
  const { t } = useTranslation('calendar');

  return (
    <AppText variant="caption" tone="muted">
      {t('sharedNotice')}
    </AppText>
  );
}
