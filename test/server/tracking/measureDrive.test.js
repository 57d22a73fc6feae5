import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import polyline from '@mapbox/polyline';
import { measureForPricing, routeChanged } from '#rules/fares.js';
import { metresBetween } from '#rules/geo.js';
import { measurePath } from '#rules/path.js';
import { measureTrace } from '#server/tracking/measureDrive.js';
import { blurred, fixesAlong, moved, wayThrough } from '../../support/drives.js';
import { seededRandom } from '../../support/random.js';
import { openStarter, openStreets, skipWithoutStreets } from '../../support/region.js';
import {
  ANNECY,
  CHAMONIX,
  CLUSES,
  COMBLOUX,
  FLAINE,
  GENEVA_AIRPORT,
  MEGEVE,
  NICE,
} from '../../support/spots.js';

const START = Date.UTC(2027, 6, 1, 9);
const SEEDS = Number(process.env.SEEDS ?? 2);
const BOURG_DOISANS = { lat: 45.0553, lng: 6.03 };
const ALPE_DHUEZ = { lat: 45.0924, lng: 6.06994 };
const SALLANCHES = { lat: 45.9365, lng: 6.6307 };
const BONNEVILLE = { lat: 46.0783, lng: 6.4075 };
const GENEVA_CENTRE = { lat: 46.2036, lng: 6.1545 };
const ST_JULIEN = { lat: 46.1443, lng: 6.0813 };
const TRIPS = [
  [MEGEVE, GENEVA_AIRPORT],
  [CLUSES, FLAINE],
  [BOURG_DOISANS, ALPE_DHUEZ],
  [ANNECY, CHAMONIX],
];

const later = (fixes, seconds) => fixes.map((fix) => ({ ...fix, seconds: fix.seconds + seconds }));
const middleOf = (fixes) => fixes.length >> 1;
const everyFiveSeconds = (fix, count) =>
  Array.from({ length: count }, (_, i) => ({ ...fix, seconds: fix.seconds + 5 * (i + 1) }));

function withHalt(fixes, index, halt) {
  return [...fixes.slice(0, index + 1), ...halt, ...later(fixes.slice(index + 1), 5 * halt.length)];
}

/** Each turns the fixes of a faultless drive into what a phone might send of it. */
const HARMLESS = {
  'hairpins every 5 s': (fixes) => fixes,
  'a 12 km tunnel': (fixes) => fixes.filter(({ seconds }) => seconds < 60 || seconds > 860),
  'a fix frozen all through a tunnel': (fixes) =>
    fixes.map((fix, i) =>
      i > 12 && i < 160 ? { ...fixes[12], seconds: fix.seconds, exact: true } : fix,
    ),
  'signal lost for the second half': (fixes) => fixes.slice(0, middleOf(fixes)),
  'a fix frozen for the second half': (fixes) =>
    fixes.map((fix, i) =>
      i < middleOf(fixes) ? fix : { ...fixes[middleOf(fixes)], seconds: fix.seconds, exact: true },
    ),
  'no signal for the first half': (fixes) => fixes.slice(middleOf(fixes)),
  'an hour parked with a wandering fix': (fixes, random) => {
    let [north, east] = [0, 0];
    const halt = everyFiveSeconds(fixes[middleOf(fixes)], 720).map((fix) => {
      [north, east] = [north, east].map((m) => 0.97 * m + 40 * random.gaussian());
      return moved(fix, north, east);
    });
    return withHalt(fixes, middleOf(fixes), halt);
  },
  'one fix 20 km off': (fixes) =>
    fixes.with(middleOf(fixes), moved(fixes[middleOf(fixes)], 20_000)),
  'a last fix 20 km off': (fixes) => fixes.with(-1, moved(fixes.at(-1), 20_000)),
  'half a minute of fixes 20 km off': (fixes) =>
    fixes.map((fix, i) => (i > 40 && i < 47 ? moved(fix, 0, -20_000) : fix)),
  'a fix every five minutes': (fixes) => fixes.filter((_, i) => i % 60 === 59),
  'sparse fixes, one of them 20 km off': (fixes) =>
    fixes.filter((_, i) => i % 60 === 59).map((fix, i) => (i === 1 ? moved(fix, 0, -20_000) : fix)),
  'slow traffic': (fixes) => fixes.map((fix) => ({ ...fix, seconds: fix.seconds * 6 })),
  'no fix at all': () => [],
  'a phone left at the pickup': (fixes) => everyFiveSeconds(fixes[0], 200),
};

