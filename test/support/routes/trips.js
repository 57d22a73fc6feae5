import { PARTIES, RIDER, RIDERS, SIGNED_IN } from '../scene.js';
import { CHAMONIX, MEGEVE } from '../spots.js';

const scheduledTrip = async ({ people, booking }) =>
  (await people.rider.post('/trips', booking)).id;

export default {
  'POST /quotes': [RIDERS, { pickup: MEGEVE, drop: CHAMONIX }],
  'GET /quotes/:id/cars': [
    ['rider', 'operator'],
    ({ ids }) => ({ passengers: 2, tripId: ids.trips }),
    ({ booking }) => booking.quoteId,
  ],
  'POST /trips': [RIDER, ({ booking }) => booking],
  'GET /trips': [SIGNED_IN],
  'GET /trips/:id': [PARTIES],
  'PATCH /trips/:id': [[...RIDER, 'operator'], { note: 'Gate B' }, scheduledTrip],
  'POST /trips/:id/card': [RIDER, ({ ids }) => ({ cardId: ids.cards }), scheduledTrip],
  'POST /trips/:id/rating': [RIDER, { stars: 5 }],
  'POST /trips/:id/cancel': [PARTIES, {}],
};
