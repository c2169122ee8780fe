import { formatNumber, formatPesos } from '../core/numbers';
import { kindOf, readLabel } from './labels';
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

const KINDS: readonly LineKind[] = ['energy', 'fixed', 'tax', 'other'];

export interface LineGroup {
  kind: LineKind;
  totalClp: number;
  lines: BillLine[];
}

/** The groups that have lines, in the order in which they are shown. */
export function groupLines(lines: readonly BillLine[]): LineGroup[] {
  const totals = groupTotals(lines);
  return KINDS.map(kind => ({
    kind,
    totalClp: totals[kind],
    lines: lines.filter(line => kindOf(line) === kind),
  })).filter(group => group.lines.length > 0);
}

/** Whether IVA is inside the lines. Given as a line of its own, it is added like any other. */
export function includesVat(lines: readonly BillLine[]): boolean {
  return lines.length > 0 && !lines.some(line => kindOf(line) === 'tax');
}

const MAX_SHOWN_DECIMALS = 6;

/** `505 kWh × $221,43`, or as much of it as the line gives. */
export function formatLineRate(line: BillLine): string | undefined {
  const { quantity, unitPriceClp } = line;
  if (quantity === undefined) return undefined;
  const count = formatNumber(quantity, MAX_SHOWN_DECIMALS);
  const measured =
    readLabel(line.label).kind === 'energy' ? `${count} kWh` : count;
  if (unitPriceClp === undefined) return measured;
  return `${measured} × ${formatPesos(unitPriceClp, MAX_SHOWN_DECIMALS)}`;
}
