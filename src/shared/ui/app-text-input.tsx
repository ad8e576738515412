import type { ReactElement, Ref } from 'react';
import {
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import { FONT_FAMILIES, TYPE_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { joinClassNames } from './class-names';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  variant?: keyof typeof VARIANT_STYLES;
}

// No line height: iOS shifts the text of a single-line input that has one.
const VARIANT_STYLES = {
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: TYPE_SCALE.body.fontSize },
  section: { fontFamily: FONT_FAMILIES.semibold, fontSize: TYPE_SCALE.section.fontSize },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: TYPE_SCALE.display.fontSize },
};

// The box around the input shows the focus.
const RESET_STYLE: TextStyle = { outlineStyle: 'solid', outlineWidth: 0, paddingHorizontal: 0 };

/** A themed input without a box. `TextField` adds the box, the label and the error. */
export function AppTextInput({
  variant = 'body',
  className,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={applyOpacity(colors.accent, 0.6)}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      {...inputProps}
      className={joinClassNames('min-w-0 text-foreground', className)}
      style={[RESET_STYLE, VARIANT_STYLES[variant], style]}
    />
  );
}
