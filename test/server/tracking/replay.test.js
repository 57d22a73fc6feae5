import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carAt, decodePath } from '#rules/path.js';
import { routeOfCar } from '#server/tracking/carRoute.js';
import { openStreets, skipWithoutStreets } from '../../support/region.js';
import { GLIDE, replayer } from '../../support/replay.js';

/** The Lacets de Montvernier, whose legs lie about twice the noise apart. */
async function openLacets() {
  const { roads } = await openStreets(['roads']);
  const ends = [
    { lat: 45.3143, lng: 6.3385 },
    { lat: 45.322, lng: 6.342 },
  ];
  return { roads, path: decodePath(roads.route(...ends).polyline) };
}

test(
  'the drawn car never hops or runs ahead up the Lacets',
  { skip: skipWithoutStreets },
  async () => {
    const { roads, path } = await openLacets();
    const replay = replayer(roads, path);
    for (let seed = 0; seed < 100; seed++) {
      const { hops, isEverAhead } = replay(seed).drawnBy(GLIDE);
      assert.deepEqual({ seed, hops, isEverAhead }, { seed, hops: 0, isEverAhead: false });
    }
  },
);

test(
  'a route planned on the Lacets does not begin on the hairpin above',
  { skip: skipWithoutStreets },
  async () => {
    const { roads, path } = await openLacets();
    for (let alongM = 0; alongM < path.lengthM - 100; alongM += 20) {
      const car = { ...carAt(path, alongM), at: 0 };
      const way = routeOfCar({ roads, closed: [] }, car, null, path.points.at(-1));
      const skippedM = path.lengthM - alongM - (way.path.lengthM - way.track.alongM);
      assert.ok(skippedM < 50, `${skippedM} m skipped at ${alongM}`);
    }
  },
);
