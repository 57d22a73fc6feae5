import { byId } from '#rules/schemas/fields.js';
import { flightDelay, newPickup } from '#rules/schemas/incidents.js';
import { listOf, route } from '../http/route.js';
import { tripActions } from '../http/tripAction.js';
import { moveForClosure } from '../incidents/closedRoads.js';
import { delayFlight, delayTrip, listTripsOnFlight } from '../incidents/lateFlights.js';
import { declareNoShow } from '../incidents/waiting.js';
import { tripReply, viewTrips } from '../views/trips.js';

export default async function incidentRoutes(app, { service }) {
  const action = tripActions(service);

  app.post(
    '/trips/:id/delay',
    action(['rider', 'operator'], 'Move the pickup for a late flight', newPickup, delayTrip),
  );
  app.post(
    '/trips/:id/flight-delay',
    action(['operator'], 'Move every pickup of this flight', flightDelay, delayFlight),
  );
  app.get(
    '/trips/:id/flight',
    route({
      access: ['operator'],
      summary: 'The coming trips that meet this flight',
      params: byId,
      reply: listOf('trips', tripReply),
    }),
    async ({ user, params }) => ({
      trips: await viewTrips(service, user, await listTripsOnFlight(service, params.id)),
    }),
  );
  app.post(
    '/trips/:id/move',
    action(
      ['rider', 'operator'],
      'Move a trip that a closure hits, for free',
      newPickup,
      moveForClosure,
    ),
  );
  app.post(
    '/trips/:id/no-show',
    action(['driver', 'operator'], 'Declare that the rider has not come', null, declareNoShow),
  );
}
