import { OPERATOR, RIDER, RIDERS, SIGNED_IN } from '../scene.js';
import { GOOD_CARD } from '../people.js';

const visitId = async ({ people }) =>
  (await people.rider.try('POST', '/cards/from-page')).body.visitId;

async function fillCardPage(scene) {
  const card = { ...GOOD_CARD, number: '4242424242424242' };
  await scene.world.service.gateway.fillCardPage(await visitId(scene), card);
}

/** A trip whose cancellation fee the bank has refused. */
async function unpaidTripId({ world, people: { rider } }) {
  const { id } = await world.book(rider, { scheduledFor: world.in(3600) });
  world.service.gateway.injectFaults((name) => name !== 'release' && 'decline');
  await rider.post(`/trips/${id}/cancel`);
  await world.service.jobs.drain();
  world.service.gateway.injectFaults();
  return id;
}

export default {
  'GET /cards': [RIDERS],
  'POST /cards': [RIDERS, GOOD_CARD],
  'POST /cards/from-page': [RIDERS, null, fillCardPage],
  'GET /bank-visits/:id': [RIDER, null, visitId],
  'GET /me/debt': [SIGNED_IN],
  'POST /trips/:id/payment': [RIDER, ({ ids }) => ({ cardId: ids.cards }), unpaidTripId],
  'POST /trips/:id/write-off': [OPERATOR, null, unpaidTripId],
  'DELETE /cards/:id': [RIDER],
  'POST /trips/:id/refunds': [OPERATOR, { amount: 100, reason: 'Late' }],
};
