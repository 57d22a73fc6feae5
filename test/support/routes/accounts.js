import { DRIVERS, EVERYONE, RIDERS, SIGNED_IN } from '../scene.js';
import { SEDAN } from '../people.js';

const email = 'someone@example.com';

export default {
  'POST /auth/code': [EVERYONE, { email }],
  'POST /auth/verify': [EVERYONE, { email, code: '123456' }],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me/export': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, { name: 'Ana' }],
  'DELETE /me': [SIGNED_IN],
  'POST /me/driver-application': [
    [...RIDERS, ...DRIVERS],
    { licenceNumber: 'VTC-1', vehicle: SEDAN },
  ],
  'DELETE /me/driver-application': [DRIVERS],
  'GET /notifications': [SIGNED_IN],
};
