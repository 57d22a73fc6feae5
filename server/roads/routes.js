import { z } from 'zod';
import { roadOrder } from '#rules/schemas/closure.js';
import { byId } from '#rules/schemas/fields.js';
import { listOf, route } from '../http/route.js';
import { giveRoadOrder, listStretches, withdrawRoadOrder } from './closures.js';
import { roadState } from './tables.js';

const orderReply = z.object({
  id: z.string(),
  stretchId: z.string(),
  state: z.enum(roadState.enumValues),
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

export async function roadRoutes(app, { service }) {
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
    ({ user, body }) => giveRoadOrder(service, user.id, body),
  );

  app.delete(
    '/road-orders/:id',
    route({ access, summary: 'Withdraw such an order', params: byId }),
    ({ params }) => withdrawRoadOrder(service, params.id),
  );
}
