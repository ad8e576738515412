import { pressButton, pressControl } from './controls';

/** Opens the Settings tab and presses the buttons named `buttonNames`, in order. */
export async function openSettings(...buttonNames: (string | RegExp)[]) {
  await pressControl('tab', 'Settings');
  for (const name of buttonNames) await pressButton(name);
}
