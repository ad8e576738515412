import type { ComponentProps, ReactElement } from 'react';

import type { IsoDate } from '@/domain/iso-date';
import { DateField } from '@/shared/ui/date-field';
import { useData } from '@/stores/app-context';

import { ScrollAnchor } from './scroll-anchor';
import { useErrorText } from './use-error-text';
import { useFormField } from './use-form-field';

interface FormDateFieldProps extends Omit<
  ComponentProps<typeof DateField>,
  'value' | 'today' | 'onChange'
> {
  name: 'nextRenewal' | 'trialEnd' | 'cancelDeadline';
  /** Replaces the default, which sets this field alone. */
  onChange?: (date: IsoDate) => void;
}

export function FormDateField({ name, ...fieldProps }: FormDateFieldProps): ReactElement {
  const today = useData((state) => state.today);
  const { value, errorCode, onChange } = useFormField(name);
  const errorText = useErrorText(errorCode);

  return (
    <ScrollAnchor fieldName={name}>
      <DateField
        value={value}
        today={today}
        error={errorText}
        onChange={onChange}
        {...fieldProps}
      />
    </ScrollAnchor>
  );
}
