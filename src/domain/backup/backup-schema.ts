import { z } from 'zod/v3';

import { findCategoryNameError, isBuiltInCategoryId } from '@/domain/category';
import { isIsoDate } from '@/domain/iso-date';
import { LANGUAGES } from '@/domain/language';
import { APPEARANCES } from '@/domain/settings';
import { sortOffsets } from '@/domain/subscription-editing';
import {
  currencySchema,
  dateSchema,
  hasPriceInRange,
  PRICE_RANGE_ISSUE,
  priceTermsShape,
  reminderOffsetsSchema,
  subscriptionShape,
  timeSchema,
} from '@/domain/subscription-schema';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Instants are compared as strings, so only the form that `Date#toISOString` writes is valid. */
const instantSchema = z
  .string()
  .refine((text) => INSTANT_PATTERN.test(text) && isIsoDate(text.slice(0, 10)));
const idSchema = z.string().regex(/^[ -~]{1,100}$/);
const amountSchema = z.number().int().safe().nonnegative();
const dayOfMonthSchema = z.number().int().min(1).max(31);
const sortedOffsetsSchema = reminderOffsetsSchema.transform(sortOffsets);

const priceChangeSchema = z
  .object({
    id: idSchema,
    ...priceTermsShape,
    effectiveFrom: dateSchema,
    recordedAt: instantSchema,
  })
  .refine(hasPriceInRange, PRICE_RANGE_ISSUE);

const priceHistorySchema = z
  .array(priceChangeSchema)
  .min(1)
  .refine((entries) => new Set(entries.map(({ id }) => id)).size === entries.length);

const paymentSchema = z.object({
  billingDate: dateSchema,
  amountMinor: amountSchema,
  currency: currencySchema,
});

export const subscriptionRecordSchema = z
  .object({
    id: idSchema,
    ...subscriptionShape,
    reminderOffsets: sortedOffsetsSchema,
    status: z.enum(['active', 'trial', 'canceled']),
    anchorDay: dayOfMonthSchema,
    deadlineAnchorDay: dayOfMonthSchema.nullable(),
    canceledAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    priceHistory: priceHistorySchema,
    payments: z.array(paymentSchema),
  })
  .refine(hasPriceInRange, PRICE_RANGE_ISSUE)
  .refine(
    ({ status, trialEnd }) => status === 'canceled' || (status === 'trial') === (trialEnd !== null),
    { path: ['trialEnd'] },
  )
  .refine(
    ({ nextRenewal, trialEnd }) =>
      nextRenewal === null ? trialEnd !== null : trialEnd === null || nextRenewal >= trialEnd,
    { path: ['nextRenewal'] },
  )
  .refine(({ status, canceledAt }) => (status === 'canceled') === (canceledAt !== null), {
    path: ['canceledAt'],
  })
  .refine(({ cancelDeadline, noticePeriod }) => cancelDeadline === null || noticePeriod === null, {
    path: ['cancelDeadline'],
  });

export const categoryRecordSchema = z
  .object({
    id: idSchema,
    name: z.string().nullable(),
    color: z.string().regex(/^#[\dA-F]{6}$/i),
    builtIn: z.boolean(),
  })
  .refine(({ id, builtIn }) => builtIn === isBuiltInCategoryId(id), { path: ['builtIn'] })
  .refine(({ name, builtIn }) => (name === null ? builtIn : !findCategoryNameError(name, [])), {
    path: ['name'],
  });

const budgetsSchema = z
  .record(currencySchema, z.number().positive())
  .refine((budgets) =>
    Object.entries(budgets).every(([currency, priceMinor]) =>
      hasPriceInRange({ currency, priceMinor }),
    ),
  );

const settingsSchema = z.object({
  defaultOffsets: sortedOffsetsSchema,
  defaultTime: timeSchema,
  defaultCurrency: currencySchema,
  lastUsedCurrency: currencySchema,
  hideNotificationDetails: z.boolean(),
  appearance: z.enum(APPEARANCES),
  language: z.enum([...LANGUAGES, 'system']),
  monthlyBudgets: budgetsSchema,
});

/** The records are validated one by one afterwards, so that a long list can report progress. */
export const envelopeSchema = z.object({
  createdAt: instantSchema,
  settings: settingsSchema,
  categories: z.array(z.unknown()),
  subscriptions: z.array(z.unknown()),
});
