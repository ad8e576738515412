import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { joinClassNames } from './class-names';
import { FieldError } from './field-error';

export interface FieldProps {
  label: string;
  /** Exposes the label only to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  className?: string;
}

interface FieldLayoutProps extends FieldProps {
  children: ReactNode;
}

export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  className,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="medium" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Returns the classes of the bordered box that every field control shares. */
export function getFieldBoxClasses(hasError = false, isFocused = false): string {
  const borderClassName = isFocused ? 'border-accent' : 'border-border';
  return joinClassNames(
    'min-h-field flex-row items-center gap-2.5 rounded-field border bg-card px-3.5',
    hasError ? 'border-danger' : borderClassName,
  );
}
