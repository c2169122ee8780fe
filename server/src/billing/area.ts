import type { Area } from '../infra/area';
import { backofficeRoutes, customerRoutes } from './routes';
import { sendBillNotices } from './sendNotices';

export const billing: Area = {
  customerRoutes,
  backofficeRoutes,
  duties: [sendBillNotices],
};
