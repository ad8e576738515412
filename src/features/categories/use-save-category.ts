import { useTranslation } from 'react-i18next';

import type { Category } from '@/domain/category';
import { useLabels } from '@/shared/i18n/use-labels';
import { playHaptic } from '@/shared/theme/haptics';
import { showToast } from '@/shared/ui/toast';
import { useData } from '@/stores/app-context';

import { useWrite } from '../use-write';
import type { CategoryValues } from './category-schema';

interface CategorySaver {
  /** Resolves to whether `values` were stored. */
  saveCategory: (values: CategoryValues) => Promise<boolean>;
  isSaving: boolean;
}

/** Adds a category when `category` is null. */
export function useSaveCategory(category: Category | null): CategorySaver {
  const { t } = useTranslation('settings');
  const { getCategoryName } = useLabels();
  const { runWrite, isWriting } = useWrite();
  const commit = useData((state) => state.commit);

  function applyValues({ name, color }: CategoryValues, createId: () => string): Category {
    if (!category) return { id: createId(), name, color, builtIn: false };
    // A null name follows the app's language.
    const isDefaultName = category.builtIn && name === getCategoryName({ ...category, name: null });
    return { ...category, name: isDefaultName ? null : name, color };
  }

  function saveCategory(values: CategoryValues): Promise<boolean> {
    return runWrite(async () => {
      await commit((_data, { createId }) => ({ savedCategories: [applyValues(values, createId)] }));
      playHaptic('success');
      showToast({
        message: category
          ? t('categoryForm.saved')
          : t('categoryForm.added', { name: values.name }),
      });
    });
  }

  return { saveCategory, isSaving: isWriting };
}
