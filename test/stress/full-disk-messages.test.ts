import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/app/controls';

import { getStoredRecord, renderStressApp } from './stress-actions';
import { activeRecord } from './stress-data';
import { WRITE_FLOWS } from './write-flows';

async function failWrite(flowName: keyof typeof WRITE_FLOWS) {
  const services = await renderStressApp();
  await WRITE_FLOWS[flowName].prepare(services);
  services.repository.writeErrorCode = 'full';
  await pressButton(WRITE_FLOWS[flowName].buttonName);
  return services;
}

// The screens' own tests cover the other writes.
it.each([
  'a catch-up of all records',
  'a cancellation',
  'a reactivation',
  'an Undo',
  'a current price removal',
  'a category deletion',
  'new default offsets',
] as const)('says that %s could not be saved', async (flowName) => {
  await failWrite(flowName);

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save, free some space');
});

it('offers a failed Undo again', async () => {
  const services = await failWrite('an Undo');

  services.repository.writeErrorCode = null;
  await pressButton('Undo');

  expect(getStoredRecord(services, activeRecord)).toEqual(activeRecord);
});
