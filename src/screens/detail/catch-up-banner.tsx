import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCatchUpDate } from '@/domain/status-transitions';
import type { Subscription } from '@/domain/subscription';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Banner } from '@/shared/ui/banner';
import { useData } from '@/stores/app-context';

interface CatchUpBannerProps {
  subscription: Subscription;
  onCatchUp: () => void;
}

export function CatchUpBanner({
  subscription,
  onCatchUp,
}: CatchUpBannerProps): ReactElement | null {
  const { t } = useTranslation(['detail', 'actions']);
  const { formatShortDate } = useFormatters();
  const today = useData((state) => state.today);
  const catchUpDate = getCatchUpDate(subscription, today);
  if (catchUpDate === null) return null;

  return (
    <Banner
      icon="play-forward"
      tone="danger"
      title={t('catchUp.title')}
      message={t('catchUp.message')}
      action={{
        label: t('actions:catchUpTo', { date: formatShortDate(catchUpDate, today) }),
        onPress: onCatchUp,
      }}
    />
  );
}
