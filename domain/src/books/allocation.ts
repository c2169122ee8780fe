import type { BillStanding } from '../billing/schemas';
import { sum } from '../core/numbers';

export type Settlement = BillStanding['settlements'][number];

/** A bill, or the earlier debt. */
export interface Debt {
  /** 0 for the oldest. */
  age: number;
  amountClp: number;
  /** Its amount at the moment that the allocation has reached, before later corrections. */
  statedClp: number;
  issued: boolean;
  paidClp: number;
  settlements: (Settlement & { money: Money })[];
}

/** A payment, a negative bill or an opening credit. */
export interface Money {
  leftClp: number;
}

/** Puts money against debts as both appear, so that what is settled stays settled. */
export class Allocation {
  /** Issued debts that may have something unpaid, oldest first. */
  readonly #open: Debt[] = [];
  /** Money that may have something left, in order of arrival. */
  readonly #credit: Money[] = [];
  readonly #settledBy = new Map<Money, Debt[]>();

  get creditClp(): number {
    return sum(this.#credit.map(money => money.leftClp));
  }

  issue(debt: Debt, date: string): void {
    debt.issued = true;
    this.#reopen(debt);
    this.#spendCredit(date);
  }

  correct(debt: Debt, byClp: number, date: string): void {
    debt.statedClp += byClp;
    this.#reopen(debt);
    this.#spendCredit(date);
  }

  /**
   * The named debts come first, issued or not. Only what is left over goes to their later
   * growth, so that correcting one of them never reopens another.
   */
  pay(money: Money, named: Debt[], date: string): void {
    for (const debt of named)
      this.#settle(debt, debt.statedClp, money, date, 'payment');
    for (const debt of named)
      this.#settle(debt, debt.amountClp, money, date, 'payment');
    this.#credit.push(money);
    this.#spendCredit(date, money);
  }

  grantCredit(money: Money, date: string): void {
    this.#credit.push(money);
    this.#spendCredit(date);
  }

  reverse(money: Money, date: string): void {
    money.leftClp = 0;
    for (const debt of this.#settledBy.get(money) ?? []) {
      debt.settlements = debt.settlements.filter(by => by.money !== money);
      debt.paidClp = sum(debt.settlements.map(by => by.amountClp));
      this.#reopen(debt);
    }
    this.#spendCredit(date);
  }

  #reopen(debt: Debt): void {
    if (!debt.issued) return;
    const open = this.#open;
    let place = open.length;
    while (place > 0 && open[place - 1]!.age > debt.age) place--;
    if (open[place - 1] !== debt) open.splice(place, 0, debt);
  }

  #spendCredit(date: string, arriving?: Money): void {
    while (this.#open.length > 0 && this.#credit.length > 0) {
      const debt = this.#open[0]!;
      const money = this.#credit[0]!;
      const source = money === arriving ? 'payment' : 'credit';
      this.#settle(debt, debt.statedClp, money, date, source);
      if (money.leftClp === 0) this.#credit.shift();
      else this.#open.shift();
    }
  }

  #settle(
    debt: Debt,
    upToClp: number,
    money: Money,
    date: string,
    source: Settlement['source'],
  ): void {
    // What a correction later took away was never owed.
    const owedClp = Math.min(upToClp, debt.amountClp) - debt.paidClp;
    const amountClp = Math.min(money.leftClp, owedClp);
    if (amountClp <= 0) return;
    money.leftClp -= amountClp;
    debt.paidClp += amountClp;
    const last = debt.settlements[debt.settlements.length - 1];
    if (last?.money === money && last.source === source && last.date === date)
      last.amountClp += amountClp;
    else debt.settlements.push({ date, amountClp, source, money });
    const settled = this.#settledBy.get(money);
    if (settled) settled.push(debt);
    else this.#settledBy.set(money, [debt]);
  }
}
