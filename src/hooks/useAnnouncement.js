import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 500;

/**
 * Reads `text` to screen reader users once it has changed and then stayed the same briefly. It
 * replaces `aria-live`, which has no effect on iOS.
 */
export function useAnnouncement(text) {
  const lastTextRef = useRef(text);

  useEffect(() => {
    if (text === lastTextRef.current) return undefined;
    lastTextRef.current = text;
    if (!text) return undefined;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
}
