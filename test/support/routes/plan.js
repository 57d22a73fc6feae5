import { DRIVER, DRIVERS, OPERATOR } from '../scene.js';
import { COMBLOUX } from '../spots.js';

const [HOUR, DAY] = [3600, 86_400];
const STAFF = [...DRIVER, ...OPERATOR];

const ofDriver = ({ people }) => ({ driverId: people.driver.id });

/** Each call takes a day of its own, so that none is in the way of another. */
function shiftIn(scene) {
  const start = (scene.shiftDays = (scene.shiftDays ?? 20) + 1) * DAY;
  const { world } = scene;
  return { ...ofDriver(scene), from: world.in(start), to: world.in(start + HOUR), base: COMBLOUX };
}

async function assignedTrip(scene) {
  const { world, people } = scene;
  const { id } = await world.book(people.rider, { scheduledFor: shiftIn(scene).from });
  await people.operator.post(`/trips/${id}/assign`, ofDriver(scene));
  return id;
}

async function reservation(scene) {
  const tripId = await assignedTrip(scene);
  const { reservations } = await scene.people.driver.get('/reservations');
  return reservations.find((held) => held.tripId === tripId).id;
}

const shift = async (scene) => (await scene.people.driver.post('/shifts', shiftIn(scene))).id;

export default {
  'GET /shifts': [STAFF, ofDriver],
  'POST /shifts': [STAFF, shiftIn],
  'DELETE /shifts/:id': [STAFF, undefined, shift],
  'PUT /shifts/week': [
    STAFF,
    (scene) => ({
      ...ofDriver(scene),
      base: COMBLOUX,
      days: [{ weekday: 6, from: '06:00', to: '18:00' }],
    }),
  ],
  'PUT /shifts/day': [STAFF, (scene) => ({ ...ofDriver(scene), date: '2027-01-23', kind: 'off' })],
  'GET /reservations': [DRIVERS],
  'POST /reservations/confirm': [DRIVERS, ({ ids }) => ({ ids: [ids.trips] })],
  'POST /reservations/:id/confirm': [DRIVER, undefined, reservation],
  'POST /reservations/:id/decline': [DRIVER, undefined, reservation],
  'POST /trips/:id/unassign': [OPERATOR, undefined, assignedTrip],
  'GET /me/days': [DRIVERS],
  'GET /drivers/:id/days': [OPERATOR],
  'GET /timeline': [OPERATOR, { date: '2027-01-13' }],
};
