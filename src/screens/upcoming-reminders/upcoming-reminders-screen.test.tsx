import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { buildSubscription } from '@test/builders/subscription-builder';

function openUpcomingReminders() {
  return openSettings(/^Notifications,/, /^Upcoming reminders,/);
}

describe('UpcomingRemindersScreen', () => {
  it('groups the reminders by day', async () => {
    const subscriptions = ['Alpha', 'Beta'].map((name) =>
      buildSubscription({ name, trialEnd: '2027-01-15' }),
    );
    await renderApp({ subscriptions });

    await openUpcomingReminders();

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Upcoming reminders', 'Tomorrow', 'Thursday, January 14']);
  });

  it('opens the record of a reminder', async () => {
    await renderApp({ subscriptions: [buildSubscription()] });
    await openUpcomingReminders();

    await pressButton('Streamly, Renews Jan 16, reminder on Wednesday, January 13 at 09:00');

    expect(screen.getByRole('heading', { name: 'Streamly' })).toBeOnTheScreen();
  });

  it('mounts only the visible rows of a full schedule', async () => {
    await renderApp({ subscriptions: Array.from({ length: 10 }, () => buildSubscription()) });

    await openUpcomingReminders();

    expect(screen.getAllByRole('button', { name: /reminder on/ }).length).toBeLessThan(30);
  });

  it('warns while the permission is denied', async () => {
    await renderApp({ subscriptions: [buildSubscription()], permission: 'denied' });

    await openUpcomingReminders();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('shows the empty state without reminders', async () => {
    await renderApp();

    await openUpcomingReminders();

    expect(screen.getByRole('heading', { name: 'No reminders scheduled' })).toBeOnTheScreen();
  });
});
