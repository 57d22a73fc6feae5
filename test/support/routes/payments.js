import { OPERATOR, RIDER, RIDERS, SIGNED_IN } from '../scene.js';
import { GOOD_CARD } from '../people.js';

const visitId = async ({ people }) =>
  (await people.rider.try('POST', '/cards/from-page')).body.visitId;

export default {
  'GET /cards': [RIDERS],
  'POST /cards': [RIDERS, GOOD_CARD],
  'POST /cards/from-page': [RIDERS],
  'GET /bank-visits/:id': [RIDER, null, visitId],
  'GET /me/debt': [SIGNED_IN],
  'POST /trips/:id/payment': [RIDER, ({ ids }) => ({ cardId: ids.cards })],
  'POST /trips/:id/write-off': [OPERATOR],
  'DELETE /cards/:id': [RIDER],
  'POST /trips/:id/refunds': [OPERATOR, { amount: 100, reason: 'Late' }],
};
