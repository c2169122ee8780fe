import type { Area } from '../infra/area';
import { followMoves, tellNewLink } from './arrivals';
import { fanOut, forgetAudiences } from './fanOut';
import { forgetUser } from './forgetUser';
import { backofficeRoutes, customerRoutes } from './routes';
import { TASKS_QUEUED } from './tasks';

export const supply: Area = {
  customerRoutes,
  async backofficeRoutes(api, context) {
    const wake = (): void => context.worker.wake(fanOut);
    await context.listen(TASKS_QUEUED, { heard: wake, missed: wake });
    await backofficeRoutes(api, context);
  },
  duties: [fanOut, forgetAudiences],
  reactions: {
    serviceLinked: tellNewLink,
    servicesMoved: followMoves,
    accountDeleted: forgetUser,
  },
};
