import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the words when they change. A browser needs `role="status"` instead. */
export function useAnnouncement(words: string): void {
  const said = useRef(words);
  useEffect(() => {
    if (words !== said.current)
      AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words]);
}
