import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushAsyncWork } from '@test/app/render-app';

interface FormEntry {
  name: string;
  price: string;
}

/** Waits for the control to be enabled. Of several matches, the last is the topmost. */
export async function pressControl(role: string, name: string | RegExp) {
  const getControl = () => screen.getAllByRole(role, { name }).at(-1)!;
  await waitFor(() => expect(getControl()).toBeEnabled());
  await fireEvent.press(getControl());
  await flushAsyncWork();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function startNewRecord({ name, price }: FormEntry) {
  await pressControl('button', 'Add subscription');
  await enterText('Name', name);
  await enterText('Price', price);
}

export async function addRecord(entry: FormEntry) {
  await startNewRecord(entry);
  await pressControl('button', 'Save');
}

export async function openRecord(name: string) {
  await pressControl('button', new RegExp(`^${name},`));
}

export async function editPrice(price: string) {
  await pressControl('button', 'Edit');
  await enterText('Price', price);
  await pressControl('button', 'Save');
}
