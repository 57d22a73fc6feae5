import { OPERATOR } from '../scene.js';

const inAnHour = ({ world }) => ({ scheduledFor: world.in(3600) });

export default {
  'POST /trips/:id/delay': [['rider', 'operator'], inAnHour],
  'POST /trips/:id/flight-delay': [OPERATOR, { minutes: 60 }],
  'GET /trips/:id/flight': [OPERATOR],
  'POST /trips/:id/move': [['rider', 'operator'], inAnHour],
  'POST /trips/:id/no-show': [['driver', 'operator']],
};
