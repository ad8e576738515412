import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Lets pending writes and the reminder reconciliation finish. */
export async function flushAsyncWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Waits for the control to be enabled. Of several matches, the last is the topmost. */
export async function pressControl(role: string, name: string | RegExp) {
  const getControl = () => screen.getAllByRole(role, { name }).at(-1)!;
  await waitFor(() => expect(getControl()).toBeEnabled());
  await fireEvent.press(getControl());
  await flushAsyncWork();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
