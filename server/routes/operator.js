import { z } from 'zod';
import { VEHICLE_CLASSES } from '#rules/limits.js';
import { calendarDate } from '#rules/schemas/account.js';
import { byId, cursor, text } from '#rules/schemas/fields.js';
import { NOT_ENDED, TRIP_STATUSES } from '#rules/tripStates.js';
import { OFFER_RESPONSES } from '../dispatch/tables.js';
import { listOf, pageOf, route } from '../http/route.js';
import { ENTRY_KINDS, ENTRY_STATUSES } from '../payments/tables.js';
import { tripReply } from '../views/trips.js';
import { eventReply } from '../trips/replies.js';
import { readBoard } from '../operator/board.js';
import { readFleet } from '../operator/fleet.js';
import { alertReply, fleetCarReply } from '../operator/replies.js';
import { readTripFile } from '../operator/tripFile.js';

const boardQuery = z.object({
  status: z.enum(['live', 'ended', 'all', ...TRIP_STATUSES]).default('live'),
  vehicleClass: z.enum(VEHICLE_CLASSES).optional(),
  date: calendarDate.optional().describe('The Alpine day of the pickup'),
  noDriver: z.stringbool().optional(),
  q: text(254).optional(),
  flagged: z.stringbool().optional().describe('Only trips with an open alert'),
  cursor,
});

const deskTrip = tripReply.extend({
  flags: z.array(alertReply.shape.kind),
  riderEmail: z.string().nullable(),
  driverPhone: z.string().nullable(),
});

const tripFile = deskTrip.extend({
  alerts: z.array(alertReply),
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
      reply: pageOf('trips', deskTrip).extend({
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

  app.get(
    '/fleet',
    route({
      access,
      summary: 'Where every car is, and when it was last heard',
      reply: listOf('cars', fleetCarReply),
    }),
    async () => ({ cars: await readFleet(service) }),
  );
}
