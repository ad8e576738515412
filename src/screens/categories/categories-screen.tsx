import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/domain/group-by';
import { useCloseScreen } from '@/features/use-close-screen';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useData } from '@/stores/app-context';
import { ScreenList } from '@/widgets/screen-list';

import { CategoryRow } from './category-row';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { compareNames } = useFormatters();
  const { getCategoryName } = useLabels();
  const categories = useData((state) => state.categories);
  const subscriptions = useData((state) => state.subscriptions);

  const recordsByCategoryId = groupBy(subscriptions, ({ categoryId }) => categoryId);
  const rows = categories
    .map((category) => ({
      category,
      name: getCategoryName(category),
      recordCount: recordsByCategoryId.get(category.id)?.length ?? 0,
    }))
    .sort((left, right) => compareNames(left.name, right.name));
  const addAction = {
    icon: 'add',
    label: t('categories.add'),
    onPress: () => navigation.navigate('CategoryForm'),
  } as const;

  return (
    <Screen>
      <StackHeader
        title={t('categories.title')}
        onBack={closeScreen}
        right={rows.length > 0 && <IconButton {...addAction} tone="accent" />}
      />
      <ScreenList
        items={rows}
        getKey={({ category }) => category.id}
        renderRow={({ category, recordCount }) => (
          <CategoryRow category={category} recordCount={recordCount} />
        )}
        emptyState={
          <EmptyState
            icon="pricetags"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
            action={addAction}
            className="mt-16"
          />
        }
      />
    </Screen>
  );
}
