import { OPERATOR } from '../scene.js';

export default {
  'GET /stretches': [OPERATOR],
  'POST /road-orders': [OPERATOR, ({ order }) => order],
  'POST /road-orders/preview': [OPERATOR, ({ order }) => order],
  'POST /road-openings': [OPERATOR, ({ order }) => ({ stretchId: order.stretchId })],
  'DELETE /road-orders/:id': [OPERATOR],
};
