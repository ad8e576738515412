import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { joinClassNames } from './class-names';
import { Field, getFieldBoxClasses, type FieldProps } from './field';

interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'className'> {
  left?: ReactNode;
  right?: ReactNode;
  /** Shows the Next key, which calls this and keeps the keyboard open. */
  onNext?: () => void;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  className,
  left,
  right,
  onNext,
  onFocus,
  onBlur,
  multiline,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: AppTextInputProps = onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : { returnKeyType: multiline ? 'default' : 'done' };

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      className={className}
    >
      <View className={getFieldBoxClasses(Boolean(error), isFocused)}>
        {left}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...returnKeyProps}
          {...inputProps}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={joinClassNames('flex-1 self-stretch py-3', multiline && 'max-h-56 min-h-24')}
        />
        {right}
      </View>
    </Field>
  );
}
