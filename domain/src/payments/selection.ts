import type { Payable } from './schemas';

/**
 * The oldest overdue bill, if a newer one is chosen: then it must be paid too.
 * `payables` are a service's, oldest first.
 */
export function heldPayable(
  payables: readonly Payable[],
  chosenIds: readonly string[],
): Payable | undefined {
  const oldest = payables.findIndex(payable => payable.overdue);
  const newer = payables.slice(oldest + 1);
  return newer.some(({ id }) => chosenIds.includes(id))
    ? payables[oldest]
    : undefined;
}

/** The payables that these ids choose, oldest first, with the held one among them. */
export function choosePayables(
  payables: readonly Payable[],
  chosenIds: readonly string[],
): Payable[] {
  const held = heldPayable(payables, chosenIds);
  return payables.filter(
    payable => payable === held || chosenIds.includes(payable.id),
  );
}
