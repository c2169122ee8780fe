/** A page cannot open the browser's site settings. */
export async function openSystemSettings(): Promise<boolean> {
  return false;
}
