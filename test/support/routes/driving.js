import { DRIVERS } from '../scene.js';

export default {
  'POST /trips/:id/status': [['driver', 'operator'], { status: 'completed' }],
  'GET /earnings': [DRIVERS],
};
