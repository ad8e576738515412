import { screen } from '@testing-library/react-native';

import { StorageError } from '@/services/storage/storage-error';
import { enterText, openTab, pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

/** The monthly total is EUR 10.00. */
async function openBudget(monthlyBudgets: Record<string, number> = {}) {
  const services = await renderApp({
    subscriptions: [buildSubscription()],
    settings: { monthlyBudgets },
  });
  await openTab('Spending');
  await pressButton(/monthly budget/i);
  return services;
}

async function saveBudget(amountText: string): Promise<void> {
  await enterText('Budget in EUR', amountText);
  await pressButton('Save');
}

describe('Budget', () => {
  it.each([
    ['25', 'Monthly budget, EUR 10.00 of EUR 25.00, EUR 15.00 left'],
    ['7,50', 'Monthly budget, EUR 10.00 of EUR 7.50, EUR 2.50 over'],
  ])('shows the progress toward a budget of %s on Spending', async (amountText, name) => {
    await openBudget();
    await saveBudget(amountText);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('rejects a budget of 0', async () => {
    await openBudget();
    await saveBudget('0');

    expect(screen.getByRole('alert', { name: 'Enter a budget above 0.' })).toBeOnTheScreen();
  });

  it('keeps the entered amount when the disk is full', async () => {
    const { repository } = await openBudget();
    jest
      .spyOn(repository, 'applyChanges')
      .mockRejectedValue(new StorageError('full', 'database or disk is full'));
    await saveBudget('25');

    expect(screen.getByText('Could not save, free some space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget in EUR')).toHaveDisplayValue('25');
  });

  it('removes the budget', async () => {
    await openBudget({ EUR: 2500 });
    await pressButton('Remove budget');

    expect(screen.getByRole('button', { name: 'Set a monthly budget' })).toBeOnTheScreen();
  });

  it('asks before discarding a changed amount', async () => {
    await openBudget({ EUR: 2500 });
    await enterText('Budget in EUR', '30');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
