import { z } from 'zod/v3';

import { getMaxPriceMinor, isCurrencyCode } from './currency';
import { isIsoDate } from './iso-date';
import { isWithinLength } from './text';

export const LIMITS = {
  nameLength: 60,
  longTextLength: 5000,
  paymentMethodLength: 40,
  customDayCount: 3650,
  customMonthCount: 120,
  reminderOffset: 90,
  reminderOffsetCount: 5,
  noticeDayCount: 365,
  noticeMonthCount: 24,
  shareCount: 99,
} as const;

/** The `message` of every issue that these schemas raise for a value of the right type. */
export type ValidationErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'textTooLong'
  | 'paymentMethodTooLong'
  | 'priceOutOfRange'
  | 'currencyUnknown'
  | 'customDaysOutOfRange'
  | 'customMonthsOutOfRange'
  | 'dateInvalid'
  | 'timeInvalid'
  | 'renewalRequired'
  | 'renewalBeforeTrialEnd'
  | 'trialEndRequired'
  | 'offsetOutOfRange'
  | 'offsetDuplicate'
  | 'tooManyOffsets'
  | 'noticeOutOfRange'
  | 'deadlineConflict'
  | 'shareCountOutOfRange';

interface RefinementIssue {
  message: ValidationErrorCode;
  path: string[];
}

/** For `refine`, whose failure does not abort parsing, so every error is reported at once. */
function createIssue(errorCode: ValidationErrorCode, fieldName?: string): RefinementIssue {
  return { message: errorCode, path: fieldName ? [fieldName] : [] };
}

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function createIntegerSchema(
  min: number,
  max: number,
  errorCode: ValidationErrorCode,
): z.ZodType<number> {
  return z.number().refine((value) => isIntegerInRange(value, min, max), createIssue(errorCode));
}

function createTextSchema(maxLength: number, errorCode: ValidationErrorCode): z.ZodType<string> {
  return z
    .string()
    .refine((text) => isWithinLength(text.trim(), maxLength), createIssue(errorCode));
}

export const dateSchema = z.string().refine(isIsoDate, createIssue('dateInvalid'));
export const currencySchema = z.string().refine(isCurrencyCode, createIssue('currencyUnknown'));
export const timeSchema = z
  .string()
  .refine((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), createIssue('timeInvalid'));

export const reminderOffsetsSchema = z
  .array(createIntegerSchema(0, LIMITS.reminderOffset, 'offsetOutOfRange'))
  .refine((offsets) => new Set(offsets).size === offsets.length, createIssue('offsetDuplicate'))
  .refine((offsets) => offsets.length <= LIMITS.reminderOffsetCount, createIssue('tooManyOffsets'));

const cycleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['weekly', 'monthly', 'quarterly', 'semiannual', 'yearly', 'oneTime']) }),
  z.object({
    kind: z.literal('customDays'),
    dayCount: createIntegerSchema(1, LIMITS.customDayCount, 'customDaysOutOfRange'),
  }),
  z.object({
    kind: z.literal('customMonths'),
    monthCount: createIntegerSchema(1, LIMITS.customMonthCount, 'customMonthsOutOfRange'),
  }),
]);

const noticePeriodSchema = z
  .object({ unit: z.enum(['days', 'months']), count: z.number() })
  .refine(({ unit, count }) => {
    const maxCount = unit === 'days' ? LIMITS.noticeDayCount : LIMITS.noticeMonthCount;
    return isIntegerInRange(count, 1, maxCount);
  }, createIssue('noticeOutOfRange'));

export const priceTermsShape = {
  priceMinor: z.number(),
  currency: currencySchema,
  cycle: cycleSchema,
};

export function hasPriceInRange(price: { priceMinor: number; currency: string }): boolean {
  const { priceMinor, currency } = price;
  return !isCurrencyCode(currency) || isIntegerInRange(priceMinor, 0, getMaxPriceMinor(currency));
}

export const PRICE_RANGE_ISSUE = createIssue('priceOutOfRange', 'priceMinor');

/** The fields that the user enters, as a new record and a stored one both hold them. */
export const subscriptionShape = {
  name: createTextSchema(LIMITS.nameLength, 'nameTooLong').refine(
    (name) => name.trim() !== '',
    createIssue('nameRequired'),
  ),
  categoryId: z.string().nullable(),
  serviceId: z.string().nullable(),
  ...priceTermsShape,
  nextRenewal: dateSchema.nullable(),
  trialEnd: dateSchema.nullable(),
  reminderOffsets: reminderOffsetsSchema,
  reminderTime: timeSchema,
  notes: createTextSchema(LIMITS.longTextLength, 'textTooLong'),
  cancelMethod: createTextSchema(LIMITS.longTextLength, 'textTooLong'),
  cancelInfo: createTextSchema(LIMITS.longTextLength, 'textTooLong'),
  cancelDeadline: dateSchema.nullable(),
  noticePeriod: noticePeriodSchema.nullable(),
  paymentMethod: createTextSchema(LIMITS.paymentMethodLength, 'paymentMethodTooLong'),
  shareCount: createIntegerSchema(1, LIMITS.shareCount, 'shareCountOutOfRange'),
};

const unrefinedInputSchema = z.object({ ...subscriptionShape, isTrial: z.boolean() });

/** What the form and the importer produce. */
export type SubscriptionInput = z.infer<typeof unrefinedInputSchema>;

export const subscriptionInputSchema = unrefinedInputSchema
  .refine(hasPriceInRange, PRICE_RANGE_ISSUE)
  .refine(
    ({ isTrial, trialEnd }) => !isTrial || trialEnd !== null,
    createIssue('trialEndRequired', 'trialEnd'),
  )
  .refine(
    ({ isTrial, nextRenewal, trialEnd }) => isTrial || (nextRenewal ?? trialEnd) !== null,
    createIssue('renewalRequired', 'nextRenewal'),
  )
  .refine(
    ({ isTrial, nextRenewal, trialEnd }) =>
      !isTrial || nextRenewal === null || trialEnd === null || nextRenewal >= trialEnd,
    createIssue('renewalBeforeTrialEnd', 'nextRenewal'),
  )
  .refine(
    ({ cancelDeadline, noticePeriod }) => cancelDeadline === null || noticePeriod === null,
    createIssue('deadlineConflict', 'cancelDeadline'),
  );
