import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { closedInSeason } from '#region/stretches/index.js';
import { after, MINUTE } from '#rules/time.js';
import { waysUnder } from '#server/roads/ways.js';
import { openStarter } from '../../support/region.js';
import * as spots from '../../support/spots.js';

const { roads } = await openStarter(['roads']);
const NOW = new Date('2027-01-13T09:00Z');
const SEASON = closedInSeason('2027-01-13');
const RUNS = { seed: 1, numRuns: 150 };

const inMinutes = (minutes) => after(NOW, minutes * MINUTE);
const minutes = (min, max) => fc.integer({ min, max });
const orders = fc.array(
  fc
    .tuple(
      fc.constantFrom(
        'val-d-isere-road',
        'flaine-road',
        'arly-road',
        'siaix-tunnel',
        'mont-sion-tunnel',
      ),
      minutes(0, 1400),
      minutes(10, 600),
    )
    .map(([stretchId, from, length]) => ({
      stretchId,
      state: 'closed',
      from: inMinutes(from),
      until: inMinutes(from + length),
    })),
  { minLength: 2, maxLength: 6 },
);
const ends = fc.shuffledSubarray(
  [spots.GENEVA_AIRPORT, spots.VAL_DISERE, spots.FLAINE, spots.MEGEVE, spots.ANNECY],
  { minLength: 2, maxLength: 2 },
);

/** Drives the way again, with what it avoided shut, and checks each stretch against the clock. */
function assertOpen(way, [from, to], leaveAt, given) {
  const closed = [...SEASON, ...way.avoided.map(({ stretchId }) => stretchId)];
  const { passages, distanceM } = roads.route(from, to, { closed });
  assert.equal(distanceM, way.distanceM);
  for (const { stretch, enterS, leaveS } of passages) {
    const [enters, leaves] = [enterS, leaveS].map((seconds) => after(leaveAt, seconds * 1000));
    const isMet = (order) =>
      order.stretchId === stretch && order.from < leaves && enters < order.until;
    assert.equal(given.find(isMet), undefined);
  }
}

test('no way is on a stretch while it is closed, and a refusal names one that was ordered shut', () => {
  const property = fc.property(orders, ends, minutes(0, 1400), (given, points, minute) => {
    const way = waysUnder(roads, given, NOW).through(points, inMinutes(minute));
    if (way.refusal) assert.ok(given.some(({ stretchId }) => stretchId === way.closure.stretchId));
    else assertOpen(way, points, inMinutes(minute), given);
  });
  fc.assert(property, RUNS);
});

test('the start proposed for an arrival has an open way that gets there in time', () => {
  const property = fc.property(orders, ends, minutes(600, 1400), (given, points, minute) => {
    const { leaveAt, way } = waysUnder(roads, given, NOW).latestStart(
      points,
      inMinutes(minute),
      () => 20,
    );
    fc.pre(!way.refusal);
    assertOpen(way, points, leaveAt, given);
    assert.ok(after(leaveAt, way.durationS * 1000) <= inMinutes(minute - 19.5));
  });
  fc.assert(property, RUNS);
});

test('a stay counts: the road down from a stop must still be open when it ends', () => {
  const evening = {
    stretchId: 'flaine-road',
    state: 'closed',
    from: inMinutes(240),
    until: inMinutes(900),
  };
  const dayOut = (stayMin) =>
    waysUnder(roads, [evening], NOW).through(
      [spots.CLUSES, { ...spots.FLAINE, stayMin }, spots.CLUSES],
      NOW,
    );
  assert.equal(dayOut(60).legs.length, 2);
  assert.equal(dayOut(240).closure.stretchId, 'flaine-road');
});

test('the soonest start is open, and waits only where that arrives sooner', () => {
  const property = fc.property(orders, ends, minutes(0, 280), (given, points, step) => {
    const ways = waysUnder(roads, given, NOW);
    const from = inMinutes(5 * step);
    const { leaveAt, way } = ways.soonestStart(points, from);
    assertOpen(way, points, leaveAt, given);
    const atOnce = ways.through(points, from);
    const waitS = (leaveAt - from) / 1000;
    assert.ok(atOnce.refusal ? waitS > 0 : waitS + way.durationS <= atOnce.durationS + 1);
  });
  fc.assert(property, RUNS);
});
