/** When the customer made a report or message, which may have waited in a queue. Never ahead of now. */
export function madeAt(
  claimed: string | null | undefined,
  now: number,
): number {
  return claimed ? Math.min(Date.parse(claimed), now) : now;
}
