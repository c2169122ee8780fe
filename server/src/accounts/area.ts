import type { Area } from '../infra/area';
import { sendAccountMail } from './outbox';
import { customerRoutes, publicRoutes } from './routes';

export const accounts: Area = {
  publicRoutes,
  customerRoutes,
  duties: [sendAccountMail],
};
