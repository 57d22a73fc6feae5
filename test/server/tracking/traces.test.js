import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRACE_LIFE } from '#rules/limits.js';
import { decodePath } from '#rules/path.js';
import { tripFixes } from '#server/tracking/tables.js';
import { fixesAlong, tripUnderWay, wayThrough } from '../../support/drives.js';
import { dumpDatabase, refused, useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, CLUSES, COMBLOUX, MEGEVE } from '../../support/spots.js';

const world = useWorld();

const storedFixes = () => world.service.db.$count(tripFixes);
const traceOf = async (trip) =>
  decodePath((await (await world.operator()).get(`/trips/${trip.id}/trace`)).polyline).points;

/** Drives through some stops, posting in `posts` batches by a clock that is `errorS` out. */
async function drive(report, stops, { errorS = 0, posts = 1 } = {}) {
  const fixes = fixesAlong(wayThrough(world.service.region.roads, stops).path, { everyS: 20 });
  const size = Math.ceil(fixes.length / posts);
  const dated = fixes.map((fix) => ({ ...fix, at: world.in(fix.seconds + errorS) }));
  for (let i = 0; i < fixes.length; i += size) {
    const earlier = dated.slice(i, i + size);
    await world.advance(20 * earlier.length);
    const last = earlier.pop();
    await report(last, { at: last.at, earlier });
  }
  return fixes;
}

async function laterBy(seconds) {
  await world.advance(seconds);
  await world.service.jobs.runChores();
}

test("a detour costs the same, and the quoted route its quote, whatever the phone's clock says", async () => {
  const fares = [];
  for (const errorS of [0, 7200, -900]) {
    for (const stops of [
      [MEGEVE, CHAMONIX],
      [MEGEVE, CLUSES, CHAMONIX],
    ]) {
      const { driver, trip, report } = await tripUnderWay(world, {
        at: MEGEVE,
        status: 'in_progress',
      });
      await drive(report, stops, { errorS, posts: 8 });
      const done = await driver.post(`/trips/${trip.id}/status`, {
        status: 'completed',
        at: world.in(errorS),
      });
      await driver.goOffline();
      if (stops.length === 2)
        assert.deepEqual([done.finalFare, done.driven], [trip.quotedFare, null]);
      else fares.push([done.finalFare > trip.quotedFare, Math.round(done.driven.distanceKm / 2)]);
    }
  }
  assert.equal(fares[0][0], true);
  assert.deepEqual(fares, [fares[0], fares[0], fares[0]]);
});

test("a free driver's fixes are not kept", async () => {
  const { driver, trip, report } = await tripUnderWay(world, { at: MEGEVE });
  await driver.driveTo(trip);
  await drive(report, [MEGEVE, COMBLOUX]);
  assert.equal(await storedFixes(), 0);
});

for (const taps of [true, false]) {
  test(`what is driven after a cancellation is ${taps ? 'kept with' : 'dropped without'} a tap`, async () => {
    const { rider, driver, trip, report } = await tripUnderWay(world, { at: MEGEVE });
    await rider.post(`/trips/${trip.id}/cancel`);
    const fixes = await drive(report, [MEGEVE, CHAMONIX], { posts: 2 });
    if (taps)
      await refused(
        driver.post(`/trips/${trip.id}/status`, { status: 'completed' }),
        'trip_cancelled',
      );
    assert.equal((await traceOf(trip)).length, taps ? fixes.length : 0);
    await laterBy(2 * 86_400);
    assert.equal(await storedFixes(), taps ? fixes.length : 0);
  });
}

test('traces and last positions are deleted after their time', async () => {
  const { driver, trip, report } = await tripUnderWay(world, { at: COMBLOUX });
  const fixes = await drive(report, [COMBLOUX, MEGEVE]);
  await driver.driveTo(trip);
  await laterBy(TRACE_LIFE / 1000 - 3600);
  assert.equal((await traceOf(trip)).length, fixes.length);
  await laterBy(3601);
  assert.equal(await storedFixes(), 0);
  assert.equal((await driver.get('/presence')).lat, null);
});

for (const who of ['rider', 'driver']) {
  test(`a trace goes with its ${who}'s account`, async () => {
    const ride = await tripUnderWay(world, { at: COMBLOUX });
    await drive(ride.report, [COMBLOUX, MEGEVE]);
    await ride.driver.driveTo(ride.trip);
    assert.ok((await storedFixes()) > 0);
    await ride[who].delete('/me');
    assert.deepEqual(
      (await dumpDatabase(world)).filter((row) => row.includes('routeId')),
      [],
    );
    assert.equal(await storedFixes(), 0);
  });
}
