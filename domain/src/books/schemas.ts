import * as z from 'zod';
import { date, period } from '../core/fields';

export const ledgerEntry = z.object({
  id: z.string(),
  serviceNumber: z.string(),
  date,
  kind: z.enum(['charge', 'payment', 'adjustment']),
  cause: z.enum([
    'opening',
    'bill',
    'billCorrection',
    'payment',
    'paymentCorrection',
    'reversal',
  ]),
  amountClp: z.number().describe('Payments are negative'),
  balanceClp: z.number().describe('After this entry; credit is negative'),
  billId: z.string().optional(),
  period: period.optional(),
  paymentId: z.string().optional(),
  method: z.string().optional(),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;
