import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, Pressable, View } from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';

import { AppText } from './app-text';
import { Field, type FieldProps } from './field';
import { FieldButton } from './field-button';
import { Icon } from './icon';
import type { SelectOption } from './option-row';
import { OptionSheet } from './option-sheet';
import { SelectDropdown } from './select-dropdown';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** `pill` is a compact trigger without a visible label. */
  variant?: 'field' | 'pill';
  /** Replaces the trigger, for example with a `ListRow`. */
  renderTrigger?: (openList: () => void) => ReactElement;
}

interface CustomTriggerProps {
  render: (openList: () => void) => ReactElement;
  onPress: () => void;
}

// React Compiler skips a component that passes a ref-reading callback to a call during render.
function CustomTrigger({ render, onPress }: CustomTriggerProps): ReactElement {
  return render(onPress);
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder,
  variant = 'field',
  renderTrigger,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { label, error } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('select');
  const spokenLabel = t('fieldWithValue', { label, value: text });

  async function openList(): Promise<void> {
    Keyboard.dismiss();
    // The dropdown wraps its list in one touchable, and VoiceOver cannot enter such an element.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      setIsSheetOpen(true);
    } else {
      dropdownRef.current?.open();
    }
  }

  const defaultTrigger =
    variant === 'pill' ? (
      <Pressable
        role="button"
        aria-label={spokenLabel}
        onPress={openList}
        className="min-h-touch flex-row items-center gap-1.5 rounded-full bg-raised px-4 active:opacity-70"
      >
        <AppText variant="caption" weight="semibold">
          {text}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Pressable>
    ) : (
      <Field {...fieldProps} className={undefined}>
        <FieldButton
          text={text}
          aria-label={spokenLabel}
          isPlaceholder={!selectedOption}
          icon={selectedOption?.icon}
          iconColor={selectedOption?.iconColor}
          trailingIcon="chevron-down"
          hasError={Boolean(error)}
          onPress={openList}
        />
      </Field>
    );

  return (
    <View className={fieldProps.className}>
      {renderTrigger ? <CustomTrigger render={renderTrigger} onPress={openList} /> : defaultTrigger}
      <SelectDropdown
        ref={dropdownRef}
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}
