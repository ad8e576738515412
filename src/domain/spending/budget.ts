import { z } from 'zod/v3';

import type { CurrencyCode } from '../currency';
import { parsePrice, type PriceErrorCode } from '../price-parser';
import type { Settings } from '../settings';

export type BudgetErrorCode = Exclude<PriceErrorCode, 'negative'> | 'notPositive';

export interface BudgetFormValues {
  amountText: string;
}

export interface BudgetFormOutput {
  budgetMinor: number;
}

interface BudgetProgress {
  /** Above 1 when the budget is exceeded. */
  usedRatio: number;
  isExceeded: boolean;
  /** What is left of the budget, or the amount by which it is exceeded. */
  differenceMinor: number;
}

/** Raises one issue on `amountText`, whose `message` is a `BudgetErrorCode`. */
export function createBudgetSchema(
  currency: CurrencyCode,
  groupingSeparator: string,
): z.ZodType<BudgetFormOutput, z.ZodTypeDef, BudgetFormValues> {
  return z.object({ amountText: z.string() }).transform(({ amountText }, context) => {
    const result = parsePrice(amountText, currency, groupingSeparator);
    if (result.success && result.priceMinor > 0) return { budgetMinor: result.priceMinor };
    const message: BudgetErrorCode =
      result.success || result.errorCode === 'negative' ? 'notPositive' : result.errorCode;
    context.addIssue({ code: 'custom', message, path: ['amountText'] });
    return z.NEVER;
  });
}

/** A null `budgetMinor` removes the budget of `currency`. */
export function setMonthlyBudget(
  settings: Settings,
  currency: CurrencyCode,
  budgetMinor: number | null,
): Settings {
  const monthlyBudgets = { ...settings.monthlyBudgets };
  if (budgetMinor === null) delete monthlyBudgets[currency];
  else monthlyBudgets[currency] = budgetMinor;
  return { ...settings, monthlyBudgets };
}

export function calculateBudgetProgress(monthlyMinor: number, budgetMinor: number): BudgetProgress {
  return {
    usedRatio: monthlyMinor / budgetMinor,
    isExceeded: monthlyMinor > budgetMinor,
    differenceMinor: Math.abs(budgetMinor - monthlyMinor),
  };
}
