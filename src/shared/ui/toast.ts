import Toast from 'react-native-toast-message';

import type { LabeledAction } from './labeled-action';
import { announceMessage } from './use-announcement';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: LabeledAction;
}

export const TOAST_TYPE = 'app';

const VISIBILITY_MS = 3500;
const EXTENDED_VISIBILITY_MS = 8000;

/** Replaces the visible toast. One with an action or an error stays longer. */
export function showToast(content: ToastContent): void {
  const isExtended = content.action !== undefined || content.tone === 'error';
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: isExtended ? EXTENDED_VISIBILITY_MS : VISIBILITY_MS,
  });
  announceMessage(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
