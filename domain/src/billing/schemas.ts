// What a customer reads.
import * as z from 'zod';
import { date, pesos } from '../core/fields';
import { billFields } from './records';

const comparison = z.object({
  billId: z.string(),
  differenceClp: pesos,
  parts: z.array(
    z.object({
      cause: z.enum(['days', 'use', 'price', 'fixed', 'tax', 'other']),
      amountClp: pesos,
    }),
  ),
});

/** What follows from the bill and the service's earlier bills. */
export const billAnalysis = z.object({
  groups: z.object({ energy: pesos, fixed: pesos, tax: pesos, other: pesos }),
  comparison: z.object({
    previous: comparison.optional(),
    lastYear: comparison.optional(),
  }),
  findings: z.array(
    z.object({
      code: z.enum([
        'READINGS_MISMATCH',
        'READING_GAP',
        'LINE_MISMATCH',
        'VAT_MISMATCH',
      ]),
    }),
  ),
});
export type BillAnalysis = z.infer<typeof billAnalysis>;

/** Where the bill stands in the service's books. */
export const billStanding = z.object({
  status: z.enum(['open', 'paid', 'overdue', 'partiallyPaid']),
  remainingClp: pesos,
  settlements: z
    .array(
      z.object({
        date,
        amountClp: pesos,
        source: z.enum(['payment', 'credit']),
      }),
    )
    .describe('What has been paid of it, and when'),
  correction: z.object({ date, originalClp: pesos }).optional(),
  carriesOpeningBalance: z
    .literal(true)
    .optional()
    .describe('No loaded bill explains its previous balance'),
});
export type BillStanding = z.infer<typeof billStanding>;

export const bill = z.object({
  ...billFields.shape,
  ...billStanding.shape,
  ...billAnalysis.shape,
  pdfUrl: z.string().describe('Changes whenever the PDF would'),
});
export type Bill = z.infer<typeof bill>;
