import { fireEvent, screen } from '@testing-library/react-native';
import type { AccessibilityActionInfo } from 'react-native';

/** `name` is used as a regular expression. */
export function getRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** The names of the focused screen's rows, in mounting order. */
export function getRowNames(): string[] {
  return screen
    .queryAllByRole('button')
    .filter(({ props }) => props.accessibilityActions)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

export function getRowActions(name: string): AccessibilityActionInfo[] {
  return getRow(name).props.accessibilityActions;
}

/** Runs a swipe action as a screen reader does. */
export async function runRowAction(name: string, actionLabel: string) {
  const action = getRowActions(name).find(({ label }) => label === actionLabel);
  if (!action) throw new Error(`The row of "${name}" has no action "${actionLabel}".`);
  await fireEvent(getRow(name), 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
}
