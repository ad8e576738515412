import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '@test/app/controls';
import { editPrice, openRecord } from '@test/app/record-actions';
import { renderApp } from '@test/app/render-app';
import { getRow, getRowNames } from '@test/app/row-actions';
import { buildSubscription } from '@test/builders/subscription-builder';

test('acceptance 5: an edited price is listed and charted beside the earlier one', async () => {
  await renderApp({ subscriptions: [buildSubscription({ priceMinor: 999 })] });
  await openRecord('Streamly');

  await editPrice('12.99');

  for (const price of ['9.99', '12.99']) {
    const name = `Remove price EUR ${price} from Jan 11, 2027`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.getByRole('img', { name: /^Price history/ })).toHaveAccessibleName(
    'Price history: EUR 9.99 from Jan 11, 2027; EUR 12.99 from Jan 11, 2027',
  );
  expect(screen.getAllByTestId('price-point', { includeHiddenElements: true })).toHaveLength(2);
});

test('acceptance 7: "Mark renewed" takes a record out of Overdue', async () => {
  await renderApp({ subscriptions: [buildSubscription({ nextRenewal: '2027-01-10' })] });
  expect(screen.getByRole('heading', { name: /^Overdue/ })).toBeOnTheScreen();
  expect(getRow('Streamly')).toHaveAccessibleName(/Overdue by 1 day/);

  await openRecord('Streamly');
  await pressButton('Mark renewed');
  await pressButton('Back');

  expect(screen.queryByRole('heading', { name: /^Overdue/ })).toBeNull();
  expect(getRow('Streamly')).toHaveAccessibleName(/Feb 10/);
});

test('acceptance 8: a renewal on 31 January returns to 31 March', async () => {
  await renderApp({ subscriptions: [buildSubscription({ nextRenewal: '2027-01-31' })] });
  await openRecord('Streamly');

  await pressButton('Mark renewed');
  expect(screen.getByText('Sunday, February 28')).toBeOnTheScreen();

  await pressButton('Mark renewed');
  expect(screen.getByText('Wednesday, March 31')).toBeOnTheScreen();
});

test('acceptance 9: a canceled record leaves the totals and loses its reminders', async () => {
  const { scheduler } = await renderApp({ subscriptions: [buildSubscription()] });
  expect(scheduler.pending).not.toEqual([]);

  await openRecord('Streamly');
  await pressButton('Cancel');
  await pressButton('Mark canceled');
  await pressButton('Back');

  expect(scheduler.pending).toEqual([]);
  expect(screen.queryByRole('summary')).toBeNull();
  await openTab('Subscriptions');
  await pressControl('radio', 'Canceled 1');
  expect(getRowNames()).toEqual(['Streamly']);
});

test('acceptance 11: an empty name and a missing trial end both show errors', async () => {
  const { repository } = await renderApp();

  await pressButton('Add subscription');
  await pressControl('switch', 'Free trial');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Pick the day the trial ends.' })).toBeOnTheScreen();
  expect(repository.data?.subscriptions).toEqual([]);
});
