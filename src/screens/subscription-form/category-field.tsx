import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/domain/category';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { getCategoryIconName } from '@/shared/ui/category-icon-names';
import type { SelectOption } from '@/shared/ui/option-row';
import { SelectField } from '@/shared/ui/select-field';
import { useData } from '@/stores/app-context';

import { useChangeValues, useFormField } from './use-form-field';

export function CategoryField(): ReactElement {
  const { t } = useTranslation('form');
  const { compareNames } = useFormatters();
  const { getCategoryName } = useLabels();
  const categories = useData((state) => state.categories);
  const { value } = useFormField('categoryId');
  const changeValues = useChangeValues();

  function createOption(category: Category | null): SelectOption<string | null> {
    return {
      value: category?.id ?? null,
      label: getCategoryName(category),
      icon: category ? getCategoryIconName(category) : undefined,
      iconColor: category?.color,
    };
  }

  const categoryOptions = categories
    .map(createOption)
    .sort((left, right) => compareNames(left.label, right.label));

  return (
    <SelectField
      label={t('category')}
      options={[createOption(null), ...categoryOptions]}
      value={value}
      onChange={(categoryId) => changeValues({ categoryId, isCategoryPicked: true })}
      className="min-w-[47%] max-w-full grow"
    />
  );
}
