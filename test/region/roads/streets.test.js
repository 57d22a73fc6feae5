import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AIRPORTS } from '#region/area/airports.js';
import { RESORTS } from '#region/places/resorts.js';
import { metresBetween } from '#rules/geo.js';
import { openStreets, skipWithoutStreets } from '../../support/region.js';
import { pointsOf } from './asciiMap.js';

const GENEVA_CENTRE = { lat: 46.2045, lng: 6.145 };

test("Geneva's transfers take the bypass, not the city", { skip: skipWithoutStreets }, async () => {
  const { roads } = await openStreets(['roads']);
  const { kerb } = AIRPORTS.find(({ code }) => code === 'GVA');
  const names = [
    'Morzine',
    'Avoriaz',
    'Les Gets',
    'Samoëns',
    'Megève',
    'La Clusaz',
    'Chamonix',
    'Flaine',
  ];
  for (const name of names) {
    const resort = RESORTS.find((candidate) => candidate.name.startsWith(name));
    for (const route of [roads.route(kerb, resort), roads.route(resort, kerb)]) {
      assert.ok(
        pointsOf(route).every((point) => metresBetween(point, GENEVA_CENTRE) > 2500),
        name,
      );
    }
  }
});
