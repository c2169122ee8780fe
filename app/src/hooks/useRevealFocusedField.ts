import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the field's error or count beneath it. */
const CLEARANCE = 40;

/**
 * Props for a ScrollView that the keyboard shrinks. Android and browsers then scroll to
 * the field being typed in; iOS leaves it under the keyboard.
 */
export function useRevealFocusedField(): ScrollViewProps & {
  ref?: RefObject<ScrollView | null>;
} {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    ref,
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current!,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + CLEARANCE - layout.height);
          if (y > offset.current) ref.current?.scrollTo({ y });
        },
      );
    },
  };
}
