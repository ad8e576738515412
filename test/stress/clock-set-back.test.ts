import { screen } from '@testing-library/react-native';

import { pickBackupFile } from '@test/app/backup-actions';
import { openTab, pressButton } from '@test/app/controls';
import { editPrice } from '@test/app/record-actions';
import { getRow, runRowAction } from '@test/app/row-actions';
import { openSettings } from '@test/app/settings-actions';
import { setClock } from '@test/app/system-events';
import { buildBackupText } from '@test/builders/backup-builder';

import { getStoredRecord, renderStressApp, tapNotification } from './stress-actions';
import { overdueRecord, STRESS_DATA } from './stress-data';

/** Before any of the records was created. */
const EARLIER_INSTANT = '2026-10-01T07:00:00Z';

it('changes no stored data', async () => {
  const services = await renderStressApp();

  await setClock(services, EARLIER_INSTANT);

  expect(services.repository.data).toEqual(STRESS_DATA);
});

it('counts down from the earlier date', async () => {
  const services = await renderStressApp();

  await setClock(services, EARLIER_INSTANT);

  expect(getRow('Gym')).toHaveAccessibleName(/Renews in 19 days/);
});

it('keeps a record with a later cancellation date under Canceled', async () => {
  const services = await renderStressApp();
  await setClock(services, EARLIER_INSTANT);

  await openTab('Subscriptions');

  expect(screen.getByRole('radio', { name: 'Canceled 1' })).toBeOnTheScreen();
});

it('does not record a caught-up billing again for its old notification', async () => {
  const services = await renderStressApp();
  await pressButton('Catch up all');
  await pressButton('Catch up');
  await setClock(services, EARLIER_INSTANT);

  await tapNotification(services, overdueRecord, 'markRenewed');

  expect(getStoredRecord(services, overdueRecord)?.payments).toHaveLength(3);
});

it('keeps a price entered meanwhile once the clock is corrected', async () => {
  const services = await renderStressApp();
  const correctInstant = services.clock.getNow().toISOString();
  await setClock(services, EARLIER_INSTANT);
  await tapNotification(services, overdueRecord);
  await editPrice('15');
  await pressButton('Back');

  await setClock(services, correctInstant);

  expect(getRow('Gym')).toHaveAccessibleName(/EUR 15\.00/);
});

it('keeps a renewal made meanwhile when an earlier backup is merged', async () => {
  const services = await renderStressApp();
  await setClock(services, '2027-01-10T07:00:00Z');
  await runRowAction('Gym', 'Mark renewed');

  await openSettings(/^Back up and restore/, /^Restore from a backup/);
  await pickBackupFile(services.files, await buildBackupText(STRESS_DATA));
  await pressButton('Merge backup');

  expect(getStoredRecord(services, overdueRecord)?.nextRenewal).toBe('2026-11-20');
});
