import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { createWorld } from '../../support/world.js';

const world = await createWorld();
after(() => world.close());

const MEGEVE_TILE = '/map/tiles/10/530/364.pbf';
const get = (url, headers) => world.app.inject({ url, headers });

test('the style needs no account, and points back at the address that was asked', async () => {
  const style = (await get('/map/style.json?language=en', { host: '192.168.1.20:3000' })).json();
  assert.deepEqual(style.sources.region.tiles, [
    'http://192.168.1.20:3000/map/tiles/{z}/{x}/{y}.pbf',
  ]);
  assert.equal(style.glyphs, 'http://192.168.1.20:3000/map/fonts/{fontstack}/{range}.pbf');
  assert.match(JSON.stringify(style), /name_en/);
});

test('a tile is sent gzipped to those who accept it, and may be kept', async () => {
  const [zipped, plain] = [
    await get(MEGEVE_TILE, { 'accept-encoding': 'gzip, br' }),
    await get(MEGEVE_TILE),
  ];
  assert.equal(zipped.headers['content-encoding'], 'gzip');
  assert.equal(plain.headers['content-encoding'], undefined);
  assert.deepEqual(gunzipSync(zipped.rawPayload), plain.rawPayload);
  assert.match(plain.body, /Megève/);
  assert.match(zipped.headers['cache-control'], /^public, max-age=/);
  assert.match(zipped.headers.vary, /Origin, Accept-Encoding/);

  const again = await get(MEGEVE_TILE, { 'if-none-match': zipped.headers.etag });
  assert.deepEqual([again.statusCode, again.body], [304, '']);
});

test('an empty tile is 204, and numbers that are none are refused', async () => {
  assert.equal((await get('/map/tiles/10/1/1.pbf')).statusCode, 204);
  for (const url of ['/map/tiles/a/1/1.pbf', '/map/tiles/10/-1/1.pbf', '/map/fonts/Sans/all.pbf']) {
    const response = await get(url);
    assert.ok(
      response.statusCode >= 400 && response.statusCode < 500 && response.json().message,
      url,
    );
  }
});

test('glyphs that we lack are an empty file, not an error', async () => {
  const font = '/map/fonts/PlusJakartaSans_500Medium';
  const [latin, cyrillic] = [await get(`${font}/0-255.pbf`), await get(`${font}/1024-1279.pbf`)];
  assert.deepEqual([latin.statusCode, cyrillic.statusCode], [200, 200]);
  assert.ok(latin.rawPayload.length > 10_000 && cyrillic.rawPayload.length < 100);
});

test('the outside is a GeoJSON feature with the area cut out of it', async () => {
  const { type, geometry } = (await get('/map/outside.json')).json();
  assert.equal(type, 'Feature');
  assert.ok(geometry.coordinates[0].length > 1);
});
