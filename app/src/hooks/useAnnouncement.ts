import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say the words when they change, and with `atOnce` when they first appear.
 * iOS has no live regions, and Android would repeat one, so pair this with `role="status"` or
 * `role="alert"` for the browser, never with `aria-live`.
 */
export function useAnnouncement(
  words: string | undefined,
  { atOnce = false } = {},
): void {
  const said = useRef(atOnce ? undefined : words);
  useEffect(() => {
    if (words && words !== said.current)
      AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words]);
}
