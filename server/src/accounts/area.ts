import type { Area } from '../infra/area';
import { sendAccountMail } from './outbox';
import { backofficeRoutes, customerRoutes, publicRoutes } from './routes';

export const accounts: Area = {
  publicRoutes,
  customerRoutes,
  backofficeRoutes,
  duties: [sendAccountMail],
};
