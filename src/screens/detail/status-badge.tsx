import type { ReactElement } from 'react';

import type { IsoDate } from '@/domain/iso-date';
import { getDisplayStatus } from '@/domain/record-state';
import type { Subscription } from '@/domain/subscription';
import { useLabels } from '@/shared/i18n/use-labels';
import { Badge } from '@/shared/ui/badge';

interface StatusBadgeProps {
  subscription: Subscription;
  today: IsoDate;
}

const STATUS_TONES = {
  active: 'success',
  trial: 'trial',
  canceled: 'muted',
  overdue: 'danger',
  expired: 'danger',
} as const;

export function StatusBadge({ subscription, today }: StatusBadgeProps): ReactElement {
  const { getStatusLabel } = useLabels();
  const status = getDisplayStatus(subscription, today);
  return <Badge label={getStatusLabel(status)} tone={STATUS_TONES[status]} />;
}
