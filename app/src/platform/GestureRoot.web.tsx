// The stack has no swipe gestures in a browser.
export { View as GestureRoot } from 'react-native';
