import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { normalizeSearchText } from '@/domain/text';
import { applyOpacity } from '@/shared/theme/color';
import { ThemeScope } from '@/shared/theme/theme-scope';
import { RADII, SIZES } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { OptionRow, type SelectOption } from './option-row';
import { SearchField } from './search-field';

interface SelectDropdownProps<Value> {
  ref: RefObject<IDropdownRef | null>;
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_PANEL_WIDTH = 420;
/** Leaves the rest of the window to the keyboard. */
const PANEL_HEIGHT_FRACTION = 0.52;

function findMatchingOptions<Value>(
  options: readonly SelectOption<Value>[],
  query: string,
): SelectOption<Value>[] {
  const normalizedQuery = normalizeSearchText(query);
  return options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(normalizedQuery),
  );
}

/**
 * The searchable list of `SelectField`, opened through `ref`. The library's own trigger and rows
 * have no role or state, so the trigger is collapsed and each row is an `OptionRow`.
 */
export function SelectDropdown<Value>({
  ref,
  label,
  options,
  value,
  onChange,
}: SelectDropdownProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  const panelWidth = Math.min(windowSize.width - 2 * SIZES.gutter, MAX_PANEL_WIDTH);
  const matches = query === '' ? options : findMatchingOptions(options, query);
  // The selected option comes first. Each is wrapped because the library mutates its items.
  const items = [
    ...matches.filter((option) => option.value === value),
    ...matches.filter((option) => option.value !== value),
  ].map((option) => ({ option, label: option.label }));

  function selectValue(selectedValue: Value): void {
    ref.current?.close();
    onChange(selectedValue);
  }

  return (
    <Dropdown
      ref={ref}
      data={items}
      labelField="label"
      valueField="label"
      onChange={(item: (typeof items)[number]) => selectValue(item.option.value)}
      onFocus={() => setQuery('')}
      // In this mode the panel's parent fills the window on every device and orientation.
      mode="auto"
      dropdownPosition="bottom"
      autoScroll={false}
      placeholder=""
      style={{ height: 0, overflow: 'hidden' }}
      renderRightIcon={() => null}
      activeColor="transparent"
      backgroundColor={applyOpacity(colors.black, 0.6)}
      containerStyle={{
        position: 'absolute',
        top: insets.top + SIZES.gutter,
        left: (windowSize.width - panelWidth) / 2,
        width: panelWidth,
        maxHeight: windowSize.height * PANEL_HEIGHT_FRACTION,
        overflow: 'hidden',
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
      }}
      search
      renderInputSearch={() => (
        <ThemeScope className="flex-row items-center gap-2 p-2.5">
          <SearchField
            label={t('search')}
            value={query}
            onChangeText={setQuery}
            className="flex-1"
          />
          <IconButton icon="close" label={t('close')} onPress={() => ref.current?.close()} />
        </ThemeScope>
      )}
      renderItem={({ option }: (typeof items)[number]) => (
        <ThemeScope className="px-2.5">
          <OptionRow option={option} isSelected={option.value === value} onSelect={selectValue} />
        </ThemeScope>
      )}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: label,
        initialNumToRender: 20,
        ListFooterComponent: <View className="h-2.5" />,
        ListEmptyComponent: (
          <ThemeScope className="p-5">
            <AppText tone="muted" className="text-center">
              {t('noMatches')}
            </AppText>
          </ThemeScope>
        ),
      }}
    />
  );
}
