import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListFilter } from '@/domain/list/list-filter';
import { EmptyState } from '@/shared/ui/empty-state';
import type { IconName } from '@/shared/ui/icon';

interface EmptyFilterProps {
  filter: ListFilter;
  onShowAll: () => void;
}

const EMPTY_STATES: Record<ListFilter, { icon: IconName; offersAdd: boolean }> = {
  all: { icon: 'albums', offersAdd: true },
  active: { icon: 'repeat', offersAdd: true },
  trials: { icon: 'hourglass', offersAdd: true },
  overdue: { icon: 'checkmark-circle', offersAdd: false },
  canceled: { icon: 'close-circle', offersAdd: false },
  archived: { icon: 'archive', offersAdd: false },
};

export function EmptyFilter({ filter, onShowAll }: EmptyFilterProps): ReactElement {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const { icon, offersAdd } = EMPTY_STATES[filter];

  return (
    <EmptyState
      icon={icon}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      action={
        offersAdd
          ? { icon: 'add', label: t('add'), onPress: () => navigation.navigate('SubscriptionForm') }
          : { label: t('showAll'), onPress: onShowAll }
      }
      className="px-gutter"
    />
  );
}
