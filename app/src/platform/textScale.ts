import { useWindowDimensions } from 'react-native';

/** A font size or line height that follows the user's text size. Phones scale it themselves. */
export function scalable(points: number, _maxScale?: number): number {
  return points;
}

/** 1 at the usual text size and 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
