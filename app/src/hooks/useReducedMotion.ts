import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The phone's "reduce motion" setting. reanimated has its own hook, but is too heavy for the start. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => listener.remove();
  }, []);
  return reduced;
}
