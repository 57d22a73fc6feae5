import { OPERATOR } from '../scene.js';

export default {
  'GET /stretches': [OPERATOR],
  'POST /road-orders': [OPERATOR, ({ order }) => order],
  'DELETE /road-orders/:id': [OPERATOR],
};
