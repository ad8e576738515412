import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '@/domain/category';
import { useLabels } from '@/shared/i18n/use-labels';
import { getCategoryIconName } from '@/shared/ui/category-icon-names';
import { ListRow } from '@/shared/ui/list-row';

interface CategoryRowProps {
  category: Category;
  recordCount: number;
}

export function CategoryRow({ category, recordCount }: CategoryRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { getCategoryName } = useLabels();

  return (
    <View className="overflow-hidden rounded-row border border-border bg-card">
      <ListRow
        icon={getCategoryIconName(category)}
        iconColor={category.color}
        label={getCategoryName(category)}
        description={
          recordCount === 0
            ? t('categories.unused')
            : t('categories.recordCount', { count: recordCount })
        }
        onPress={() => navigation.navigate('CategoryForm', { categoryId: category.id })}
      />
    </View>
  );
}
