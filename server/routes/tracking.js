import polyline from '@mapbox/polyline';
import { byId } from '#rules/schemas/fields.js';
import { byShareToken, carQuery, presencePost } from '#rules/schemas/tracking.js';
import { batched } from '../db/batched.js';
import { inTransaction } from '../db/transaction.js';
import { pendingOffersOf, withdrawOffersOf } from '../dispatch/offers.js';
import { offerReply } from '../dispatch/replies.js';
import { wakeWorkFor } from '../dispatch/wake.js';
import { MESSAGE_LIMIT } from '../http/rateLimits.js';
import { ANYONE, listOf, route } from '../http/route.js';
import { Refusal } from '../base/refusal.js';
import { reviewNextTripsOf } from '../plan/agenda.js';
import { findTrip } from '../trips/access.js';
import { navigationFor } from '../tracking/navigation.js';
import * as replies from '../tracking/replies.js';
import { findSharedTrip, shareTrip, stopSharing } from '../tracking/share.js';
import { viewSharedTrip } from '../tracking/sharedView.js';
import { readTrace } from '../tracking/traces.js';
import { createTracker } from '../tracking/tracker.js';
import { canBeFollowed, readPresence, watchCar } from '../tracking/watch.js';

/** After an outage the whole fleet comes back at once. Searches look again by themselves anyway. */
const WAKERS_AT_ONCE = 10;

/** For a call made every few seconds. No browser shows its answer, which a page's headers would outweigh. */
const frequent = (options) => ({ ...route(options), helmet: false });

export default async function trackingRoutes(app, { service }) {
  const tracker = createTracker(service);
  const offersOf = batched(async (driverIds) => {
    const offers = await pendingOffersOf(service, driverIds);
    return driverIds.map((id) => offers.filter(({ driverId }) => driverId === id));
  });
  const wakeSearchesFor = batched(async (driverIds) => {
    await wakeWorkFor(service, driverIds.slice(0, WAKERS_AT_ONCE));
    return [];
  });
  const reviewPlanFor = batched(async (driverIds) => {
    await reviewNextTripsOf(service, driverIds);
    return [];
  });
  const tripOf = ({ user, params }) => findTrip(service, params.id, user);

  app.post(
    '/presence',
    {
      ...frequent({
        access: ['driver'],
        summary: "A driver's position, with those saved while there was no signal",
        body: presencePost,
        reply: listOf('offers', offerReply),
      }),
      // A line for each post would drown the log.
      logLevel: 'warn',
    },
    async ({ user, body }) => {
      const outcome = await tracker.post(user.id, body);
      if (!outcome) throw new Refusal('awaiting_approval');
      if (outcome.hasSwitched) await reviewPlanFor(user.id);
      if (!body.online) {
        await inTransaction(service, (tx) => withdrawOffersOf(tx, user.id));
        return { offers: [] };
      }
      if (outcome.mayBeWanted) await wakeSearchesFor(user.id);
      return { offers: outcome.hasOffer || outcome.mayBeWanted ? await offersOf(user.id) : [] };
    },
  );

  app.get(
    '/presence',
    route({
      access: ['driver'],
      summary: "The driver's own presence",
      reply: replies.presenceReply,
    }),
    ({ user }) => readPresence(service, user.id),
  );

  app.get(
    '/trips/:id/driver',
    frequent({
      access: ANYONE,
      summary: 'Where the car is',
      params: byId,
      query: carQuery,
      reply: replies.carReply,
    }),
    async (request) => {
      const trip = await tripOf(request);
      if (!canBeFollowed(trip)) throw new Refusal('not_tracking');
      return watchCar(service, tracker, trip, request.query.knownRoute);
    },
  );

  app.get(
    '/trips/:id/navigation',
    route({
      access: ['driver'],
      summary: 'Waypoints that keep a navigation app off closed roads',
      params: byId,
      reply: replies.navigationReply,
    }),
    async (request) => {
      const trip = await tripOf(request);
      if (trip.driverId !== request.user.id) throw new Refusal('not_found');
      if (trip.endedAt) throw new Refusal('trip_ended');
      return navigationFor(service, trip);
    },
  );

  app.get(
    '/trips/:id/trace',
    route({
      access: ['operator'],
      summary: 'The path driven',
      params: byId,
      reply: replies.traceReply,
    }),
    async (request) => {
      const fixes = await readTrace(service, await tripOf(request));
      return { polyline: polyline.encode(fixes.map(({ lat, lng }) => [lat, lng])) };
    },
  );

  app.post(
    '/trips/:id/share',
    route({
      access: ['rider'],
      summary: 'A link that shows the car to anybody, until the trip ends',
      params: byId,
      reply: replies.shareReply,
      rateLimit: MESSAGE_LIMIT,
    }),
    async (request) => shareTrip(service, await tripOf(request)),
  );

  app.delete(
    '/trips/:id/share',
    route({ access: ['rider'], summary: 'Ends every link to the trip', params: byId }),
    async (request) => stopSharing(service, await tripOf(request)),
  );

  app.get(
    '/shared/:token',
    frequent({
      access: 'public',
      summary: 'What a shared link shows',
      params: byShareToken,
      query: carQuery,
      reply: replies.sharedTripReply,
    }),
    async ({ params, query }, reply) => {
      const trip = await findSharedTrip(service, params.token);
      if (!trip) throw new Refusal('not_found');
      reply.header('cache-control', 'no-store');
      const car = canBeFollowed(trip)
        ? await watchCar(service, tracker, trip, query.knownRoute)
        : null;
      return viewSharedTrip(service, trip, car);
    },
  );
}
