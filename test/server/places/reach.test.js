import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { openRegion } from '#region/index.js';
import { refused, useWorld } from '../../support/sharedWorld.js';
import { scratchFolder, writeTinyRegion } from '../../support/tinyRegion.js';

const cacheDir = await scratchFolder();
const sourceDir = await writeTinyRegion(path.join(cacheDir, 'region'));
const world = useWorld({
  region: await openRegion({ sourceDir, cacheDir, parts: ['roads', 'places'] }),
});

test('search warns of the place that a quote would refuse as too far from a road', async () => {
  const rider = await world.rider();
  const find = async (text) => (await rider.get(`/addresses?q=${text}`)).results[0];
  const [pickup, drop] = [await find('marmottes'), await find('les+paris')];
  assert.deepEqual([pickup.detail, drop.detail], ['Megève', 'No access by car · Megève']);
  const { message } = await refused(rider.post('/quotes', { pickup, drop }), 'no_route');
  assert.match(message, /more than 1 km/);
});
