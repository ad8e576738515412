import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { buildSubscription } from '@test/builders/subscription-builder';

async function selectGerman() {
  await openSettings('Language, System');
  await pressControl('radio', 'Deutsch');
}

it("overrides the device's language from Settings", async () => {
  await renderApp();

  await selectGerman();

  expect(screen.getByRole('tab', { name: 'Übersicht' })).toBeOnTheScreen();
});

it('rewrites pending notifications in the selected language', async () => {
  const subscription = buildSubscription({
    name: 'Netflix',
    nextRenewal: '2027-01-22',
    reminderOffsets: [3],
  });
  const { scheduler } = await renderApp({ subscriptions: [subscription] });

  await selectGerman();

  expect(await scheduler.listPending()).toContainEqual(
    expect.objectContaining({
      title: expect.stringMatching(/^Netflix verlängert sich in 3 Tagen — /),
      body: 'Verlängerung am Freitag, 22. Januar',
    }),
  );
});
