import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** React Navigation's tab view updates its state this long after it mounts or changes tabs. */
const TAB_TRANSITION_MS = 32;

/** Lets pending writes and the reminder reconciliation finish. */
export async function flushAsyncWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function waitForTabTransition() {
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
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

export async function openTab(name: string) {
  await pressControl('tab', name);
  await waitForTabTransition();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The enclosing `act` defers rendering, so that the second tap reaches the same handler. */
export async function doubleTapButton(name: string | RegExp) {
  const button = (await screen.findAllByRole('button', { name })).at(-1)!;
  // `fireEvent` also awaits the handler's promise, which a paused write keeps pending.
  const tapButton = () =>
    Promise.race([fireEvent.press(button), new Promise((resolve) => setTimeout(resolve))]);
  await act(async () => {
    await tapButton();
    await tapButton();
  });
  await flushAsyncWork();
}
