import { newCard } from '#rules/schemas/card.js';
import { byId } from '#rules/schemas/fields.js';
import { refund } from '#rules/schemas/trip.js';
import { CARD_LIMIT } from '../http/rateLimits.js';
import { listOf, route } from '../http/route.js';
import { listCards, removeCard, saveCard } from '../payments/cards.js';
import { refundTrip } from '../payments/refunds.js';
import { cardReply, refundReply } from '../payments/replies.js';

export default async function paymentRoutes(app, { service }) {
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
      // Not even a hash of the number or the security code is stored.
      fingerprint: ({ number, expMonth, expYear }) => [number.slice(-4), expMonth, expYear],
    }),
    ({ user, body, recordId }) => saveCard(service, user.id, { id: recordId, ...body }),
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
      body: refund,
      reply: refundReply,
    }),
    ({ user, params, body, recordId }) =>
      refundTrip(service, user, params.id, { id: recordId, ...body }),
  );
}
