import { screen } from '@testing-library/react-native';

import { doubleTapButton, pressButton } from '@test/app/controls';
import { openSettings } from '@test/app/settings-actions';

import { renderStressApp, tapNotification } from './stress-actions';
import { activeRecord } from './stress-data';
import { WRITE_FLOWS } from './write-flows';

it.each(Object.entries(WRITE_FLOWS))('writes %s once on a double tap', async (_name, flow) => {
  const services = await renderStressApp();
  await flow.prepare(services);
  services.repository.pauseWrites();

  await doubleTapButton(flow.buttonName);
  await services.repository.resumeWrites();

  expect(services.repository.writeCount).toBe(1);
});

it('reports success after a double tap on Undo', async () => {
  const services = await renderStressApp();
  await WRITE_FLOWS['an Undo'].prepare(services);

  await doubleTapButton('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent('Change undone');
});

it.each([
  ['Detail', /^Streamly,/, 'Back'],
  ['the form', 'Add subscription', 'Close'],
])('opens %s once on a double tap', async (_name, openingName, closingName) => {
  await renderStressApp();

  await doubleTapButton(openingName);
  await pressButton(closingName);

  expect(screen.getByRole('heading', { name: 'Foredue' })).toBeOnTheScreen();
});

it('goes back one screen on a double tap on Back', async () => {
  await renderStressApp();
  await openSettings(/^Notifications,/, /^Upcoming reminders/);

  await doubleTapButton('Back');

  expect(screen.getByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

it('goes back one screen on a double tap on Discard', async () => {
  const services = await renderStressApp();
  await WRITE_FLOWS['an edit'].prepare(services);
  await pressButton('Close');

  await doubleTapButton('Discard');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('opens Detail once for two taps on one notification', async () => {
  const services = await renderStressApp();

  await tapNotification(services, activeRecord);
  await tapNotification(services, activeRecord);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Foredue' })).toBeOnTheScreen();
});
