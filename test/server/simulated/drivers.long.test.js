import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { createSimulation, startSimulatedDrivers } from '#server/simulated/index.js';
import { eventually } from '../../support/eventually.js';
import { reread, useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, COMBLOUX, GENEVA_AIRPORT, MEGEVE, NICE } from '../../support/spots.js';

const ISOLA = { address: 'Isola', lat: 44.1858, lng: 7.0525 };
const MOST_TICKS = 200;
const NEAR_MIN = 3;

const world = useWorld({ settings: { simulatedDrivers: true } });
let baseUrl;
beforeEach(async () => (baseUrl ??= await world.listen()));

/** Gives a function that plays the drivers tick by tick until `read` answers something. */
async function simulateByHand() {
  const steps = await createSimulation({ service: world.service, baseUrl });
  return async (read) => {
    for (let tick = 0; tick < MOST_TICKS; tick += 1) {
      for (const step of steps) await step();
      const value = await read();
      if (value) return value;
    }
    assert.fail(`It did not happen within ${MOST_TICKS} ticks`);
  };
}

const reaching = (rider, trip, status) => async () => {
  const now = await reread(rider, trip);
  return now.status === status && now;
};

test('a ride from Megève is driven to the end at the quoted fare, across a restart', async (t) => {
  const playUntil = await simulateByHand();
  const rider = await world.rider();
  const trip = await world.book(rider, { pickup: MEGEVE, drop: GENEVA_AIRPORT });
  const car = () => rider.get(`/trips/${trip.id}/driver`);

  const { driver } = await playUntil(reaching(rider, trip, 'in_progress'));
  assert.match(driver.name, /^Simulation \d$/);
  await rider.post(`/trips/${trip.id}/messages`, { body: 'Is there time for a coffee?' });
  await playUntil(
    async () => (await rider.get(`/trips/${trip.id}/messages`)).messages[1]?.quickReply,
  );
  await playUntil(async () => (await car()).progress > 0.1);
  assert.ok((await car()).progress < 1);

  t.after((await startSimulatedDrivers({ service: world.service, baseUrl, tick: 10 })).stop);
  const done = await eventually(reaching(rider, trip, 'completed'), 120);
  assert.equal(done.finalFare, trip.quotedFare);
  const { drivers } = await (await world.operator()).get('/drivers?status=approved');
  assert.equal(drivers.length, 6);
});

test('a van is found at the far end of the area', async () => {
  const playUntil = await simulateByHand();
  const rider = await world.rider();
  const trip = await world.book(rider, {
    pickup: NICE,
    drop: ISOLA,
    vehicleClass: 'van',
    passengers: 7,
  });
  await playUntil(reaching(rider, trip, 'in_progress'));
  assert.ok(metresBetween(await rider.get(`/trips/${trip.id}/driver`), NICE) < 20_000);
});

test('a person is asked before a simulated driver who is nearer', async () => {
  const playUntil = await simulateByHand();
  const rider = await world.rider();
  await playUntil(async () => {
    const { fares } = await rider.post('/quotes', { pickup: MEGEVE, drop: CHAMONIX });
    return fares.sedan.waitMin && fares.sedan.waitMin <= NEAR_MIN;
  });
  const person = await world.driver({ at: COMBLOUX });
  const trip = await world.book(rider);
  const { tripId, etaMin } = await person.offer();
  assert.ok(tripId === trip.id && etaMin > NEAR_MIN);
});

test('a scheduled outing is confirmed, waits for its time, and is driven through its stop', async () => {
  const playUntil = await simulateByHand();
  const rider = await world.rider();
  const scheduledFor = world.in(40 * 60);
  const outing = { pickup: MEGEVE, drop: MEGEVE, stops: [{ ...COMBLOUX, stayMin: 30 }] };
  const quote = await rider.post('/quotes', { ...outing, scheduledFor });
  const trip = await world.book(rider, { quoteId: quote.id });
  await playUntil(async () => (await reread(rider, trip)).standing === 'confirmed');

  await world.advance(26 * 60);
  await playUntil(reaching(rider, trip, 'driver_en_route'));
  await world.advance(12 * 60);
  await playUntil(reaching(rider, trip, 'arrived'));
  let ticks = 0;
  await playUntil(() => (ticks += 1) === 10);
  assert.equal((await reread(rider, trip)).status, 'arrived');
  await world.setClock(scheduledFor);
  const { startedAt, stops } = await playUntil(reaching(rider, trip, 'completed'));
  assert.deepEqual([startedAt, Boolean(stops[0].leftAt)], [trip.scheduledFor, true]);
});
