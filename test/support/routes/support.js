import { OPERATOR, PARTIES, SIGNED_IN } from '../scene.js';

const text = { body: 'Hello' };

export default {
  'GET /trips/:id/messages': [PARTIES],
  'POST /trips/:id/messages': [PARTIES, text],
  'POST /trips/:id/messages/read': [PARTIES],
  'GET /threads': [SIGNED_IN],
  'POST /threads': [
    PARTIES,
    ({ ids, people }) => ({ userId: people.rider.id, subject: 'Skis', tripId: ids.trips, ...text }),
  ],
  'GET /threads/:id': [['rider', 'operator']],
  'POST /threads/:id/messages': [['rider', 'operator'], text],
  'POST /threads/:id/close': [OPERATOR],
};
