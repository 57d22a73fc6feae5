import { z } from 'zod';
import { instant } from '#rules/schemas/fields.js';
import { statusTap } from '#rules/schemas/trip.js';
import { advanceTrip } from '../driving/advance.js';
import { listEarnings } from '../driving/earnings.js';
import { pageOf, route } from '../http/route.js';
import { tripActions } from '../http/tripAction.js';
import { earningsWeekReply } from '../trips/replies.js';

export default async function drivingRoutes(app, { service }) {
  const action = tripActions(service);

  app.post(
    '/trips/:id/status',
    action(['driver', 'operator'], 'Take the next step', statusTap, advanceTrip),
  );

  app.get(
    '/earnings',
    route({
      access: ['driver'],
      summary: 'Completed trips by week',
      query: z.object({ cursor: instant.optional() }),
      reply: pageOf('weeks', earningsWeekReply),
    }),
    ({ user, query }) => listEarnings(service, user.id, query.cursor),
  );
}
