import type { Area } from '../infra/area';
import { backofficeRoutes, customerRoutes } from './routes';

export const pdf: Area = { customerRoutes, backofficeRoutes };
