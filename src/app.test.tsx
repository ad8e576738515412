import { act, render, screen } from '@testing-library/react-native';

import { flushAsyncWork } from '@test/app/controls';
import { createTestServices, mountApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

import { App } from './app';

describe('App', () => {
  it('shows no screen until the data has loaded', async () => {
    const services = createTestServices({ subscriptions: [buildSubscription()] });
    jest.spyOn(services.repository, 'load').mockReturnValue(new Promise(() => undefined));

    await render(<App services={services} />);
    await flushAsyncWork();

    expect(screen.queryByRole('heading')).toBeNull();
  });

  it('shows the Dashboard without waiting for reminders', async () => {
    const services = createTestServices({ subscriptions: [buildSubscription()] });
    jest.spyOn(services.scheduler, 'listPending').mockReturnValue(new Promise(() => undefined));
    jest.spyOn(services.scheduler, 'getPermission').mockReturnValue(new Promise(() => undefined));

    await mountApp(services);

    expect(await screen.findByRole('button', { name: /^Streamly/ })).toBeOnTheScreen();
  });

  it('moves the countdown on when the date changes', async () => {
    const services = createTestServices({ subscriptions: [buildSubscription()] });
    await mountApp(services);

    services.clock.setNow(new Date('2027-01-14T23:00:00Z'));
    await act(async () => services.clock.simulateForeground());

    expect(await screen.findByRole('button', { name: /Renews tomorrow/ })).toBeOnTheScreen();
  });

  it('deletes cached exports at start', async () => {
    const services = createTestServices();
    const clearCachedExports = jest.spyOn(services.files, 'clearCachedExports');

    await mountApp(services);

    expect(clearCachedExports).toHaveBeenCalledTimes(1);
  });
});
