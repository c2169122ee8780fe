import { kindOf } from './labels';
import type { BillLine, LineKind } from './records';

export function groupTotals(
  lines: readonly BillLine[],
): Record<LineKind, number> {
  const totals = { energy: 0, fixed: 0, tax: 0, other: 0 };
  for (const line of lines) totals[kindOf(line)] += line.amountClp;
  return totals;
}

/** How many decimals a unit price was given with. */
export function decimalsOf(price: number): number {
  const [digits = '', exponent = '0'] = price.toExponential().split('e');
  return Math.max(0, (digits.split('.')[1]?.length ?? 0) - Number(exponent));
}
