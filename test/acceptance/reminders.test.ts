import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app/controls';
import { addRecord, startNewRecord } from '@test/app/record-actions';
import { renderApp } from '@test/app/render-app';
import { getRow } from '@test/app/row-actions';

test('acceptance 6: a trial counts down and has one reminder for tomorrow', async () => {
  const { scheduler } = await renderApp();

  await startNewRecord({ name: 'Streamly', price: '10.00' });
  await pressControl('switch', 'Free trial');
  await pressButton(/^Trial ends/);
  await pressButton(/^Wednesday, January 13/);
  await pressControl('checkbox', '3 days before');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: /^Trials ending/ })).toBeOnTheScreen();
  expect(getRow('Streamly')).toHaveAccessibleName(/Trial ends in 2 days/);
  expect(scheduler.pending).toMatchObject([{ fireAt: new Date('2027-01-12T09:00:00+01:00') }]);
});

test('acceptance 10: with notifications denied the record is saved and a banner shows', async () => {
  const { repository, scheduler, openSystemSettings } = await renderApp({
    permission: 'undetermined',
  });
  scheduler.promptAnswer = 'denied';

  await addRecord({ name: 'Streamly', price: '10.00' });
  await pressButton('Open settings');

  expect(repository.data?.subscriptions).toMatchObject([{ name: 'Streamly' }]);
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
