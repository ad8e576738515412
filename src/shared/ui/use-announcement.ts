import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, because VoiceOver would otherwise speak only the last of simultaneous messages. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
