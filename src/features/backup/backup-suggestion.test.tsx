import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { buildSubscription } from '@test/builders/subscription-builder';

const subscriptions = Array.from({ length: 5 }, () => buildSubscription());

it('leads from the Dashboard to the backup screen', async () => {
  await renderApp({ subscriptions });
  await pressButton('Back up now');
  expect(screen.getByRole('heading', { name: 'Back up and restore' })).toBeOnTheScreen();
});

it('disappears when dismissed', async () => {
  await renderApp({ subscriptions });
  await pressButton('Dismiss the backup suggestion');
  expect(screen.queryByText('Keep a copy of your list')).toBeNull();
});
