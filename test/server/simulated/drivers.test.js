import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { startSimulatedDrivers } from '#server/simulated/index.js';
import { eventually } from '../../support/eventually.js';
import { reread } from '../../support/sharedWorld.js';
import { COMBLOUX, GENEVA_AIRPORT, MEGEVE, NICE } from '../../support/spots.js';
import { createWorld } from '../../support/world.js';

const ISOLA = { address: 'Isola', lat: 44.1858, lng: 7.0525 };

let world;
let start;
before(async () => {
  world = await createWorld({ settings: { simulatedDrivers: true } });
  const baseUrl = await world.listen();
  start = () => startSimulatedDrivers({ service: world.service, baseUrl, tick: 10 });
});
after(() => world.close());

const reaching = (rider, trip, status) =>
  eventually(async () => {
    const now = await reread(rider, trip);
    return now.status === status && now;
  }, 120);

test('a ride from Megève is driven to the end at the quoted fare, across a restart', async (t) => {
  let fleet = await start();
  t.after(() => fleet.stop());
  const rider = await world.rider();
  const trip = await world.book(rider, { pickup: MEGEVE, drop: GENEVA_AIRPORT });
  const car = () => rider.get(`/trips/${trip.id}/driver`);

  assert.match((await reaching(rider, trip, 'in_progress')).driver.name, /^Simulation \d$/);
  await rider.post(`/trips/${trip.id}/messages`, { body: 'Is there time for a coffee?' });
  await eventually(
    async () => (await rider.get(`/trips/${trip.id}/messages`)).messages[1]?.quickReply,
  );
  await eventually(async () => (await car()).progress > 0.1);
  await fleet.stop();
  const halted = await car();
  assert.ok(halted.progress < 1);

  fleet = await start();
  const done = await reaching(rider, trip, 'completed');
  assert.equal(done.finalFare, trip.quotedFare);
  const { drivers } = await (await world.operator()).get('/drivers?status=approved');
  assert.equal(drivers.length, 6);
});

test('a van is found at the far end of the area', async (t) => {
  t.after((await start()).stop);
  const rider = await world.rider();
  const trip = await world.book(rider, {
    pickup: NICE,
    drop: ISOLA,
    vehicleClass: 'van',
    passengers: 7,
  });
  await reaching(rider, trip, 'in_progress');
  assert.ok(metresBetween(await rider.get(`/trips/${trip.id}/driver`), NICE) < 20_000);
});

test('a person is asked before a simulated driver who is nearer', async (t) => {
  t.after((await start()).stop);
  const [rider, person] = [await world.rider(), await world.driver({ at: COMBLOUX })];
  const trip = await world.book(rider);
  assert.equal((await person.offer()).tripId, trip.id);
});
