const USUAL_SIZE = 16;
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

/** The browser's font size setting stands for the phone's text size. */
export function scalable(points: number, maxScale?: number): number {
  const size = `${points / USUAL_SIZE}rem`;
  // react-native-web takes CSS lengths, which React Native's types do not know.
  return (maxScale
    ? `min(${size}, ${points * maxScale}px)`
    : size) as unknown as number;
}

export function useTextScale(): number {
  return scale;
}
