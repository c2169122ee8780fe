import { kindOf, readLabel } from './labels';
import { groupTotals } from './lines';
import { billedDays } from './readings';
import type { BillRecord } from './records';
import type { Comparison } from './schemas';

const MAX_NAMED_CHARGES = 4;

/** Past this, whole pesos no longer add up exactly in a double. */
const MAX_EXACT_PART = 1e15;

interface EnergyUse {
  kwh: number;
  energyClp: number;
  days?: number;
}

/** Splits the change in the energy group. `use` takes the rounding, so nothing is lost. */
function splitEnergy(
  now: EnergyUse,
  before: EnergyUse,
): Record<'days' | 'use' | 'price', number> {
  const change = now.energyClp - before.energyClp;
  const undivided = { days: 0, use: change, price: 0 };
  if (now.kwh === 0 || before.kwh === 0) return undivided;
  const days =
    now.days && before.days
      ? Math.round(((now.days - before.days) * before.energyClp) / before.days)
      : 0;
  const price = Math.round(
    now.energyClp - (before.energyClp * now.kwh) / before.kwh,
  );
  if (Math.abs(days) + Math.abs(price) > MAX_EXACT_PART) return undivided;
  // Adding 0 turns a rounded -0 into 0.
  return { days: days + 0, use: change - days - price, price: price + 0 };
}

function changesByName(
  bill: BillRecord,
  earlier: BillRecord,
): Comparison['otherCharges'] {
  const changes = new Map<string, { label: string; amountClp: number }>();
  const count = ({ lines }: BillRecord, sign: number): void => {
    for (const line of lines) {
      if (kindOf(line) !== 'other') continue;
      const { key, name } = readLabel(line.label);
      const change = changes.get(key) ?? { label: name, amountClp: 0 };
      change.amountClp += sign * line.amountClp;
      changes.set(key, change);
    }
  };
  count(bill, 1);
  count(earlier, -1);
  return [...changes.values()]
    .filter(change => change.amountClp !== 0)
    .sort((a, b) => Math.abs(b.amountClp) - Math.abs(a.amountClp))
    .slice(0, MAX_NAMED_CHARGES);
}

export function compareBills(
  bill: BillRecord,
  earlier: BillRecord,
  basis?: Comparison['earlier']['basis'],
): Comparison {
  const now = groupTotals(bill.lines);
  const before = groupTotals(earlier.lines);
  const earlierUse = {
    kwh: earlier.kwh,
    energyClp: before.energy,
    days: billedDays(earlier),
  };
  const energy = splitEnergy(
    { kwh: bill.kwh, energyClp: now.energy, days: billedDays(bill) },
    earlierUse,
  );
  return {
    billId: earlier.id,
    differenceClp: bill.amountClp - earlier.amountClp,
    parts: [
      { cause: 'days', amountClp: energy.days },
      { cause: 'use', amountClp: energy.use },
      { cause: 'price', amountClp: energy.price },
      { cause: 'fixed', amountClp: now.fixed - before.fixed },
      { cause: 'tax', amountClp: now.tax - before.tax },
      { cause: 'other', amountClp: now.other - before.other },
    ],
    otherCharges: changesByName(bill, earlier),
    earlier: { period: earlier.period, ...earlierUse, basis },
  };
}
