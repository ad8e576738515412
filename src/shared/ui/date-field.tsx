import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/use-formatters';

import { DatePickerSheet, type DatePickerOptions } from './date-picker-sheet';
import { Field, type FieldProps } from './field';
import { FieldButton } from './field-button';

interface DateFieldProps extends Pick<FieldProps, 'label' | 'error' | 'hint'>, DatePickerOptions {
  placeholder?: string;
}

export function DateField({
  label,
  error,
  hint,
  placeholder,
  ...pickerOptions
}: DateFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { value } = pickerOptions;
  const text = value ? formatDate(value) : (placeholder ?? t('calendar.pickDate'));

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        icon="calendar-outline"
        text={text}
        aria-label={t('fieldWithValue', { label, value: text })}
        isPlaceholder={!value}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerSheet
        {...pickerOptions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
      />
    </Field>
  );
}
