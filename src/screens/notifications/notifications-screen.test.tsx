import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app/controls';
import { createTestServices, mountApp, renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { buildSubscription } from '@test/builders/subscription-builder';

const NOTIFICATIONS = /^Notifications,/;

describe('NotificationsScreen', () => {
  it.each(['granted', 'denied', 'undetermined'] as const)(
    'opens the system settings while the permission is %s',
    async (permission) => {
      const { openSystemSettings } = await renderApp({ permission });

      await openSettings(NOTIFICATIONS, 'Open system settings');

      expect(openSystemSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('requests an undetermined permission', async () => {
    await renderApp({ permission: 'undetermined' });

    await openSettings(NOTIFICATIONS, 'Allow notifications');

    expect(screen.getByRole('heading', { name: 'Notifications are allowed' })).toBeOnTheScreen();
  });

  it('schedules the reminders on Retry after a failure', async () => {
    const services = createTestServices({
      subscriptions: [buildSubscription({ trialEnd: '2027-01-20' })],
    });
    services.scheduler.isFailing = true;
    await mountApp(services);
    await openSettings('Notifications, Needs attention');
    services.scheduler.isFailing = false;

    await pressButton('Retry');

    expect(
      screen.getByRole('button', { name: 'Upcoming reminders, 2 scheduled' }),
    ).toBeOnTheScreen();
  });

  it('schedules a test reminder', async () => {
    const { scheduler } = await renderApp();

    await openSettings(NOTIFICATIONS, 'Send a test reminder');

    expect(scheduler.pending).toMatchObject([{ title: 'Reminders are working' }]);
  });

  it('says why no test reminder was sent', async () => {
    await renderApp({ permission: 'denied' });

    await openSettings(NOTIFICATIONS, 'Send a test reminder');

    expect(screen.getByRole('alert')).toHaveTextContent(/notifications are turned off/);
  });

  it('removes names and amounts from the pending reminders', async () => {
    const { scheduler } = await renderApp({ subscriptions: [buildSubscription()] });
    await openSettings(NOTIFICATIONS);

    await pressControl('switch', /^Hide names and amounts/);

    expect(scheduler.pending[0]?.title).toBe('A subscription renews in 3 days');
  });
});
