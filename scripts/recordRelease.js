// `node scripts/recordRelease.js <checkout> <version>` has a released checkout write a database with
// a record of every kind, and keeps its rows, and what its API showed of them, for the upgrade test.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { saveRows } from '../test/support/rows.js';

const [checkout, version] = process.argv.slice(2);
const released = (file) => import(pathToFileURL(path.resolve(checkout, file)));
const { createWorld } = await released('test/support/world.js');
const { COMBLOUX, MEGEVE } = await released('test/support/spots.js');

const [HOUR, DAY] = [3600, 86_400];
const world = await createWorld();
const operator = await world.operator();
const cases = {};

/** A trip with a rider of its own and, from `accepted` on, a driver who has tapped up to `step`. */
async function addCase(name, { step, ...options } = {}) {
  const rider = await world.rider({ name: `Rider ${name}`, pushToken: `device-${name}` });
  const driver = step && (await world.driver({ name: `Driver ${name}`, at: COMBLOUX }));
  const booking = await world.bookingFor(rider, { note: 'Door code 12', ...options });
  const trip = await rider.post('/trips', booking, { 'idempotency-key': name });
  if (step) await driver.accept();
  if (step && step !== 'accepted') await driver.driveTo(trip, step);
  return (cases[name] = { rider, driver, booking, url: `/trips/${trip.id}` });
}

await addCase('no_driver');
await world.advance(300);

const completed = await addCase('completed', { step: 'completed' });
await completed.driver.goOffline();
await completed.rider.post(`${completed.url}/rating`, { stars: 4, comment: 'Très bien' });
await operator.post(`${completed.url}/refunds`, { amount: 500, reason: 'Cold car' });
await completed.rider.post('/places', { label: 'Chalet', ...MEGEVE });
const thread = await completed.rider.post('/threads', { subject: 'Gloves', body: 'Left behind' });
await operator.post(`/threads/${thread.id}/messages`, { body: 'Found' });

const owing = await addCase('owing', { step: 'in_progress' });
world.service.gateway.injectFaults((operation) => operation !== 'release' && 'decline');
await owing.driver.post(`${owing.url}/status`, { status: 'completed' });
world.service.gateway.injectFaults();
await owing.driver.goOffline();

const cancelled = await addCase('cancelled', { step: 'driver_en_route' });
await world.advance(240);
await cancelled.rider.post(`${cancelled.url}/cancel`);
await cancelled.driver.try('POST', `${cancelled.url}/status`, { status: 'in_progress' });
await cancelled.driver.goOffline();

for (const step of ['accepted', 'driver_en_route', 'arrived', 'in_progress'])
  await addCase(step, { step });
await cases.arrived.driver.post(`${cases.arrived.url}/messages`, { body: 'By the church' });
const link = await cases.arrived.rider.post(`${cases.arrived.url}/share`);

await addCase('scheduled', { scheduledFor: world.in(20 * DAY) });
const assigned = await addCase('assigned', { scheduledFor: world.in(5 * HOUR) });
assigned.driver = await world.driver({ name: 'Driver assigned', at: COMBLOUX });
await assigned.driver.goOffline();
await operator.post(`${assigned.url}/assign`, { driverId: assigned.driver.id });
await addCase('searching');

await world.driver({ approved: false });
const [stretch] = (await operator.get('/stretches')).stretches;
await operator.post('/road-orders', {
  stretchId: stretch.id,
  state: 'closed',
  from: world.now(),
  until: world.in(DAY),
});
const email = 'signing-in@example.com';
await world.guest.post('/auth/code', { email });
await world.service.jobs.drain();

const trips = {};
for (const [name, { rider, driver, booking, url }] of Object.entries(cases))
  trips[name] = { rider: rider.token, driver: driver?.token, booking, view: await rider.get(url) };

const migrations = await world.service.db.execute('select from drizzle.__drizzle_migrations');
const record = {
  now: world.now(),
  migrations: migrations.rows.length,
  operator: operator.token,
  shareToken: link.token,
  signingIn: { email, ...(await world.guest.get(`/stand-in/code?email=${email}`)) },
  trips,
  tables: await saveRows(world.service.db),
};
writeFileSync(
  new URL(`../test/support/releases/${version}.json`, import.meta.url),
  JSON.stringify(record),
);
await world.close();
