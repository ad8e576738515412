import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getSuggestedColor,
  MAX_CATEGORY_NAME_LENGTH,
  type CategoryNameErrorCode,
} from '@/domain/category';
import { listSwatches } from '@/features/categories/category-colors';
import { createCategorySchema, type CategoryValues } from '@/features/categories/category-schema';
import { DeleteCategoryButton } from '@/features/categories/delete-category-button';
import { useSaveCategory } from '@/features/categories/use-save-category';
import { DiscardSheet } from '@/features/discard-guard/discard-sheet';
import { useDiscardGuard } from '@/features/discard-guard/use-discard-guard';
import { useCloseScreen } from '@/features/use-close-screen';
import type { ScreenProps } from '@/screens/screen-props';
import { useLabels } from '@/shared/i18n/use-labels';
import { Button } from '@/shared/ui/button';
import { getCategoryIconName } from '@/shared/ui/category-icon-names';
import { IconTile } from '@/shared/ui/icon-tile';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { TextField } from '@/shared/ui/text-field';
import { useCategory, useData } from '@/stores/app-context';
import { FormLayout } from '@/widgets/form-layout';

import { ColorPicker } from './color-picker';

export function CategoryFormScreen({ route }: ScreenProps<'CategoryForm'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const closeScreen = useCloseScreen();
  const { getCategoryName } = useLabels();
  const categories = useData((state) => state.categories);
  const storedCategory = useCategory(route.params?.categoryId ?? null);
  // Kept as first read, so that the screen does not change while it closes after a write.
  const [category] = useState(storedCategory);
  const [defaultValues] = useState<CategoryValues>({
    name: category ? getCategoryName(category) : '',
    color: category?.color ?? getSuggestedColor(categories.length),
  });

  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(
      createCategorySchema(categories.map(getCategoryName), defaultValues.name),
    ),
  });
  const { isDirty } = useFormState({ control });
  const {
    field: { ref: nameRef, value: name, onChange: changeName },
    fieldState: { error: nameError },
  } = useController({ control, name: 'name' });
  const { field: colorField } = useController({ control, name: 'color' });
  const { sheetProps, leaveScreen } = useDiscardGuard(isDirty);
  const { saveCategory, isSaving } = useSaveCategory(category);

  const submitForm = handleSubmit(async (values) => {
    if (await saveCategory(values)) leaveScreen();
  });
  const nameErrorCode = nameError?.message as CategoryNameErrorCode | undefined;

  return (
    <Screen>
      <StackHeader
        title={t(category ? 'categoryForm.editTitle' : 'categoryForm.addTitle')}
        onBack={closeScreen}
        right={category && <DeleteCategoryButton category={category} onDeleted={leaveScreen} />}
      />
      <FormLayout
        footer={
          <Button
            label={t('common:save')}
            onPress={submitForm}
            isLoading={isSaving}
            className="grow"
          />
        }
      >
        <View className="items-center pt-2">
          <IconTile
            icon={category ? getCategoryIconName(category) : 'pricetag'}
            color={colorField.value}
            size={72}
          />
        </View>
        <TextField
          ref={nameRef}
          label={t('categoryForm.name')}
          placeholder={t('categoryForm.namePlaceholder')}
          value={name}
          onChangeText={changeName}
          error={
            nameErrorCode &&
            t(`categoryForm.errors.${nameErrorCode}`, { max: MAX_CATEGORY_NAME_LENGTH })
          }
          autoFocus={!category}
        />
        <ColorPicker
          swatches={listSwatches(defaultValues.color)}
          value={colorField.value}
          onChange={colorField.onChange}
        />
      </FormLayout>
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
