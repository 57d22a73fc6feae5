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
        state: z.enum(['done', 'running', 'interrupted', 'unknown']),
        answer: z.unknown().optional(),
      }),
    }),
    async ({ user, params }) => {
      const { running, runningUntil, answer } = await findRequest(service, {
        userId: user.id,
        ...params,
      });
      if (answer !== undefined) return { state: 'done', answer: JSON.parse(answer || 'null') };
      if (running) return { state: 'running' };
      // A run that never ended died with its instance, before or after its work was committed.
      return { state: runningUntil ? 'interrupted' : 'unknown' };
    },
  );
}
