import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';

describe('SettingsScreen', () => {
  it('shows the permission that the system reports', async () => {
    await renderApp({ permission: 'denied' });
    await openSettings();

    expect(screen.getByRole('button', { name: 'Notifications, Turned off' })).toBeOnTheScreen();
  });

  it('stores the default offsets', async () => {
    const { repository } = await renderApp();
    await openSettings(/^Remind me,/);

    await pressControl('checkbox', '7 days before');
    await pressButton('Save');

    expect(repository.data?.settings.defaultOffsets).toEqual([7, 3, 1]);
  });

  it('stores the default time', async () => {
    const { repository } = await renderApp();

    await openSettings(/^Time of day,/, 'Increase hour', 'Done');

    expect(repository.data?.settings.defaultTime).toBe('10:00');
  });

  it('makes the default currency the last used one too', async () => {
    const { repository } = await renderApp();
    await openSettings('Default currency, EUR');

    await fireEvent.changeText(await screen.findByRole('searchbox', { name: 'Search' }), 'yen');
    await pressControl('radio', /^JPY,/);

    expect(repository.data?.settings).toMatchObject({
      defaultCurrency: 'JPY',
      lastUsedCurrency: 'JPY',
    });
  });

  it('stores the appearance', async () => {
    const { repository } = await renderApp();
    await openSettings('Appearance, System');

    await pressControl('radio', 'Dark');

    expect(repository.data?.settings.appearance).toBe('dark');
  });

  it('stores a language that is picked by its native name', async () => {
    const { repository } = await renderApp();
    await openSettings('Language, System');

    await pressControl('radio', 'Русский');

    expect(repository.data?.settings.language).toBe('ru');
  });

  it('reports a setting that could not be stored', async () => {
    const { repository } = await renderApp();
    repository.writeErrorCode = 'full';

    await openSettings(/^Time of day,/, 'Increase hour', 'Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save, free some space');
  });
});
