import { z } from 'zod/v3';

import { parseCount } from '../count-parser';
import type { IsoDate } from '../iso-date';
import { parsePrice, type PriceErrorCode } from '../price-parser';
import {
  subscriptionInputSchema,
  type SubscriptionInput,
  type ValidationErrorCode,
} from '../subscription-schema';
import { readCycle, type FormValues } from './form-values';

export type FormFieldName = keyof FormValues;
/** The `message` of an issue. Price codes occur on `priceText` only. */
export type FormErrorCode = ValidationErrorCode | PriceErrorCode | 'deadlineRequired';

export interface FormSubmission {
  input: SubscriptionInput;
  priceEffectiveFrom: IsoDate | null;
}

/** Replaces an unreadable count, so that `subscriptionInputSchema` reports its range. */
const INVALID_COUNT = 0;

const FIELD_NAMES_BY_INPUT_KEY: Record<string, FormFieldName> = {
  cycle: 'customCountText',
  noticePeriod: 'noticeCountText',
  shareCount: 'shareCountText',
};

export function readShareCount(shareCountText: string): number {
  return shareCountText.trim() === '' ? 1 : (parseCount(shareCountText) ?? INVALID_COUNT);
}

function createInput(values: FormValues, priceMinor: number): SubscriptionInput {
  const noticePeriod = {
    unit: values.noticeUnit,
    count: parseCount(values.noticeCountText) ?? INVALID_COUNT,
  };
  return {
    ...values,
    priceMinor,
    cycle: readCycle(values) ?? { kind: 'customDays', dayCount: INVALID_COUNT },
    trialEnd: values.isTrial ? values.trialEnd : null,
    cancelDeadline: values.deadlineKind === 'date' ? values.cancelDeadline : null,
    noticePeriod: values.deadlineKind === 'noticePeriod' ? noticePeriod : null,
    shareCount: readShareCount(values.shareCountText),
  };
}

/** Reports every error at once, each on the path of the form field that shows it. */
export function createFormSchema(
  groupingSeparator: string,
): z.ZodType<FormSubmission, z.ZodTypeDef, FormValues> {
  return z.custom<FormValues>().transform((values, context) => {
    function addIssue(fieldName: string, message: string): void {
      context.addIssue({ code: 'custom', path: [fieldName], message });
    }

    const price = parsePrice(values.priceText, values.currency, groupingSeparator);
    if (!price.success) addIssue('priceText', price.errorCode);
    if (values.deadlineKind === 'date' && values.cancelDeadline === null) {
      addIssue('cancelDeadline', 'deadlineRequired');
    }

    // Parsing also strips the keys that only the form has.
    const result = subscriptionInputSchema.safeParse(
      createInput(values, price.success ? price.priceMinor : 0),
    );
    for (const { path, message } of result.error?.issues ?? []) {
      const inputKey = String(path[0]);
      addIssue(FIELD_NAMES_BY_INPUT_KEY[inputKey] ?? inputKey, message);
    }
    return result.success
      ? { input: result.data, priceEffectiveFrom: values.priceEffectiveFrom }
      : z.NEVER;
  });
}
