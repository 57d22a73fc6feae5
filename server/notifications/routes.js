import { ANYONE, listOf, route } from '../http/route.js';
import { listNotifications } from './notify.js';
import { notificationReply } from './replies.js';

export async function notificationRoutes(app, { service }) {
  app.get(
    '/notifications',
    route({
      access: ANYONE,
      summary: 'The latest notifications, newest first',
      reply: listOf('notifications', notificationReply),
    }),
    async ({ user }) => ({ notifications: await listNotifications(service, user.id) }),
  );
}
