import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a step that has no screen of its own to leave. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
