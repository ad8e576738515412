import { act, render, screen } from '@testing-library/react-native';

import { pressButton } from '@test/app/controls';

import { showToast } from './toast';
import { UiProviders } from './ui-providers';

const undoRenewal = jest.fn();

beforeEach(async () => {
  undoRenewal.mockClear();
  await render(<UiProviders appearance="dark">{null}</UiProviders>);
  await act(() => {
    showToast({ message: 'Netflix renewed', action: { label: 'Undo', onPress: undoRenewal } });
  });
});

it('shows its message as an alert', () => {
  expect(screen.getByRole('alert')).toHaveTextContent('Netflix renewed');
});

it('runs its action when the button is pressed', async () => {
  await pressButton('Undo');

  expect(undoRenewal).toHaveBeenCalledTimes(1);
});

it('disappears after its action', async () => {
  await pressButton('Undo');

  expect(screen.queryByRole('alert')).toBeNull();
});
