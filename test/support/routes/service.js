import { EVERYONE, SIGNED_IN } from '../scene.js';

export default {
  'GET /health': [EVERYONE],
  'GET /health/live': [EVERYONE],
  'GET /openapi.json': [EVERYONE],
  'GET /service': [SIGNED_IN],
  'GET /requests/:key': [SIGNED_IN],
};