function measuringOn(open) {
  let region;
  before(async () => (region = await open(['roads', 'places'])));
  const way = (...stops) => wayThrough(region.roads, stops);

  /** Measures `fixes` against the quote between two ends. The taps are in seconds. */
  async function measure(
    [pickup, drop],
    fixes,
    { seed = 1, startS = 0, endS = fixes.at(-1).seconds, answer, stops = [] } = {},
  ) {
    const route = way(pickup, ...stops, drop);
    const trip = {
      ...measureForPricing(route),
      pickupLat: pickup.lat,
      pickupLng: pickup.lng,
      dropLat: drop.lat,
      dropLng: drop.lng,
      stops,
      routePolyline: polyline.encode(route.path.points.map(({ lat, lng }) => [lat, lng])),
      startedAt: new Date(START + startS * 1000),
    };
    const random = seededRandom(seed);
    const trace = fixes.map((fix) => {
      const at = START + fix.seconds * 1000;
      return { ...(fix.exact ? fix : blurred(fix, random, 10)), at, phoneAt: at };
    });
    const driven = await measureTrace(region, [], trip, trace, START + endS * 1000, answer);
    return {
      ...driven,
      changed: Boolean(driven) && routeChanged(trip.distanceKm, driven.distanceKm),
    };
  }

  function assertMeasured(driven, { distanceM, durationS }) {
    const report = `${JSON.stringify(driven)} for ${distanceM} m and ${durationS} s`;
    assert.ok(driven.changed, report);
    assert.ok(Math.abs((driven.distanceKm * 1000) / distanceM - 1) < 0.05, report);
    assert.ok(Math.abs((driven.durationMin * 60) / durationS - 1) < 0.1, report);
  }

  for (const [name, spoil] of Object.entries(HARMLESS)) {
    test(`the quote stands with ${name}`, async () => {
      for (const ends of TRIPS) {
        const fixes = fixesAlong(way(...ends).path);
        for (let seed = 1; seed <= SEEDS; seed++) {
          const sent = spoil(fixes, seededRandom(seed));
          const endS = Math.max(fixes.at(-1).seconds, sent.at(-1)?.seconds ?? 0);
          const driven = await measure(ends, sent, { seed, endS });
          assert.equal(driven.changed, false, JSON.stringify({ ends, seed, driven }));
        }
      }
    });
  }

  test('a real detour is measured along the roads, whatever else went wrong', async () => {
    const detours = [
      [MEGEVE, CHAMONIX, GENEVA_AIRPORT],
      [MEGEVE, FLAINE, CHAMONIX],
      [ANNECY, CLUSES, MEGEVE, ANNECY, CLUSES],
    ];
    const mishaps = [
      'hairpins every 5 s',
      'a 12 km tunnel',
      'one fix 20 km off',
      'an hour parked with a wandering fix',
    ];
    for (const stops of detours) {
      const driven = way(...stops);
      for (const mishap of mishaps) {
        for (let seed = 1; seed <= SEEDS; seed++) {
          const fixes = HARMLESS[mishap](fixesAlong(driven.path), seededRandom(seed));
          assertMeasured(await measure([stops[0], stops.at(-1)], fixes, { seed }), driven);
        }
      }
    }
  });

  test("a detour's minutes are the router's, however slow the traffic", async () => {
    const driven = way(MEGEVE, FLAINE, CHAMONIX);
    assertMeasured(
      await measure([MEGEVE, CHAMONIX], fixesAlong(driven.path, { speed: 4 })),
      driven,
    );
  });

  test('going back for a passport counts, though the car never leaves the route', async () => {
    const driven = way(MEGEVE, SALLANCHES, MEGEVE, GENEVA_AIRPORT);
    assertMeasured(await measure([MEGEVE, GENEVA_AIRPORT], fixesAlong(driven.path)), driven);
  });

  test('a real early stop is measured to where the rider got out', async () => {
    const driven = way(MEGEVE, CLUSES);
    const fixes = fixesAlong(driven.path);
    assertMeasured(await measure([MEGEVE, GENEVA_AIRPORT], fixes), driven);
    // The same, when the tap reaches us after the fixes of the drive home.
    const waited = [...fixes, ...everyFiveSeconds(fixes.at(-1), 20)];
    const home = later(fixesAlong(way(CLUSES, FLAINE).path), waited.at(-1).seconds);
    const endS = fixes.at(-1).seconds + 50;
    assertMeasured(await measure([MEGEVE, GENEVA_AIRPORT], [...waited, ...home], { endS }), driven);
  });

  test('doubling back on the hairpins of Alpe d’Huez counts', async () => {
    const ends = [BOURG_DOISANS, ALPE_DHUEZ];
    const climb = way(...ends);
    for (const speed of [8, 11]) {
      const up = fixesAlong(climb.path, { speed });
      const [km3, km8] = [3000, 8000].map((metres) => Math.round(metres / speed / 5));
      const fixes = [...up.slice(0, km8), ...up.slice(km3, km8).reverse(), ...up.slice(km3)];
      const driven = await measure(
        ends,
        fixes.map((fix, i) => ({ ...fix, seconds: 5 * (i + 1) })),
      );
      assert.ok(
        driven.changed && Math.abs(driven.distanceKm - climb.distanceM / 1000 - 10) < 2.5,
        JSON.stringify(driven),
      );
    }
  });

  test('a ride abandoned after 336 m is measured like one abandoned after 902 m', async () => {
    const ends = [MEGEVE, GENEVA_AIRPORT];
    const ride = fixesAlong(way(...ends).path, { speed: 8 });
    for (const metres of [336, 902]) {
      for (const answer of [undefined, 'got_out_here']) {
        const driven = await measure(ends, ride.slice(0, Math.round(metres / 40)), { answer });
        assert.ok(driven.distanceKm < 1.5, JSON.stringify({ metres, answer, driven }));
      }
    }
  });

  test('the driver’s answer settles a "Complete" far from the drop-off', async () => {
    const ends = [MEGEVE, CHAMONIX];
    const frozen = HARMLESS['a fix frozen for the second half'](fixesAlong(way(...ends).path));
    assert.equal((await measure(ends, frozen, { answer: 'got_out_here' })).changed, true);
    const half = frozen.slice(0, middleOf(frozen));
    assert.equal((await measure(ends, half, { answer: 'position_wrong' })).changed, false);
  });

  test('a day out is measured through its stops, with the minutes at each', async () => {
    const stops = [CHAMONIX, FLAINE];
    function tour(...points) {
      const fixes = [];
      points.slice(1).forEach((point, i) => {
        fixes.push(...later(fixesAlong(way(points[i], point).path), fixes.at(-1)?.seconds ?? 0));
        if (stops.includes(point)) fixes.push(...everyFiveSeconds(fixes.at(-1), 720));
      });
      return fixes;
    }
    const measureTour = (fixes) => measure([MEGEVE, MEGEVE], fixes, { stops });
    const hours = ({ stays }) => stays.map((minutes) => minutes && Math.round(minutes / 6) / 10);

    const whole = tour(MEGEVE, ...stops, MEGEVE);
    const asBooked = await measureTour(whole);
    assert.deepEqual([asBooked.changed, hours(asBooked)], [false, [1, 1]]);

    const unheard = await measureTour(whole.filter((fix) => metresBetween(fix, FLAINE) > 5000));
    assert.deepEqual([unheard.changed, hours(unheard)], [false, [1, null]]);

    const cutShort = await measureTour(tour(MEGEVE, CHAMONIX, MEGEVE));
    assert.deepEqual(hours(cutShort), [1, 0]);
    assertMeasured(cutShort, way(MEGEVE, CHAMONIX, MEGEVE));
  });

  test('taps dated by a slow clock neither add the approach nor cut the ride short', async () => {
    const approach = fixesAlong(way(SALLANCHES, MEGEVE).path);
    const ride = later(fixesAlong(way(MEGEVE, CHAMONIX).path), approach.at(-1).seconds);
    const taps = { startS: approach.at(-1).seconds - 600, endS: ride.at(-1).seconds - 600 };
    assert.equal((await measure([MEGEVE, CHAMONIX], [...approach, ...ride], taps)).changed, false);
  });

  test('a driver who forgets to tap "Complete" does not charge for driving away', async () => {
    const ride = fixesAlong(way(MEGEVE, COMBLOUX).path);
    const unloading = everyFiveSeconds(ride.at(-1), 20);
    const away = later(fixesAlong(way(COMBLOUX, CHAMONIX).path), unloading.at(-1).seconds);
    assert.equal(
      (await measure([MEGEVE, COMBLOUX], [...ride, ...unloading, ...away])).changed,
      false,
    );
  });

  test('the city and the bypass at Geneva cost the same', async () => {
    for (const via of [GENEVA_CENTRE, ST_JULIEN]) {
      for (const ends of [
        [GENEVA_AIRPORT, BONNEVILLE],
        [BONNEVILLE, GENEVA_AIRPORT],
      ]) {
        const fixes = fixesAlong(way(ends[0], via, ends[1]).path);
        assert.equal((await measure(ends, fixes)).changed, false, JSON.stringify({ via, ends }));
      }
    }
  });

  test('fixes that fly over the mountains tell nothing', async () => {
    const ends = [CLUSES, FLAINE];
    const flight = fixesAlong(measurePath(ends), { speed: 60 });
    assert.ok(metresBetween(flight.at(-1), FLAINE) < 1);
    assert.equal((await measure(ends, flight)).changed, false);
  });

  test('a five-hour trip with a detour is measured in turns with other work', async () => {
    const driven = way(MEGEVE, CHAMONIX, ANNECY, ALPE_DHUEZ, NICE);
    let turns = 0;
    let timer = setImmediate(function count() {
      turns += 1;
      timer = setImmediate(count);
    });
    const measured = await measure([MEGEVE, NICE], fixesAlong(driven.path, { speed: 25 }));
    clearImmediate(timer);
    assertMeasured(measured, driven);
    assert.ok(turns >= 3);
  });
}

describe('on the starter region', () => measuringOn(openStarter));
describe('at street level', { skip: skipWithoutStreets }, () => measuringOn(openStreets));
