import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork } from './render-app';

export async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushAsyncWork();
}

/** Opens the Settings tab and presses the buttons named `buttonNames`, in order. */
export async function openSettings(...buttonNames: (string | RegExp)[]) {
  await pressByRole('tab', 'Settings');
  for (const name of buttonNames) await pressByRole('button', name);
}
