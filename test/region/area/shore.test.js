import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShapes, packShapes } from '#region/area/polygons.js';
import { shoreMarginOf } from '#region/area/shore.js';

const land = (west, south, east, north) => [
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ],
];
const EVIAN_TO_THE_BORDER = land(6.5, 46.3, 6.803, 46.4);
const CAP_D_AIL = land(7.39, 43.722, 7.409, 43.735);

test('outlines that stop at the shore gain 400 m of water, and no land', () => {
  const marginAt = openShapes(packShapes([shoreMarginOf([EVIAN_TO_THE_BORDER, CAP_D_AIL])]));
  for (const [name, lat, lng, isInside] of [
    ['a jetty at Évian', 46.403, 6.59, true],
    ['the open lake', 46.405, 6.59, false],
    ['Swiss Saint-Gingolph', 46.392, 6.806, false],
    ['the land to the south', 46.299, 6.59, false],
    ['the harbour of Cap-d’Ail', 43.72, 7.405, true],
    ['Monaco', 43.728, 7.412, false],
  ]) {
    assert.equal(marginAt({ lat, lng }) >= 0, isInside, name);
  }
});

test('outlines that reach out to sea gain nothing', () => {
  assert.deepEqual(shoreMarginOf([land(7.2, 43.69, 7.3, 43.75)]), []);
});
