const USUAL_SIZE = 16;
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

/** The browser's font size setting stands for the phone's text size. */
export function scalable(points: number): number {
  // react-native-web takes CSS lengths, which React Native's types do not know.
  return `${points / USUAL_SIZE}rem` as unknown as number;
}

export function useTextScale(): number {
  return scale;
}
