import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { beginRequest, endRequest } from '../idempotency/requests.js';

const HEADER = 'idempotency-key';
const WRITES = ['POST', 'PUT', 'PATCH', 'DELETE'];

export const idempotencyKey = z.string().min(1).max(200);

const callOf = ({ user, headers }) => ({ userId: user.id, key: headers[HEADER] });

/**
 * Lets every write by a signed-in user take an Idempotency-Key: a repeat answers as the first did.
 * A handler gives what it creates the id `request.recordId`, which is the same for every run of a key.
 */
export function makeRepeatsSafe(app, service) {
  app.decorateRequest('recordId', null);

  async function replayOrBegin(request, reply) {
    if (!request.headers[HEADER]) return void (request.recordId = randomUUID());
    const { method, params, query, body, routeOptions } = request;
    const asked = routeOptions.config.fingerprint?.(body) ?? body;
    const content = [method, routeOptions.url, params, query, asked ?? {}];
    const { recordId, answer } = await beginRequest(service, callOf(request), content);
    if (recordId) return void (request.recordId = recordId);
    return answer ? reply.type('application/json').send(answer) : reply.code(204).send();
  }

  async function keepAnswer(request, reply, payload) {
    if (!request.recordId || !request.headers[HEADER]) return;
    const outcome = { status: reply.statusCode, answer: payload ?? '' };
    await endRequest(service, callOf(request), outcome).catch((err) =>
      request.log.warn({ err }, 'an answer could not be kept for a repeat'),
    );
  }

  app.addHook('onRoute', (route) => {
    if (!WRITES.includes(route.method) || route.config.access === 'public') return;
    route.schema.headers = z.looseObject({ [HEADER]: idempotencyKey.optional() });
    route.preHandler = [route.preHandler ?? [], replayOrBegin].flat();
    route.onSend = [route.onSend ?? [], keepAnswer].flat();
  });
}
