import { OPERATOR, RIDERS } from '../scene.js';

const PERIOD = { from: '2027-01-01', to: '2027-01-31' };
const CUSTOMER_AND_STAFF = ['rider', 'operator'];

/** A trip that is cancelled late, and so charged. */
async function chargedTrip({ world, people: { rider } }) {
  const { id } = await world.book(rider, { scheduledFor: world.in(3600) });
  await rider.post(`/trips/${id}/cancel`);
  await world.service.jobs.drain();
  return rider.get(`/trips/${id}`);
}

export default {
  'GET /trips/:id/invoice': [
    CUSTOMER_AND_STAFF,
    null,
    async (scene) => (await chargedTrip(scene)).id,
  ],
  'GET /invoices/:id': [
    CUSTOMER_AND_STAFF,
    null,
    async (scene) => (await chargedTrip(scene)).invoices[0].id,
  ],
  'GET /me/billing': [RIDERS],
  'PUT /me/billing': [RIDERS, { company: 'Alp SA', address: '1 rue du Lac, 74000 Annecy' }],
  'DELETE /me/billing': [RIDERS],
  'GET /reports/totals': [OPERATOR, PERIOD],
  'GET /reports/trips.csv': [OPERATOR, PERIOD],
  'GET /reports/debts': [OPERATOR],
};
