import { z } from 'zod';
import { byId, instant } from '#rules/schemas/fields.js';
import { drivenBy, statusTap, stopTap } from '#rules/schemas/incidents.js';
import { advanceTrip } from '../driving/advance.js';
import { listEarnings } from '../driving/earnings.js';
import { tapAtStop } from '../driving/stopTaps.js';
import { listUnrecordedRides, recordAsDriven } from '../driving/unrecordedRides.js';
import { listOf, pageOf, route } from '../http/route.js';
import { tripActions } from '../http/tripAction.js';
import { earningsWeekReply } from '../trips/replies.js';

const rideReply = z.object({
  driverId: z.string(),
  driverName: z.string(),
  startedAt: z.date(),
  completedAt: z.date(),
  finished: z.boolean().describe('Whether the driver has tapped "Complete"'),
  driven: z.object({ distanceKm: z.number() }).nullable(),
  fare: z.number(),
});

export default async function drivingRoutes(app, { service }) {
  const action = tripActions(service);

  app.post(
    '/trips/:id/status',
    action(['driver', 'operator'], 'Take the next step', statusTap, advanceTrip),
  );

  app.post('/trips/:id/stops', action(['driver'], 'Reach or leave a stop', stopTap, tapAtStop));

  app.get(
    '/trips/:id/unrecorded-rides',
    route({
      access: ['operator'],
      summary: 'Rides reported after the trip had ended or changed hands',
      params: byId,
      reply: listOf('rides', rideReply),
    }),
    async ({ params }) => ({ rides: await listUnrecordedRides(service, params.id) }),
  );
  app.post(
    '/trips/:id/driven',
    action(['operator'], 'Record such a ride as driven', drivenBy, recordAsDriven),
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
