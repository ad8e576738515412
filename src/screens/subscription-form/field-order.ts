import type { FormFieldName } from '@/domain/form/form-schema';

// The fields that can show an error, from top to bottom.
const MAIN_FIELDS: FormFieldName[] = [
  'name',
  'priceText',
  'customCountText',
  'nextRenewal',
  'trialEnd',
];
const DETAIL_FIELDS: FormFieldName[] = [
  'notes',
  'cancelMethod',
  'cancelInfo',
  'cancelDeadline',
  'noticeCountText',
  'paymentMethod',
  'shareCountText',
];

export function isDetailField(fieldName: string): boolean {
  return DETAIL_FIELDS.some((name) => name === fieldName);
}

export function findFirstErrorField(errorFieldNames: readonly string[]): FormFieldName | null {
  return [...MAIN_FIELDS, ...DETAIL_FIELDS].find((name) => errorFieldNames.includes(name)) ?? null;
}
