import { z } from 'zod';
import { roadOrder } from '#rules/schemas/closure.js';
import { byId } from '#rules/schemas/fields.js';
import { listOf, route } from '../http/route.js';
import { giveRoadOrder, listStretches, withdrawRoadOrder } from '../roads/closures.js';
import { ROAD_STATES } from '../roads/tables.js';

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
  closedNow: z.boolean(),
  orders: z.array(orderReply),
});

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

  app.delete(
    '/road-orders/:id',
    route({ access, summary: 'Withdraw such an order', params: byId }),
    ({ params }) => withdrawRoadOrder(service, params.id),
  );
}
