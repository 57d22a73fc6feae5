import { ANYONE, listOf, route } from '../http/route.js';
import { listNotifications } from '../notifications/notify.js';
import { notificationReply } from '../notifications/replies.js';

export default async function notificationRoutes(app, { service }) {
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
