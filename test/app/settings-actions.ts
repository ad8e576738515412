import { openTab, pressButton } from './controls';

/** Opens the Settings tab and presses the buttons named `buttonNames`, in order. */
export async function openSettings(...buttonNames: (string | RegExp)[]) {
  await openTab('Settings');
  for (const name of buttonNames) await pressButton(name);
}
