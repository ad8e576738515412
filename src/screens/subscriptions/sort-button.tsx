import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIST_SORTS, type ListSort } from '@/domain/list/list-sort';
import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { OptionSheet } from '@/shared/ui/option-sheet';
import { useScaledWidth } from '@/shared/ui/use-scaled-width';

interface SortButtonProps {
  sort: ListSort;
  onChange: (sort: ListSort) => void;
}

const SORT_ICONS = { nextDate: 'calendar', name: 'text', monthlyCost: 'wallet' } as const;
/** At the default text size. At a smaller width the label would wrap below the title. */
const MIN_WIDTH_FOR_LABEL = 375;

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('list');
  const [isOpen, setIsOpen] = useState(false);
  const isIconOnly = useScaledWidth() < MIN_WIDTH_FOR_LABEL;
  const label = t(`sorts.${sort}`);
  const accessibleLabel = t('sortButton', { sort: label });
  const openSheet = (): void => setIsOpen(true);

  return (
    <>
      {isIconOnly ? (
        <IconButton icon="swap-vertical" label={accessibleLabel} onPress={openSheet} />
      ) : (
        <Button
          variant="secondary"
          size="compact"
          icon="swap-vertical"
          label={label}
          aria-label={accessibleLabel}
          onPress={openSheet}
        />
      )}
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
