import { z } from 'zod';
import { id } from '#rules/schemas/fields.js';
import { ANYONE, listOf, route } from '../http/route.js';
import { listNotifications } from '../notifications/notify.js';
import { notificationReply } from '../notifications/replies.js';
import { markOwnNewsSeen } from '../notifications/seen.js';

const MAX_MARKED = 100;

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

  app.post(
    '/notifications/seen',
    route({
      access: ANYONE,
      summary: 'Mark notifications as seen',
      body: z.object({ ids: z.array(id).max(MAX_MARKED) }),
    }),
    ({ user, body }) => markOwnNewsSeen(service, user.id, body.ids),
  );
}
