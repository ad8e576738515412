import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/domain/category';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { getCategoryIconName } from '@/shared/ui/category-icon-names';
import { Field } from '@/shared/ui/field';
import { FieldButton } from '@/shared/ui/field-button';
import type { SelectOption } from '@/shared/ui/option-row';
import { SelectField } from '@/shared/ui/select-field';
import { useCategory, useData } from '@/stores/app-context';

import { useChangeValues, useFormField } from './use-form-field';

/** In half a row, a longer name would break inside a word beside the chevron. */
const MAX_LENGTH_WITH_CHEVRON = 9;

export function CategoryField(): ReactElement {
  const { t } = useTranslation(['form', 'ui']);
  const { compareNames } = useFormatters();
  const { getCategoryName } = useLabels();
  const categories = useData((state) => state.categories);
  const { value } = useFormField('categoryId');
  const selectedCategory = useCategory(value);
  const changeValues = useChangeValues();

  function createOption(category: Category | null): SelectOption<string | null> {
    return {
      value: category?.id ?? null,
      label: getCategoryName(category),
      icon: getCategoryIconName(category),
      iconColor: category?.color,
    };
  }

  const { label, icon, iconColor } = createOption(selectedCategory);
  const categoryOptions = categories
    .map(createOption)
    .sort((left, right) => compareNames(left.label, right.label));

  return (
    <SelectField
      label={t('category')}
      options={[createOption(null), ...categoryOptions]}
      value={value}
      onChange={(categoryId) => changeValues({ categoryId, isCategoryPicked: true })}
      renderTrigger={(openList) => (
        <Field label={t('category')}>
          <FieldButton
            text={label}
            aria-label={t('ui:fieldWithValue', { label: t('category'), value: label })}
            icon={icon}
            iconColor={iconColor}
            trailingIcon={label.length <= MAX_LENGTH_WITH_CHEVRON ? 'chevron-down' : undefined}
            onPress={openList}
          />
        </Field>
      )}
    />
  );
}
