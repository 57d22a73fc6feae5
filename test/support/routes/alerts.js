import { raiseAlert } from '#server/alerts/alerts.js';
import { OPERATOR } from '../scene.js';

async function stageAlert({ world, people, ids }) {
  await raiseAlert(world.service, 'low_rating', { tripId: ids.trips, key: crypto.randomUUID() });
  return (await people.operator.get('/alerts')).alerts[0].id;
}

export default {
  'GET /alerts': [OPERATOR],
  'GET /alerts/closed': [OPERATOR],
  'POST /alerts/:id/close': [OPERATOR, { note: 'Rang the rider' }, stageAlert],
};
