import type { Area } from '../infra/area';
import { backofficeRoutes, customerRoutes } from './routes';

export const contact: Area = { customerRoutes, backofficeRoutes };
