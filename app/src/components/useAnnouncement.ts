import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTLE_MS = 700;

/** Has a screen reader say the text once it stops changing, so that it doesn't talk over each keystroke. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), SETTLE_MS);
    return (): void => clearTimeout(timer);
  }, [text]);
}
