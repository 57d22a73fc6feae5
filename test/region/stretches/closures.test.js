import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import polyline from '@mapbox/polyline';
import { AIRPORTS } from '#region/area/airports.js';
import { RESORTS } from '#region/places/resorts.js';
import { readTable } from '#region/places/table.js';
import { STRETCHES } from '#region/stretches/index.js';
import { metresBetween } from '#rules/geo.js';
import { CLOSED_IN, CROSSINGS, PREFECTURES, SCENIC, stop } from '../../support/crossings.js';
import { openStarter, openStreets, skipWithoutStreets } from '../../support/region.js';

const TOWNS = readTable(new URL('../../../region/starter/towns.csv', import.meta.url));
const WITH_A_ROAD = STRETCHES.filter(({ id }) => CROSSINGS[id]);

const bothWays = (a, b) => [
  [a, b],
  [b, a],
];
const nearestM = (lines, point) =>
  Math.min(
    ...lines
      .flatMap((line) => polyline.decode(line))
      .map(([lat, lng]) => metresBetween({ lat, lng }, point)),
  );

function closuresHold(open) {
  let roads;
  before(async () => ({ roads } = await open(['roads'])));
  const route = (from, to, closed) => roads.route(from, to, { closed });

  test('Val d’Isère to Bonneval is about 30 km in July and over 200 km in January', () => {
    const km = (closed) => route(...CROSSINGS.iseran.map(stop), closed).distanceM / 1000;
    assert.ok(Math.abs(km(CLOSED_IN.July) - 30) < 2);
    assert.ok(km(CLOSED_IN.January) > 200);
  });

  for (const stretch of WITH_A_ROAD) {
    const { id, name, season } = stretch;
    const ends = CROSSINGS[id].map(stop);
    const others = CLOSED_IN.July.filter((other) => other !== id);

    test(`${name} is driven when open, and not when closed`, () => {
      const trips = SCENIC.has(id)
        ? [
            [ends[0], stretch],
            [stretch, ends[1]],
          ]
        : bothWays(...ends);
      for (const trip of trips) {
        const [open, shut] = [route(...trip, others), route(...trip, [...others, id])];
        assert.ok(open.stretches.includes(id));
        if (shut.refusal) assert.equal(shut.stretch, id);
        else
          assert.ok(
            !SCENIC.has(id) && !shut.stretches.includes(id) && shut.polyline !== open.polyline,
          );
      }
    });

    if (!season) continue;
    test(`in January the two sides of ${name} are joined another way`, () => {
      for (const trip of bothWays(...ends)) {
        const { refusal, stretches, distanceM } = route(...trip, CLOSED_IN.January);
        assert.equal(refusal, undefined);
        assert.deepEqual(
          stretches.filter((used) => CLOSED_IN.January.includes(used)),
          [],
        );
        // A side road round a gate would make the detour about as short as the pass.
        if (!SCENIC.has(id)) assert.ok(distanceM > 1.15 * route(...trip, others).distanceM);
      }
    });
  }

  test('Morzine to Avoriaz stays open in winter, and touches no pass', () => {
    const trip = CROSSINGS['avoriaz-road'].map(stop);
    assert.ok(route(...trip, CLOSED_IN.January).distanceM < 15_000);
    assert.deepEqual(route(...trip, []).stretches, ['avoriaz-road']);
  });

  test('a closed road cuts off the resort at its end', () => {
    for (const id of [
      'avoriaz',
      'flaine',
      'val-thorens',
      'tignes',
      'la-plagne',
      'les-deux-alpes',
    ]) {
      const closed = [...CLOSED_IN.January, `${id}-road`];
      assert.equal(route(...CROSSINGS[`${id}-road`].map(stop), closed).stretch, `${id}-road`);
    }
  });

  test('a refusal names the road whose opening would help, not a pass that is shut all winter', () => {
    for (const [to, id] of [
      ['Flaine', 'flaine-road'],
      ['Bonneval-sur-Arc', 'val-d-isere-road'],
    ]) {
      const { stretch, stretches } = route(stop("Val-d'Isère"), stop(to), [
        ...CLOSED_IN.January,
        id,
      ]);
      assert.deepEqual([stretch, stretches], [id, [id]]);
    }
  });

  test('every resort road that an airport transfer takes to a main resort is found by its name', () => {
    for (const name of [
      'Chamonix',
      'Morzine',
      'Megève',
      'Avoriaz',
      'La Clusaz',
      'Samoëns',
      'Flaine',
    ]) {
      const { stretches } = route(stop('Geneva airport'), stop(name), CLOSED_IN.January);
      const accesses = STRETCHES.filter(
        ({ id, kind }) => kind === 'access' && stretches.includes(id),
      );
      assert.ok(accesses.length > 0, name);
      for (const { id, serves } of accesses) assert.ok(serves.includes(name), `${id}: ${name}`);
    }
  });

  test('a table of times equals timesTo, whichever closures were asked for before', () => {
    const nextDoor = RESORTS.slice(0, 15).map(({ lat, lng }) => ({ lat: lat + 2e-4, lng }));
    const points = [
      ...RESORTS.slice(0, 30),
      ...nextDoor,
      ...STRETCHES.slice(0, 4),
      { lat: 48, lng: 2 },
    ];
    const cars = points.map((point, i) => (i % 3 ? point : { ...point, heading: 7 * i }));
    for (const closed of [[], [...CLOSED_IN.January, 'flaine-road'], []]) {
      const times = roads.travelTimes({ closed });
      for (const origins of [points, cars]) {
        const table = times.table(origins, points);
        points.forEach((to, j) => {
          const column = origins.map((_, i) => table[i * points.length + j]);
          assert.deepEqual(column, roads.timesTo(origins, to, { closed }));
        });
      }
    }
  });

  for (const [month, closed] of Object.entries(CLOSED_IN)) {
    const cutOff = (places, airports) =>
      places
        .filter((place) =>
          airports.some(({ kerb }) =>
            bothWays(place, kerb).some((trip) => route(...trip, closed).refusal),
          ),
        )
        .map(({ name }) => name);

    test(`in ${month} every resort and prefecture reaches every airport, and back`, () => {
      assert.deepEqual(cutOff([...RESORTS, ...PREFECTURES], AIRPORTS), []);
    });

    test(`in ${month} no town or village is cut off`, () => {
      assert.deepEqual(cutOff(TOWNS, AIRPORTS.slice(0, 1)), []);
    });
  }
}

describe('on the starter region', () => closuresHold(openStarter));

describe('on the street-level region', { skip: skipWithoutStreets }, () => {
  closuresHold(openStreets);

  test('each closure reaches every one of its gates', async () => {
    const { roads } = await openStreets(['roads']);
    const missed = WITH_A_ROAD.filter(({ id, gates }) => {
      const lines = roads.stretchLine(id);
      return gates.some((gate) => nearestM(lines, gate) > 100);
    });
    assert.deepEqual(
      missed.map(({ id }) => id),
      [],
    );
  });

  test('no route crosses the Parpaillon, which is a track', async () => {
    const { roads } = await openStreets(['roads']);
    const pass = STRETCHES.find(({ id }) => id === 'parpaillon');
    const way = roads.route(...pass.gates, { closed: CLOSED_IN.July });
    assert.ok(way.distanceM > 60_000);
  });
});
