import { z } from 'zod';
import { roadOpening, roadOrder } from '#rules/schemas/closure.js';
import { byId } from '#rules/schemas/fields.js';
import { listOf, route } from '../http/route.js';
import {
  giveRoadOrder,
  openRoad,
  previewRoadOrder,
  withdrawRoadOrder,
} from '../incidents/roadOrders.js';
import { detourReply } from '../incidents/tripView.js';
import { listStretches } from '../roads/closures.js';
import { ROAD_STATES } from '../roads/tables.js';
import { tripRecordReply } from '../trips/replies.js';

const orderReply = z.object({
  id: z.string(),
  stretchId: z.string(),
  state: z.enum(ROAD_STATES),
  from: z.date(),
  until: z.date(),
  reason: z.string(),
});

const stretchReply = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['pass', 'tunnel', 'access']),
  season: z.union([z.object({ from: z.string(), to: z.string() }), z.literal('always')]).nullable(),
  between: z.string(),
  serves: z.array(z.string()),
  closedNow: z.boolean(),
  reopensAt: z.date().nullable(),
  orders: z.array(orderReply),
});

const hitTripReply = tripRecordReply
  .pick({ id: true, pickupAt: true, pickupAddress: true, dropAddress: true, durationMin: true })
  .extend({ detour: detourReply });

export default async function roadRoutes(app, { service }) {
  const access = ['operator'];

  app.get(
    '/stretches',
    route({
      access,
      summary: 'The roads that can close',
      reply: listOf('stretches', stretchReply),
    }),
    async () => ({ stretches: await listStretches(service) }),
  );

  app.post(
    '/road-orders',
    route({
      access,
      summary: 'Close or open a stretch for a period',
      body: roadOrder,
      reply: orderReply,
    }),
    ({ user, body, recordId }) => giveRoadOrder(service, user.id, { id: recordId, ...body }),
  );

  app.post(
    '/road-orders/preview',
    route({
      access,
      summary: 'The trips that such an order would hit',
      body: roadOrder,
      reply: listOf('trips', hitTripReply),
    }),
    async ({ body }) => ({ trips: await previewRoadOrder(service, body) }),
  );

  app.post(
    '/road-openings',
    route({ access, summary: 'End the closure that is in force on a stretch', body: roadOpening }),
    ({ user, body }) => openRoad(service, user.id, body.stretchId),
  );

  app.delete(
    '/road-orders/:id',
    route({ access, summary: 'Withdraw such an order', params: byId }),
    ({ params }) => withdrawRoadOrder(service, params.id),
  );
}
