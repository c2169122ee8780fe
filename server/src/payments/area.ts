import type { Area } from '../infra/area';
import { publicRoutes } from './publicRoutes';
import { backofficeRoutes, customerRoutes } from './routes';
import { sweepPayments } from './sweep';

export const payments: Area = {
  customerRoutes,
  backofficeRoutes,
  publicRoutes,
  duties: [sweepPayments],
};
