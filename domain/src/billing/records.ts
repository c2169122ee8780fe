// What the back office imports.
import * as z from 'zod';
import {
  date,
  instant,
  period,
  pesos,
  recordId,
  serviceNumber,
  text,
} from '../core/fields';
import { formatPesos, sum } from '../core/numbers';

const MAX_BILL_LINES = 500;

const energy = z.number().min(0).max(1e12);

export const lineKind = z.enum(['energy', 'fixed', 'tax', 'other']);
export type LineKind = z.infer<typeof lineKind>;

export const billLine = z.object({
  label: text(1, 300),
  amountClp: pesos,
  kind: lineKind.optional(),
  quantity: z.number().min(-1e12).max(1e12).optional(),
  unitPriceClp: z.number().min(-1e12).max(1e12).optional(),
});
export type BillLine = z.infer<typeof billLine>;

export const billFields = z.object({
  id: recordId,
  serviceNumber,
  period,
  issueDate: date,
  dueDate: date,
  amountClp: pesos,
  kwh: energy,
  lines: z.array(billLine).max(MAX_BILL_LINES),
  readingPrev: energy.optional(),
  readingCurr: energy.optional(),
  periodStart: date.optional(),
  periodEnd: date.optional(),
  readingKind: z.enum(['actual', 'estimated', 'customer']).optional(),
  meterConstant: z.number().positive().max(1e6).optional(),
  meterDigits: z.int().min(1).max(12).optional(),
  meterChange: z.object({ oldFinal: energy, newInitial: energy }).optional(),
  nextReadingDate: date.optional(),
  previousBalanceClp: pesos.optional(),
  vat: z.object({ netClp: pesos, vatClp: pesos, exemptClp: pesos }).optional(),
});
export type BillRecord = z.infer<typeof billFields>;

export const billRecord = billFields.check(({ value: bill, issues }) => {
  const refuse = (field: keyof BillRecord, message: string): void => {
    issues.push({ code: 'custom', path: [field], message, input: bill[field] });
  };
  const linesClp = sum(bill.lines.map(line => line.amountClp));
  if (linesClp !== bill.amountClp) {
    refuse(
      'amountClp',
      `is ${formatPesos(bill.amountClp)}, but the lines add up to ${formatPesos(linesClp)}`,
    );
  }
  if (bill.periodStart && bill.periodEnd && bill.periodEnd < bill.periodStart) {
    refuse('periodEnd', 'is before periodStart');
  }
});

/** A payment made outside the app, such as at a bank or a counter. */
export const paymentRecord = z.object({
  id: recordId,
  serviceNumber,
  amountClp: pesos.positive(),
  method: text(1, 60),
  paidAt: instant,
  billIds: z.array(recordId).max(200).optional(),
  order: recordId.optional(),
});
export type PaymentRecord = z.infer<typeof paymentRecord>;
