import { newCard } from '#rules/schemas/card.js';
import { byId } from '#rules/schemas/fields.js';
import { refund } from '#rules/schemas/trip.js';
import { CARD_LIMIT } from '../http/rateLimits.js';
import { idempotencyHeader, listOf, route } from '../http/route.js';
import { listCards, removeCard, saveCard } from './cards.js';
import { refundTrip } from './refunds.js';
import { cardReply, refundReply } from './replies.js';

export async function paymentRoutes(app, { service }) {
  const access = ['rider'];

  app.get(
    '/cards',
    route({ access, summary: 'Saved cards, newest first', reply: listOf('cards', cardReply) }),
    async ({ user }) => ({ cards: await listCards(service, user.id) }),
  );

  app.post(
    '/cards',
    route({
      access,
      summary: 'Save a card',
      body: newCard,
      reply: cardReply,
      rateLimit: CARD_LIMIT,
    }),
    ({ user, body }) => saveCard(service, user.id, body),
  );

  app.delete(
    '/cards/:id',
    route({ access, summary: 'Remove a card', params: byId }),
    ({ user, params }) => removeCard(service, user.id, params.id),
  );

  app.post(
    '/trips/:id/refunds',
    route({
      access: ['operator'],
      summary: 'Refund all or part of a trip',
      params: byId,
      headers: idempotencyHeader,
      body: refund,
      reply: refundReply,
    }),
    ({ user, params, body, headers }) =>
      refundTrip(service, user, params.id, { ...body, requestKey: headers['idempotency-key'] }),
  );
}
