import { createDefaultSettings } from '../settings';
import { calculateBudgetProgress, createBudgetSchema, setMonthlyBudget } from './budget';

describe('createBudgetSchema', () => {
  const schema = createBudgetSchema('EUR', ',');

  it('parses an amount to minor units', () => {
    expect(schema.parse({ amountText: '1 299,5' })).toEqual({ budgetMinor: 129950 });
  });

  it.each([
    ['0.00', 'notPositive'],
    ['', 'required'],
    ['-5', 'notPositive'],
    ['1000000', 'tooLarge'],
  ])('rejects "%s" as %s', (amountText, message) => {
    expect(schema.safeParse({ amountText }).error?.issues).toMatchObject([
      { message, path: ['amountText'] },
    ]);
  });
});

describe('setMonthlyBudget', () => {
  const settings = { ...createDefaultSettings('EUR'), monthlyBudgets: { EUR: 100, USD: 200 } };

  it('replaces the budget of one currency', () => {
    expect(setMonthlyBudget(settings, 'EUR', 300).monthlyBudgets).toEqual({ EUR: 300, USD: 200 });
  });

  it('removes the budget of one currency', () => {
    expect(setMonthlyBudget(settings, 'EUR', null).monthlyBudgets).toStrictEqual({ USD: 200 });
  });
});

describe('calculateBudgetProgress', () => {
  it('is not exceeded by a total equal to the budget', () => {
    expect(calculateBudgetProgress(5000, 5000).isExceeded).toBe(false);
  });

  it('gives the excess of a total above the budget', () => {
    expect(calculateBudgetProgress(6000, 5000)).toEqual({
      usedRatio: 1.2,
      isExceeded: true,
      differenceMinor: 1000,
    });
  });
});
