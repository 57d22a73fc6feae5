import { OPERATOR, PARTIES, RIDER, RIDERS } from '../scene.js';

const text = { body: 'Hello' };

export default {
  'GET /trips/:id/messages': [PARTIES],
  'POST /trips/:id/messages': [['rider', 'driver'], text],
  'POST /trips/:id/messages/read': [['rider', 'driver']],
  'GET /threads': [[...RIDERS, 'operator']],
  'POST /threads': [RIDER, ({ ids }) => ({ subject: 'Skis', tripId: ids.trips, ...text })],
  'GET /threads/:id': [['rider', 'operator']],
  'POST /threads/:id/messages': [['rider', 'operator'], text],
  'POST /threads/:id/close': [OPERATOR],
};
