import { z } from 'zod';
import { byId, cursor, instant } from '#rules/schemas/fields.js';
import * as schemas from '#rules/schemas/trip.js';
import { ANYONE, idempotencyHeader, pageOf, route } from '../http/route.js';
import { advanceTrip } from './advance.js';
import { answeringTrip, readTrip } from './answering.js';
import { bookTrip } from './book.js';
import { cancelTrip } from './cancel.js';
import { changeCard, changeTrip } from './change.js';
import { listEarnings, listTrips } from './lists.js';
import { createQuote } from './quotes.js';
import { rateTrip } from './rating.js';
import { earningsWeekReply, quoteReply, tripReply } from './replies.js';

export async function tripRoutes(app, { service }) {
  const rider = ['rider'];
  /** The options and handler of a call that acts on one trip. */
  const action = (access, summary, body, act) => ({
    ...route({ access, summary, params: byId, body, reply: tripReply }),
    handler: answeringTrip(service, (request) =>
      act(service, request.user, request.params.id, request.body),
    ),
  });

  app.post(
    '/quotes',
    route({
      access: rider,
      summary: 'Price a trip',
      body: schemas.quoteRequest,
      reply: quoteReply,
    }),
    ({ user, body }) => createQuote(service, user, body),
  );

  app.post(
    '/trips',
    route({
      access: rider,
      summary: 'Book a quote',
      headers: idempotencyHeader,
      body: schemas.booking,
      reply: tripReply,
    }),
    answeringTrip(service, ({ user, body, headers }) =>
      bookTrip(service, user.id, body, headers['idempotency-key']),
    ),
  );

  app.get(
    '/trips',
    route({
      access: ANYONE,
      summary: 'Trips that have not ended, or that have',
      query: z.object({ when: z.enum(['upcoming', 'past']).default('upcoming'), cursor }),
      reply: pageOf('trips', tripReply),
    }),
    ({ user, query }) => listTrips(service, user, query),
  );

  app.get(
    '/trips/:id',
    route({ access: ANYONE, summary: 'One trip', params: byId, reply: tripReply }),
    ({ user, params }) => readTrip(service, user, params.id),
  );

  app.patch('/trips/:id', action(rider, 'Change a scheduled trip', schemas.tripChange, changeTrip));
  app.post(
    '/trips/:id/card',
    action(rider, 'Hold the fare on another card', schemas.cardChoice, changeCard),
  );
  app.post('/trips/:id/rating', action(rider, 'Rate the trip', schemas.rating, rateTrip));
  app.post('/trips/:id/cancel', action(ANYONE, 'Cancel', schemas.cancellation, cancelTrip));
  app.post(
    '/trips/:id/status',
    action(['driver', 'operator'], 'Take the next step', schemas.statusTap, advanceTrip),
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
