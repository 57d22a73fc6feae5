import { z } from 'zod';
import * as bookings from '#rules/schemas/booking.js';
import { byId, cursor } from '#rules/schemas/fields.js';
import * as schemas from '#rules/schemas/trip.js';
import { ANYONE, pageOf, route } from '../http/route.js';
import { tripActions } from '../http/tripAction.js';
import { answeringTrip, readTrip } from '../views/answering.js';
import { bookTrip } from '../booking/book.js';
import { cancelTrip } from '../booking/cancel.js';
import { changeCard, changeTrip } from '../booking/change.js';
import { listTrips } from '../views/lists.js';
import { createQuote, readCars } from '../booking/quotes.js';
import { rateTrip } from '../trips/rating.js';
import { carsReply, quoteReply } from '../booking/replies.js';
import { tripReply } from '../views/trips.js';

export default async function tripRoutes(app, { service }) {
  const rider = ['rider'];
  const riderOrOperator = ['rider', 'operator'];
  const action = tripActions(service);

  app.post(
    '/quotes',
    route({
      access: riderOrOperator,
      summary: 'Price a trip, or a change to one',
      body: bookings.quoteRequest,
      reply: quoteReply,
    }),
    ({ user, body }) => createQuote(service, user, body),
  );

  app.get(
    '/quotes/:id/cars',
    route({
      access: riderOrOperator,
      summary: 'Whether a car is free for a quote, as things now stand',
      params: byId,
      query: bookings.carsQuery,
      reply: carsReply,
    }),
    ({ user, params, query }) => readCars(service, user, params.id, query),
  );

  app.post(
    '/trips',
    route({
      access: rider,
      summary: 'Book a quote',
      body: bookings.booking,
      reply: tripReply,
    }),
    answeringTrip(service, ({ user, body, recordId }) =>
      bookTrip(service, user.id, { id: recordId, ...body }),
    ),
  );

  app.get(
    '/trips',
    route({
      access: ANYONE,
      summary: 'Trips that have not ended, or that have',
      query: z.object({
        when: z.enum(['upcoming', 'past']).default('upcoming'),
        as: z.enum(['rider', 'driver']).optional(),
        cursor,
      }),
      reply: pageOf('trips', tripReply),
    }),
    ({ user, query }) => listTrips(service, user, query),
  );

  app.get(
    '/trips/:id',
    route({ access: ANYONE, summary: 'One trip', params: byId, reply: tripReply }),
    ({ user, params }) => readTrip(service, user, params.id),
  );

  app.patch(
    '/trips/:id',
    action(riderOrOperator, 'Change a scheduled trip', bookings.tripChange, changeTrip),
  );
  app.post(
    '/trips/:id/card',
    action(rider, 'Hold the fare on another card', schemas.cardChoice, changeCard),
  );
  app.post(
    '/trips/:id/rating',
    action(['rider', 'driver'], 'Rate a trip that one took as its rider', schemas.rating, rateTrip),
  );
  app.post('/trips/:id/cancel', action(ANYONE, 'Cancel', schemas.cancellation, cancelTrip));
}
