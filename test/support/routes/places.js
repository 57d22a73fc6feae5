import { EVERYONE, RIDER, RIDERS, SIGNED_IN } from '../scene.js';
import { CHAMONIX } from '../spots.js';

export default {
  'GET /map/style.json': [EVERYONE],
  'GET /map/fonts/:font/:range.pbf': [EVERYONE],
  'GET /map/outside.json': [EVERYONE],
  'GET /map/tiles/:z/:x/:y.pbf': [EVERYONE],
  'GET /addresses': [SIGNED_IN, { q: 'meg' }],
  'GET /addresses/reverse': [SIGNED_IN, { lat: 45.9, lng: 6.6 }],
  'GET /suggestions': [[...RIDERS, 'operator']],
  'GET /places': [RIDERS],
  'POST /places': [RIDERS, { label: 'Chalet', ...CHAMONIX }],
  'PATCH /places/:id': [RIDER, { label: 'Chalet' }],
  'DELETE /places/:id': [RIDER],
};
