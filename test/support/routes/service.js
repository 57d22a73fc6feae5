import { EVERYONE, OPERATOR, SIGNED_IN } from '../scene.js';

export default {
  'GET /health': [EVERYONE],
  'GET /health/live': [EVERYONE],
  'GET /openapi.json': [EVERYONE],
  'GET /metrics': [OPERATOR],
  'POST /crashes': [
    EVERYONE,
    { name: 'TypeError', stack: '', screen: 'Home', platform: 'web', version: '0.2.0' },
  ],
  'GET /service': [EVERYONE],
  'GET /requests/:key': [SIGNED_IN],
};
