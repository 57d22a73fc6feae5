import { z } from 'zod';
import { VEHICLE_CLASSES } from '#rules/limits.js';
import { byId, cursor, text } from '#rules/schemas/fields.js';
import { NOT_ENDED, TRIP_STATUSES } from '#rules/tripStates.js';
import { OFFER_RESPONSES } from '../dispatch/tables.js';
import { pageOf, route } from '../http/route.js';
import { ENTRY_KINDS, ENTRY_STATUSES } from '../payments/tables.js';
import { tripReply } from '../views/trips.js';
import { eventReply } from '../trips/replies.js';
import { acknowledgeReview, readBoard, readTripFile } from '../operator/board.js';
import { FLAGS } from '../operator/flags.js';

const boardQuery = z.object({
  status: z.enum(['live', 'ended', ...TRIP_STATUSES]).default('live'),
  vehicleClass: z.enum(VEHICLE_CLASSES).optional(),
  q: text(254).optional(),
  flagged: z.stringbool().optional(),
  cursor,
});

const flaggedTrip = tripReply.extend({ flags: z.array(z.enum(FLAGS)) });

const tripFile = flaggedTrip.extend({
  events: z.array(eventReply),
  history: z.array(
    eventReply.pick({ at: true, by: true }).extend({ status: z.enum(TRIP_STATUSES) }),
  ),
  offers: z.array(
    z.object({
      driverName: z.string(),
      sentAt: z.date(),
      response: z.enum(OFFER_RESPONSES),
    }),
  ),
  ledger: z.array(
    z.object({
      kind: z.enum(ENTRY_KINDS),
      amount: z.number(),
      status: z.enum(ENTRY_STATUSES),
      createdAt: z.date(),
    }),
  ),
});

export default async function operatorRoutes(app, { service }) {
  const access = ['operator'];

  app.get(
    '/board',
    route({
      access,
      summary: 'The dispatch board',
      query: boardQuery,
      reply: pageOf('trips', flaggedTrip).extend({
        counts: z.record(z.enum(NOT_ENDED), z.number()),
      }),
    }),
    ({ user, query }) => readBoard(service, user, query),
  );

  app.get(
    '/board/:id',
    route({
      access,
      summary: 'A trip with its history, offers and ledger',
      params: byId,
      reply: tripFile,
    }),
    ({ user, params }) => readTripFile(service, user, params.id),
  );

  app.post(
    '/board/:id/acknowledge',
    route({ access, summary: 'Clear the flag of a tap after a cancellation', params: byId }),
    ({ user, params }) => acknowledgeReview(service, user, params.id),
  );
}
