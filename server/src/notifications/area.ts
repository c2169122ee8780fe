import type { Area } from '../infra/area';
import { departures } from './departures';
import { listenForMail, sendNoticeMail } from './mail';
import { pruneNotices } from './prune';
import { inboxRoutes, settingRoutes } from './routes';
import { streamRoute } from './streamRoute';

export const notifications: Area = {
  async customerRoutes(api, context) {
    await inboxRoutes(api, context);
    await settingRoutes(api, context);
    await streamRoute(api, context);
    await listenForMail(context);
  },
  duties: [sendNoticeMail, pruneNotices],
  reactions: departures,
};
