import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/app/controls';
import { runRowAction } from '@test/app/row-actions';

import { getStoredRecord, renderStressApp, tapNotification } from './stress-actions';
import { activeRecord, overdueRecord, trialRecord } from './stress-data';
import { WRITE_FLOWS } from './write-flows';

async function startSlowWrite(flowName: keyof typeof WRITE_FLOWS) {
  const services = await renderStressApp();
  await WRITE_FLOWS[flowName].prepare(services);
  services.repository.pauseWrites();
  await pressButton(WRITE_FLOWS[flowName].buttonName);
  return services;
}

describe('leaving the screen during a save', () => {
  it('stays on the previous screen once the save ends', async () => {
    const { repository } = await startSlowWrite('an edit');
    await pressButton('Close');
    await pressButton('Discard');

    await repository.resumeWrites();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('still reports a failure', async () => {
    const { repository } = await startSlowWrite('a renewal');
    await pressButton('Back');

    repository.writeErrorCode = 'full';
    await repository.resumeWrites();

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, free some space');
  });

  it('still offers Undo', async () => {
    const services = await startSlowWrite('a renewal');
    await pressButton('Back');
    await services.repository.resumeWrites();

    await pressButton('Undo');

    expect(getStoredRecord(services, activeRecord)).toEqual(activeRecord);
  });
});

describe('a notification tap during a save', () => {
  it('keeps the opened record on the screen when a deletion ends', async () => {
    const services = await startSlowWrite('a record deletion');
    await tapNotification(services, trialRecord);

    await services.repository.resumeWrites();

    expect(screen.getByRole('heading', { name: 'Notely' })).toBeOnTheScreen();
  });

  it('does not lead back to the saved form', async () => {
    const services = await startSlowWrite('a new record');
    await tapNotification(services, trialRecord);
    await services.repository.resumeWrites();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Foredue' })).toBeOnTheScreen();
  });

  it('does not renew the same billing again', async () => {
    const services = await startSlowWrite('a renewal');

    await tapNotification(services, activeRecord, 'markRenewed');
    await services.repository.resumeWrites();

    expect(getStoredRecord(services, activeRecord)?.nextRenewal).toBe('2027-02-16');
  });
});

describe('a second action during a save', () => {
  it('is stored too when it concerns another record', async () => {
    const services = await renderStressApp();
    services.repository.pauseWrites();

    await runRowAction('Streamly', 'Mark renewed');
    await runRowAction('Gym', 'Mark renewed');
    await services.repository.resumeWrites();

    expect(getStoredRecord(services, activeRecord)?.nextRenewal).toBe('2027-02-16');
    expect(getStoredRecord(services, overdueRecord)?.nextRenewal).toBe('2026-11-20');
  });

  it('does not overwrite the first when it concerns the same record', async () => {
    const services = await startSlowWrite('a renewal');

    await pressButton(/^Remove payment/);
    await services.repository.resumeWrites();

    expect(getStoredRecord(services, activeRecord)?.payments).toHaveLength(2);
  });

  it('does not bring back a record that is being deleted', async () => {
    const services = await startSlowWrite('a record deletion');

    await tapNotification(services, activeRecord, 'markRenewed');
    await services.repository.resumeWrites();

    expect(getStoredRecord(services, activeRecord)).toBeUndefined();
  });
});
