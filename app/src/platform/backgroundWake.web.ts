/** Nothing wakes a hidden tab, so its stream stays open. */
export const WAKES_IN_BACKGROUND: boolean = false;

export function startWakes(_work: () => Promise<unknown>): () => void {
  return () => {};
}
