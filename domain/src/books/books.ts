import { sum } from '../core/numbers';
import {
  Allocation,
  type Debt,
  type Money,
  type Settlement,
} from './allocation';
import {
  type BillFact,
  earlierDebtId,
  type Facts,
  originalAmount,
  type PaymentFact,
} from './facts';
import { oldestFirst } from './order';
import { type Movement, timeline } from './timeline';

/** Where a bill stands, or the earlier debt, which has no bill. */
export interface Standing {
  id: string;
  bill?: BillFact;
  dueDate: string;
  remainingClp: number;
  settlements: Settlement[];
}

export interface Books {
  /** The earliest bill's previous balance. It is negative when it is a credit. */
  openingClp: number;
  /** Oldest first: the earlier debt, if there is one, and then every bill. */
  standings: Standing[];
  movements: Movement[];
  balanceClp: number;
  creditClp: number;
  dueDate: string | null;
  lastBilledClp: number | null;
}

type Owed = Debt & Pick<Standing, 'id' | 'bill' | 'dueDate'>;

function debtsOf(bills: BillFact[], serviceNumber: string): Map<string, Owed> {
  const debts = new Map<string, Owed>();
  function add(
    id: string,
    amountClp: number,
    dueDate: string,
    bill?: BillFact,
  ): void {
    debts.set(id, {
      id,
      bill,
      dueDate,
      age: debts.size,
      amountClp: Math.max(0, amountClp),
      statedClp: bill ? originalAmount(bill) : amountClp,
      issued: false,
      paidClp: 0,
      settlements: [],
    });
  }
  const [earliest] = bills;
  if (earliest && earliest.previousBalanceClp > 0) {
    const { previousBalanceClp, dueDate } = earliest;
    add(earlierDebtId(serviceNumber), previousBalanceClp, dueDate);
  }
  for (const bill of bills) add(bill.id, bill.amountClp, bill.dueDate, bill);
  return debts;
}

function allocate(
  allocation: Allocation,
  debts: Map<string, Owed>,
  movements: Movement[],
): void {
  const received = new Map<PaymentFact, Money>();
  for (const movement of movements) {
    const { cause, date, amountClp } = movement;
    if ('bill' in movement) {
      const { bill } = movement;
      const debt = debts.get(bill.id)!;
      if (cause === 'billCorrection') allocation.correct(debt, amountClp, date);
      else if (bill.amountClp >= 0) allocation.issue(debt, date);
      else allocation.grantCredit({ leftClp: -bill.amountClp }, date);
    } else if (cause === 'payment') {
      // A corrected payment was always of its right amount, so it counts whole from its date.
      const money = { leftClp: movement.payment.amountClp };
      const named = movement.payment.billIds
        .flatMap(id => debts.get(id) ?? [])
        .sort((a, b) => a.age - b.age);
      received.set(movement.payment, money);
      allocation.pay(money, named, date);
    } else if (cause === 'reversal') {
      allocation.reverse(received.get(movement.payment)!, date);
    }
  }
}

/**
 * Works out a service's books from its facts, given in any order. The opening balance
 * and the movements always add up to `balanceClp - creditClp`, of which one is 0.
 */
export function deriveBooks(facts: Facts): Books {
  const bills = oldestFirst(facts.bills);
  const openingClp = bills[0]?.previousBalanceClp ?? 0;
  const movements = timeline({ ...facts, bills });
  const debts = debtsOf(bills, facts.serviceNumber);

  // Nothing has happened yet, so the opening balance settles nothing and needs no date.
  const allocation = new Allocation();
  const earlierDebt = debts.get(earlierDebtId(facts.serviceNumber));
  if (earlierDebt) allocation.issue(earlierDebt, '');
  else if (openingClp < 0) allocation.grantCredit({ leftClp: -openingClp }, '');
  allocate(allocation, debts, movements);

  const standings = [...debts.values()].map(debt => ({
    id: debt.id,
    bill: debt.bill,
    dueDate: debt.dueDate,
    remainingClp: debt.amountClp - debt.paidClp,
    settlements: debt.settlements.map(({ date, amountClp, source }) => ({
      date,
      amountClp,
      source,
    })),
  }));
  return {
    openingClp,
    standings,
    movements,
    balanceClp: sum(standings.map(standing => standing.remainingClp)),
    creditClp: allocation.creditClp,
    dueDate: standings.find(debt => debt.remainingClp > 0)?.dueDate ?? null,
    lastBilledClp: bills[bills.length - 1]?.amountClp ?? null,
  };
}
