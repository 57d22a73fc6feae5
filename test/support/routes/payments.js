import { OPERATOR, RIDER, RIDERS } from '../scene.js';
import { GOOD_CARD } from '../people.js';

export default {
  'GET /cards': [RIDERS],
  'POST /cards': [RIDERS, GOOD_CARD],
  'DELETE /cards/:id': [RIDER],
  'POST /trips/:id/refunds': [OPERATOR, { amount: 100, reason: 'Late' }],
};
