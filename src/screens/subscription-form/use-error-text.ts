import { useTranslation } from 'react-i18next';

import type { FormErrorCode } from '@/domain/form/form-schema';
import { useFormatters } from '@/shared/i18n/use-formatters';

/** The codes that the form's controls can cause, apart from those of the price. */
const MESSAGE_KEYS = {
  nameRequired: 'nameRequired',
  nameTooLong: 'tooLong',
  textTooLong: 'tooLong',
  paymentMethodTooLong: 'tooLong',
  customDaysOutOfRange: 'outOfRange',
  noticeOutOfRange: 'outOfRange',
  shareCountOutOfRange: 'outOfRange',
  renewalRequired: 'dateRequired',
  deadlineRequired: 'dateRequired',
  trialEndRequired: 'trialEndRequired',
  renewalBeforeTrialEnd: 'renewalBeforeTrialEnd',
} as const satisfies Partial<Record<FormErrorCode, string>>;

function hasMessage(errorCode: FormErrorCode): errorCode is keyof typeof MESSAGE_KEYS {
  return errorCode in MESSAGE_KEYS;
}

/** `limit` is the field's largest length or count. */
export function useErrorText(errorCode: FormErrorCode | undefined, limit = 0): string | undefined {
  const { t } = useTranslation('form');
  const { formatInteger } = useFormatters();
  if (errorCode === undefined) return undefined;
  const key = hasMessage(errorCode) ? MESSAGE_KEYS[errorCode] : 'invalid';
  return t(`errors.${key}`, { max: formatInteger(limit) });
}
