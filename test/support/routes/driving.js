import { DRIVER, DRIVERS, OPERATOR } from '../scene.js';

export default {
  'POST /trips/:id/status': [['driver', 'operator'], { status: 'completed' }],
  'POST /trips/:id/stops': [DRIVER, { index: 0, step: 'arrived' }],
  'GET /trips/:id/unrecorded-rides': [OPERATOR],
  'POST /trips/:id/driven': [OPERATOR, ({ people }) => ({ driverId: people.driver.id })],
  'GET /earnings': [DRIVERS],
};
