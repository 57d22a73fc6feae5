import { z } from 'zod';
import { newCard } from '#rules/schemas/card.js';
import { byId, id } from '#rules/schemas/fields.js';
import { refund } from '#rules/schemas/trip.js';
import { CARD_LIMIT } from '../http/rateLimits.js';
import { ANYONE, listOf, route } from '../http/route.js';
import { tripActions } from '../http/tripAction.js';
import { listCards, removeCard, saveCard, saveCardFromPage } from '../payments/cards.js';
import { amountOwedBy, payDebt, writeOffDebt } from '../payments/debts.js';
import { refundTrip } from '../payments/refunds.js';
import { cardReply, refundReply } from '../payments/replies.js';
import { isVisitDone } from '../payments/visits.js';

export default async function paymentRoutes(app, { service }) {
  const access = ['rider'];
  const action = tripActions(service);

  app.get(
    '/cards',
    route({
      access,
      summary:
        'Saved cards, newest first, and whether a new one must be given on the gateway’s page',
      reply: listOf('cards', cardReply).extend({ cardPage: z.boolean() }),
    }),
    async ({ user }) => ({
      cards: await listCards(service, user.id),
      cardPage: !service.gateway.saveCard,
    }),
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

  app.post(
    '/cards/from-page',
    route({
      access,
      summary:
        'Save a card on the gateway’s own page: refused with its `actionUrl` until that is done',
      reply: cardReply,
      rateLimit: CARD_LIMIT,
    }),
    ({ user, recordId }) => saveCardFromPage(service, user.id, recordId),
  );

  app.get(
    '/bank-visits/:id',
    route({
      access,
      summary: 'Whether the page of an `authentication_required` refusal is done, by its `visitId`',
      params: byId,
      reply: z.object({ done: z.boolean() }),
    }),
    async ({ user, params }) => ({ done: await isVisitDone(service, user.id, params.id) }),
  );

  app.delete(
    '/cards/:id',
    route({ access, summary: 'Remove a card', params: byId }),
    ({ user, params }) => removeCard(service, user.id, params.id),
  );

  app.get(
    '/me/debt',
    route({
      access: ANYONE,
      summary: 'What past trips left unpaid',
      reply: z.object({ owed: z.number() }),
    }),
    async ({ user }) => ({ owed: await amountOwedBy(service, user.id) }),
  );

  app.post(
    '/trips/:id/payment',
    action(access, 'Pay what a trip left unpaid', z.object({ cardId: id }), payDebt),
  );

  app.post(
    '/trips/:id/write-off',
    action(['operator'], 'Write off what a trip left unpaid', null, writeOffDebt),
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
