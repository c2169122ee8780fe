import type { Area } from '../infra/area';
import { backofficeRoutes, customerRoutes, publicRoutes } from './routes';

export const services: Area = {
  publicRoutes,
  customerRoutes,
  backofficeRoutes,
};
