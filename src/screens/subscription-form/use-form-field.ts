import { useController, useFormContext, type RefCallBack } from 'react-hook-form';

import { deriveDefaults } from '@/domain/form/form-changes';
import type { FormErrorCode, FormFieldName } from '@/domain/form/form-schema';
import type { FormValues } from '@/domain/form/form-values';
import { useAppContext } from '@/stores/app-context';

interface FormField<Name extends FormFieldName> {
  value: FormValues[Name];
  errorCode: FormErrorCode | undefined;
  onChange: (value: FormValues[Name]) => void;
  /** Lets `setFocus` reach a text input. */
  registerInput: RefCallBack;
}

/** The only way that values change: it also updates the derived ones and rechecks shown errors. */
export function useChangeValues(): (changes: Partial<FormValues>) => void {
  const { getValues, setValue, getFieldState, trigger } = useFormContext<FormValues>();
  const { dataStore } = useAppContext();

  return (changes) => {
    const previous = getValues();
    const next = deriveDefaults({ ...previous, ...changes }, dataStore.getState());
    const fieldNames = Object.keys(next) as FormFieldName[];
    for (const name of fieldNames) {
      if (next[name] !== previous[name]) setValue(name, next[name], { shouldDirty: true });
    }
    for (const name of fieldNames) {
      if (getFieldState(name).invalid) void trigger(name);
    }
  };
}

export function useFormField<Name extends FormFieldName>(name: Name): FormField<Name> {
  const { field, fieldState } = useController<FormValues, Name>({ name });
  const changeValues = useChangeValues();

  return {
    value: field.value as FormValues[Name],
    errorCode: fieldState.error?.message as FormErrorCode | undefined,
    onChange: (value) => changeValues({ [name]: value }),
    registerInput: field.ref,
  };
}
