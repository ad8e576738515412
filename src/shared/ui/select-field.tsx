import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';

import type { SelectOption } from './option-row';
import { OptionSheet } from './option-sheet';
import { SelectDropdown } from './select-dropdown';

export type TriggerRenderer = (openList: () => void) => ReactElement;

interface SelectFieldProps<Value> {
  /** Names the list of options. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Renders the control that opens the list, such as a `FieldButton` or a `ListRow`. */
  renderTrigger: TriggerRenderer;
}

interface TriggerProps {
  render: TriggerRenderer;
  onPress: () => void;
}

// React Compiler skips a component that passes a ref-reading callback to a call during render.
function Trigger({ render, onPress }: TriggerProps): ReactElement {
  return render(onPress);
}

export function SelectField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  renderTrigger,
}: SelectFieldProps<Value>): ReactElement {
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openList(): Promise<void> {
    Keyboard.dismiss();
    // The dropdown wraps its list in one touchable, and VoiceOver cannot enter such an element.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      setIsSheetOpen(true);
    } else {
      dropdownRef.current?.open();
    }
  }

  return (
    <View>
      <Trigger render={renderTrigger} onPress={openList} />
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
