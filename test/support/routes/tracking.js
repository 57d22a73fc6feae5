import { DRIVER, DRIVERS, EVERYONE, OPERATOR, PARTIES, RIDER } from '../scene.js';
import { MEGEVE } from '../spots.js';

const fix = {
  lat: MEGEVE.lat,
  lng: MEGEVE.lng,
  heading: 10,
  accuracy: 5,
  at: '2027-01-13T08:59:59Z',
};

export default {
  'GET /shared/:token': [EVERYONE],
  'GET /trips/:id/driver': [PARTIES],
  'GET /trips/:id/navigation': [DRIVER],
  'POST /trips/:id/share': [RIDER],
  'DELETE /trips/:id/share': [RIDER],
  'GET /trips/:id/trace': [OPERATOR],
  'GET /presence': [DRIVERS],
  'POST /presence': [DRIVERS, { online: true, ...fix, earlier: [fix] }],
};
