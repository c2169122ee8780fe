// Pinned to 1.5.1, which ships no types: 1.6.0 crashes Node 20 when it loads.
declare module 'fs-native-extensions' {
  /** Takes the system's exclusive lock on an open file, if nobody holds it. */
  export function tryLock(descriptor: number): boolean;
}
