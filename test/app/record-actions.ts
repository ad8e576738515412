import { enterText, pressButton } from './controls';

interface FormEntry {
  name: string;
  price: string;
}

export async function startNewRecord({ name, price }: FormEntry) {
  await pressButton('Add subscription');
  await enterText('Name', name);
  await enterText('Price', price);
}

export async function addRecord(entry: FormEntry) {
  await startNewRecord(entry);
  await pressButton('Save');
}

export async function openRecord(name: string) {
  await pressButton(new RegExp(`^${name},`));
}

export async function editPrice(price: string) {
  await pressButton('Edit');
  await enterText('Price', price);
  await pressButton('Save');
}
