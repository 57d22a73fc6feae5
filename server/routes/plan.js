import { z } from 'zod';
import { byId } from '#rules/schemas/fields.js';
import * as schemas from '#rules/schemas/shift.js';
import { listOf, route } from '../http/route.js';
import * as answers from '../plan/answers.js';
import { readDriverDays } from '../plan/driverDays.js';
import { dateOf } from '../plan/minutes.js';
import { driverDaysReply, reservationReply, timelineReply } from '../plan/replies.js';
import { readTimeline } from '../plan/timeline.js';

export default async function planRoutes(app, { service }) {
  const [driver, operator] = [{ access: ['driver'] }, { access: ['operator'] }];
  const reservations = listOf('reservations', reservationReply);

  app.get(
    '/reservations',
    route({ ...driver, summary: 'Reservations, soonest first', reply: reservations }),
    async ({ user }) => ({ reservations: await answers.listReservations(service, user) }),
  );

  app.post(
    '/reservations/confirm',
    route({
      ...driver,
      summary: 'Confirm several reservations, such as a whole day',
      body: schemas.reservationIds,
      reply: reservations.extend({ gone: z.array(z.string()) }),
    }),
    ({ user, body }) => answers.confirmReservations(service, user, body.ids),
  );

  app.post(
    '/reservations/:id/confirm',
    route({ ...driver, summary: 'Confirm a reservation', params: byId, reply: reservationReply }),
    ({ user, params }) => answers.confirmReservation(service, user, params.id),
  );

  app.post(
    '/reservations/:id/decline',
    route({ ...driver, summary: 'Decline a reservation', params: byId }),
    ({ user, params }) => answers.declineReservation(service, user, params.id),
  );

  app.get(
    '/me/days',
    route({ ...driver, summary: 'The coming days, trip by trip', reply: driverDaysReply }),
    ({ user }) => readDriverDays(service, user, user.id),
  );

  app.get(
    '/drivers/:id/days',
    route({ ...operator, summary: "A driver's coming days", params: byId, reply: driverDaysReply }),
    ({ user, params }) => readDriverDays(service, user, params.id),
  );

  app.get(
    '/timeline',
    route({
      ...operator,
      summary: 'Every shift and trip of an Alpine date',
      query: z.object({ date: schemas.alpineDate.optional() }),
      reply: timelineReply,
    }),
    ({ query }) => readTimeline(service, query.date ?? dateOf(service.clock.now())),
  );
}
