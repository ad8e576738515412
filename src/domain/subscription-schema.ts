import * as z from 'zod/mini';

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

/** A failed rule does not abort parsing, so every error is reported at once. */
function createRule<Value>(
  isValid: (value: Value) => boolean,
  errorCode: ValidationErrorCode,
  fieldName?: string,
): z.core.$ZodCheck<Value> {
  return z.refine(isValid, { error: errorCode, path: fieldName ? [fieldName] : [] });
}

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function createIntegerSchema(
  min: number,
  max: number,
  errorCode: ValidationErrorCode,
): z.ZodMiniNumber<number> {
  return z.number().check(createRule((value) => isIntegerInRange(value, min, max), errorCode));
}

function createTextSchema(
  maxLength: number,
  errorCode: ValidationErrorCode,
): z.ZodMiniString<string> {
  return z.string().check(createRule((text) => isWithinLength(text.trim(), maxLength), errorCode));
}

export const dateSchema = z.string().check(createRule(isIsoDate, 'dateInvalid'));
export const currencySchema = z.string().check(createRule(isCurrencyCode, 'currencyUnknown'));
export const timeSchema = z
  .string()
  .check(createRule((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), 'timeInvalid'));

export const reminderOffsetsSchema = z
  .array(createIntegerSchema(0, LIMITS.reminderOffset, 'offsetOutOfRange'))
  .check(
    createRule((offsets) => new Set(offsets).size === offsets.length, 'offsetDuplicate'),
    createRule((offsets) => offsets.length <= LIMITS.reminderOffsetCount, 'tooManyOffsets'),
  );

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

const noticePeriodSchema = z.object({ unit: z.enum(['days', 'months']), count: z.number() }).check(
  createRule(({ unit, count }) => {
    const maxCount = unit === 'days' ? LIMITS.noticeDayCount : LIMITS.noticeMonthCount;
    return isIntegerInRange(count, 1, maxCount);
  }, 'noticeOutOfRange'),
);

export const priceTermsShape = {
  priceMinor: z.number(),
  currency: currencySchema,
  cycle: cycleSchema,
};

export const priceRangeRule = createRule<{ priceMinor: number; currency: string }>(
  ({ priceMinor, currency }) =>
    !isCurrencyCode(currency) || isIntegerInRange(priceMinor, 0, getMaxPriceMinor(currency)),
  'priceOutOfRange',
  'priceMinor',
);

/** The fields that the user enters, as a new record and a stored one both hold them. */
export const subscriptionShape = {
  name: createTextSchema(LIMITS.nameLength, 'nameTooLong').check(
    createRule((name) => name.trim() !== '', 'nameRequired'),
  ),
  categoryId: z.nullable(z.string()),
  serviceId: z.nullable(z.string()),
  ...priceTermsShape,
  nextRenewal: z.nullable(dateSchema),
  trialEnd: z.nullable(dateSchema),
  reminderOffsets: reminderOffsetsSchema,
  reminderTime: timeSchema,
  notes: createTextSchema(LIMITS.longTextLength, 'textTooLong'),
  cancelMethod: createTextSchema(LIMITS.longTextLength, 'textTooLong'),
  cancelInfo: createTextSchema(LIMITS.longTextLength, 'textTooLong'),
  cancelDeadline: z.nullable(dateSchema),
  noticePeriod: z.nullable(noticePeriodSchema),
  paymentMethod: createTextSchema(LIMITS.paymentMethodLength, 'paymentMethodTooLong'),
  shareCount: createIntegerSchema(1, LIMITS.shareCount, 'shareCountOutOfRange'),
};

const unrefinedInputSchema = z.object({ ...subscriptionShape, isTrial: z.boolean() });

/** What the form and the importer produce. */
export type SubscriptionInput = z.infer<typeof unrefinedInputSchema>;

export const subscriptionInputSchema = unrefinedInputSchema.check(
  priceRangeRule,
  createRule(
    ({ isTrial, trialEnd }) => !isTrial || trialEnd !== null,
    'trialEndRequired',
    'trialEnd',
  ),
  createRule(
    ({ isTrial, nextRenewal, trialEnd }) => isTrial || (nextRenewal ?? trialEnd) !== null,
    'renewalRequired',
    'nextRenewal',
  ),
  createRule(
    ({ isTrial, nextRenewal, trialEnd }) =>
      !isTrial || nextRenewal === null || trialEnd === null || nextRenewal >= trialEnd,
    'renewalBeforeTrialEnd',
    'nextRenewal',
  ),
  createRule(
    ({ cancelDeadline, noticePeriod }) => cancelDeadline === null || noticePeriod === null,
    'deadlineConflict',
    'cancelDeadline',
  ),
);
