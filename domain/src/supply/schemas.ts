import * as z from 'zod';
import { instant } from '../core/fields';

export const supplyStatus = z.object({
  serviceNumber: z.string(),
  state: z.enum(['normal', 'scheduledCut', 'fault', 'restored']),
  message: z.string(),
  startsAt: instant.optional(),
  estimatedRestore: instant.optional(),
  updatedAt: instant,
});
export type SupplyStatus = z.infer<typeof supplyStatus>;
