import { z } from 'zod';
import { idempotencyKey } from '../http/idempotency.js';
import { ANYONE, route } from '../http/route.js';
import { findRequest } from '../idempotency/requests.js';

export default async function requestRoutes(app, { service }) {
  app.get(
    '/requests/:key',
    route({
      access: ANYONE,
      summary: 'What became of the call with this Idempotency-Key',
      params: z.object({ key: idempotencyKey }),
      reply: z.object({
        state: z.enum(['done', 'running', 'unknown']),
        answer: z.unknown().optional(),
      }),
    }),
    async ({ user, params }) => {
      const { running, answer } = await findRequest(service, { userId: user.id, ...params });
      if (answer === undefined) return { state: running ? 'running' : 'unknown' };
      return { state: 'done', answer: JSON.parse(answer || 'null') };
    },
  );
}
