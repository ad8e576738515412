import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      className={className}
      left={<Icon name="search" size={18} tone="muted" />}
      right={
        value !== '' && (
          <View className="-mr-2.5">
            <IconButton
              icon="close-circle"
              variant="plain"
              tone="muted"
              label={t('clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
