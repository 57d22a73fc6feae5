import { DRIVER, DRIVERS, OPERATOR } from '../scene.js';

export default {
  'GET /trips/:id/candidates': [OPERATOR],
  'POST /trips/:id/assign': [OPERATOR, ({ ids }) => ({ driverId: ids.drivers })],
  'GET /offers': [DRIVERS],
  'POST /offers/:id/accept': [DRIVER],
  'POST /offers/:id/decline': [DRIVER],
};
