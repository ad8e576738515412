import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/app/controls';
import { startNewRecord } from '@test/app/record-actions';
import { renderApp } from '@test/app/render-app';
import { getRow } from '@test/app/row-actions';
import { buildSubscription } from '@test/builders/subscription-builder';
import { InMemoryRepository } from '@test/storage/in-memory-repository';

function getTotalLines() {
  return screen.queryAllByRole('summary').map(({ props }) => props['aria-label']);
}

test('acceptance 1: a fresh install is empty, hides the totals and asks for nothing', async () => {
  const repository = new InMemoryRepository();

  const { scheduler } = await renderApp({ repository, permission: 'undetermined' });

  expect(screen.getByRole('heading', { name: 'No subscriptions yet' })).toBeOnTheScreen();
  expect(screen.queryByText('Monthly total')).toBeNull();
  expect(scheduler.promptCount).toBe(0);
});

test('acceptance 2: a monthly record shows its countdown and both totals', async () => {
  await renderApp();

  await startNewRecord({ name: 'Streamly', price: '10.00' });
  await pressButton(/^Next renewal/);
  await pressButton('Previous month');
  await pressButton(/^Saturday, January 16/);
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: /^Due in the next 30 days/ })).toBeOnTheScreen();
  expect(getRow('Streamly')).toHaveAccessibleName(/Renews in 5 days/);
  expect(getTotalLines()).toEqual(['Monthly total EUR 10.00, yearly estimate EUR 120.00']);
});

test('acceptance 3: Spending shows the monthly share of a yearly record', async () => {
  const yearly = buildSubscription({
    priceMinor: 12000,
    currency: 'USD',
    cycle: { kind: 'yearly' },
  });
  await renderApp({ subscriptions: [yearly] });

  await openTab('Spending');

  expect(screen.getByRole('heading', { name: 'Spending' })).toBeOnTheScreen();
  expect(getTotalLines()).toEqual(['Monthly total USD 10.00, yearly estimate USD 120.00']);
});

test('acceptance 4: two currencies get two unconverted total lines', async () => {
  const dollarRecord = buildSubscription({ name: 'Cloudly', priceMinor: 400, currency: 'USD' });

  await renderApp({ subscriptions: [buildSubscription(), dollarRecord] });

  expect(getTotalLines()).toEqual([
    'Monthly total EUR 10.00, yearly estimate EUR 120.00',
    'Monthly total USD 4.00, yearly estimate USD 48.00',
  ]);
});
