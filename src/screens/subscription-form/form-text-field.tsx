import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '@/shared/ui/text-field';

import { ScrollAnchor } from './scroll-anchor';
import { useErrorText } from './use-error-text';
import { useFormField } from './use-form-field';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name:
    | 'customCountText'
    | 'notes'
    | 'cancelMethod'
    | 'cancelInfo'
    | 'noticeCountText'
    | 'paymentMethod'
    | 'shareCountText';
  /** The largest length or count, for the error text. `maxLength` would cut pasted text. */
  limit: number;
}

export function FormTextField({ name, limit, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { value, errorCode, onChange, registerInput } = useFormField(name);
  const errorText = useErrorText(errorCode, limit);

  return (
    <ScrollAnchor fieldName={name}>
      <TextField
        {...fieldProps}
        ref={registerInput}
        value={value}
        error={errorText}
        onChangeText={onChange}
      />
    </ScrollAnchor>
  );
}
