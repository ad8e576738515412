import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/domain/group-by';
import { useCloseScreen } from '@/features/use-close-screen';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLabels } from '@/shared/i18n/use-labels';
import { SIZES } from '@/shared/theme/tokens';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/stack-header';
import { useBottomPadding } from '@/shared/ui/use-bottom-padding';
import { useData } from '@/stores/app-context';

import { CategoryRow } from './category-row';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const paddingBottom = useBottomPadding();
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
      <FlashList
        data={rows}
        keyExtractor={({ category }) => category.id}
        renderItem={({ item }) => (
          <CategoryRow category={item.category} recordCount={item.recordCount} />
        )}
        // Otherwise a category that sorts first is added above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingBottom }}
        ListEmptyComponent={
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
