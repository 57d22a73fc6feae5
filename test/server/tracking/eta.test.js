import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mean, range } from 'd3-array';
import { metresBetween } from '#rules/geo.js';
import { carAt, decodePath } from '#rules/path.js';
import { MINUTE, msBetween } from '#rules/time.js';
import { secondsAtPace, withStretch } from '#server/tracking/pace.js';
import { tripUnderWay } from '../../support/drives.js';
import { pacedDriver } from '../../support/pacedDrive.js';
import { useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, CLUSES, COMBLOUX, GENEVA_AIRPORT, MEGEVE } from '../../support/spots.js';

const world = useWorld();

const endsNear = ({ routePolyline }, place) =>
  metresBetween(decodePath(routePolyline).points.at(-1), place) < 200;

/** Megève and back, by Combloux and Chamonix, just started. */
async function startOuting() {
  const [rider, driver] = [await world.rider(), await world.driver({ at: MEGEVE })];
  const stops = [
    { ...COMBLOUX, stayMin: 30 },
    { ...CHAMONIX, stayMin: 60 },
  ];
  const { id: quoteId } = await rider.post('/quotes', { pickup: MEGEVE, drop: MEGEVE, stops });
  await world.book(rider, { quoteId });
  const trip = await driver.driveTo(await driver.accept(), 'in_progress');
  const car = () => rider.get(`/trips/${trip.id}/driver`);
  return {
    trip,
    car,
    destination: async () => (await driver.get(`/trips/${trip.id}/navigation`)).destination.address,
    tap: (index, step) => driver.post(`/trips/${trip.id}/stops`, { index, step }).then(car),
    async seenAt(point, minutesLater) {
      await world.advance(60 * minutesLater);
      return driver.ping(point).then(car);
    },
  };
}

test('for a car 25 % slow the error at half way is under half the router’s, and a usual car has no jitter', () => {
  const drive = pacedDriver(world.service.region.roads, GENEVA_AIRPORT, MEGEVE);
  const slow = range(5).map((seed) => drive(seed, 1.25));
  const errorOf = (whose) => mean(slow, (one) => one[whose].errorMin);
  assert.ok(errorOf('ours') < errorOf('router') / 2, `${errorOf('ours')} min`);
  for (const seed of range(5)) assert.equal(drive(seed, 1).ours.jitterMin, 0);
});

test('neither a long unseen halt nor a car moved by hand tells a pace', () => {
  for (const spentS of [2700, 0, NaN])
    assert.equal(withStretch(undefined, { spentS, routedS: 300, km: 4 }), undefined);
});

test('a car held to 60 km/h loses time on a motorway, and none in hairpins', () => {
  const stretches = [30, 45, 32, 55, 30, 40].map((routedS) => ({ spentS: 60, routedS, km: 1 }));
  const pace = stretches.reduce(withStretch, undefined);
  assert.ok(secondsAtPace(pace, { seconds: 300, km: 10 }) > 450);
  assert.equal(secondsAtPace(pace, { seconds: 900, km: 10 }), 900);
});

test('after "Arrived" or "Start trip" from far away, the ETA runs from where the car is', async () => {
  const { car, rider, driver, trip } = await tripUnderWay(world, { at: CLUSES });
  const { etaMin } = await car();
  await driver.driveTo(trip, 'arrived');
  assert.deepEqual([(await car()).etaMin, endsNear(await car(), MEGEVE)], [etaMin, true]);

  await driver.driveTo(trip, 'in_progress');
  const { durationS } = world.service.region.roads.route(CLUSES, CHAMONIX);
  assert.ok(Math.abs((await car()).etaMin - durationS / 60) <= 1);
  assert.equal((await rider.get(`/trips/${trip.id}`)).awayAtStart, true);
});

test('the line, the ETA and navigation follow the stops that the driver taps', async () => {
  const { trip, car, tap, seenAt, destination } = await startOuting();
  const first = await car();
  assert.deepEqual([first.leg, first.stopIndex, endsNear(first, COMBLOUX)], ['stop', 0, true]);
  const wholeMin = msBetween(world.now(), first.endsAt) / MINUTE;
  assert.ok(Math.abs(wholeMin - trip.durationMin - 90) <= 1, `${wholeMin} min`);
  assert.equal(await destination(), 'Combloux');

  await seenAt(COMBLOUX, first.etaMin);
  const staying = await tap(0, 'arrived');
  assert.deepEqual([staying.etaMin, msBetween(world.now(), staying.stayUntil)], [0, 30 * MINUTE]);
  const parked = await seenAt(MEGEVE, 10);
  assert.deepEqual([parked.stayUntil, parked.endsAt], [staying.stayUntil, first.endsAt]);
  const overrun = await seenAt(COMBLOUX, 40);
  assert.equal(msBetween(first.endsAt, overrun.endsAt), 20 * MINUTE);

  const second = await tap(0, 'left');
  assert.deepEqual(
    [second.stopIndex, second.stayUntil, endsNear(second, CHAMONIX)],
    [1, null, true],
  );
  assert.equal(await destination(), 'Chamonix');
  const skipped = await tap(1, 'left');
  assert.deepEqual([skipped.leg, endsNear(skipped, MEGEVE)], ['drop', true]);
});

test('with no tap at the stops, they follow the car', async () => {
  const { seenAt } = await startOuting();
  const leaving = (from, to) =>
    carAt(decodePath(world.service.region.roads.route(from, to).polyline), 1500);
  assert.ok((await seenAt(COMBLOUX, 7)).stayUntil);
  const second = await seenAt(leaving(COMBLOUX, CHAMONIX), 12);
  assert.deepEqual(
    [second.stopIndex, second.stayUntil, endsNear(second, CHAMONIX)],
    [1, null, true],
  );
  assert.ok((await seenAt(CHAMONIX, 30)).stayUntil);
  const back = await seenAt(leaving(CHAMONIX, MEGEVE), 60);
  assert.ok(back.leg === 'drop' && back.etaMin > 20 && endsNear(back, MEGEVE));
});
