import type { Area } from '../infra/area';
import {
  closeOverlookedOutages,
  closeRestoredOutages,
  onSupplyRestored,
} from './closing';
import { backofficeRoutes, customerRoutes } from './routes';

export const reports: Area = {
  customerRoutes,
  backofficeRoutes,
  duties: [closeRestoredOutages, closeOverlookedOutages],
  reactions: { supplyRestored: onSupplyRestored },
};
