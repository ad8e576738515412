import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIST_SORTS, type ListSort } from '@/domain/list/list-sort';
import { Button } from '@/shared/ui/button';
import { OptionSheet } from '@/shared/ui/option-sheet';

interface SortButtonProps {
  sort: ListSort;
  onChange: (sort: ListSort) => void;
}

const SORT_ICONS = { nextDate: 'calendar', name: 'text', monthlyCost: 'wallet' } as const;

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('list');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`sorts.${sort}`);

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        icon="swap-vertical"
        label={label}
        aria-label={t('sortButton', { sort: label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sortTitle')}
        options={LIST_SORTS.map((value) => ({
          value,
          icon: SORT_ICONS[value],
          label: t(`sorts.${value}`),
          description: t(`sortDescriptions.${value}`),
        }))}
        value={sort}
        onSelect={onChange}
      />
    </>
  );
}
