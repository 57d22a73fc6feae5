import { OPERATOR } from '../scene.js';
import { FLAINE, GENEVA_AIRPORT } from '../spots.js';

const DAY = 86_400;

const anHourLater = ({ world }) => ({ scheduledFor: world.in(DAY + 3600) });

const bookTomorrow = async ({ world, people }, ends) =>
  (await world.book(people.rider, { ...ends, scheduledFor: world.in(DAY) })).id;

const airportPickup = (scene) => bookTomorrow(scene, { pickup: GENEVA_AIRPORT });

async function cutOffTrip(scene) {
  const id = await bookTomorrow(scene, { pickup: FLAINE });
  const order = { ...scene.order, stretchId: 'flaine-road', until: scene.world.in(DAY + 1800) };
  await scene.people.operator.post('/road-orders', order);
  return id;
}

export default {
  'POST /trips/:id/delay': [['rider', 'operator'], anHourLater, airportPickup],
  'POST /trips/:id/flight-delay': [OPERATOR, { minutes: 60 }, airportPickup],
  'GET /trips/:id/flight': [OPERATOR, {}, airportPickup],
  'POST /trips/:id/move': [['rider', 'operator'], anHourLater, cutOffTrip],
  'POST /trips/:id/no-show': [['driver', 'operator']],
};
