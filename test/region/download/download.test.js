import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { downloadRegion } from '#region/download/index.js';
import { openRegion } from '#region/index.js';
import { scratchFolder, writeTinyRegion } from '../../support/tinyRegion.js';

const root = await scratchFolder();
const published = await writeTinyRegion(path.join(root, 'published'), { hotel: 'Hôtel Nouveau' });

/** What the publisher does with the next requests for the OSM file, before it behaves again. */
let mishaps = [];
let requests = [];
const server = createServer(async (request, response) => {
  requests.push(request.url);
  const bytes = await readFile(path.join(published, path.basename(request.url)));
  const mishap = request.url.endsWith('.pbf') && mishaps.shift();
  if (mishap) mishap(response, bytes);
  else response.end(bytes);
}).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close().closeAllConnections());
const urls = (await readdir(published)).map(
  (name) => `http://127.0.0.1:${server.address().port}/${name}`,
);

const notFound = (response) => response.writeHead(404).end();
const webPage = (response) => response.end('<html>Down for maintenance</html>');
const hangUp = (response, bytes) =>
  response
    .writeHead(200, { 'content-length': bytes.length })
    .write(bytes.subarray(0, 40), () => response.destroy());

async function setUp(name, planned = []) {
  [mishaps, requests] = [planned, []];
  const home = path.join(root, name);
  const targetDir = await writeTinyRegion(path.join(home, 'region'), { hotel: 'Hôtel Ancien' });
  const map = () => readFile(path.join(targetDir, 'tiny.osm.pbf'));
  return {
    home,
    map,
    oldMap: await map(),
    options: { targetDir, cacheDir: path.join(home, 'cache'), urls, wait: async () => {} },
  };
}

test('a download outlives a dropped connection, replaces the region and leaves it built', async () => {
  const { home, options } = await setUp('success', [hangUp]);
  const fractions = [];
  await downloadRegion({ ...options, onProgress: ({ fraction }) => fractions.push(fraction) });
  assert.deepEqual([fractions[0], fractions.at(-1)], [0, 1]);
  assert.deepEqual(await readdir(home), ['cache', 'region']);

  const region = await openRegion({
    sourceDir: options.targetDir,
    cacheDir: options.cacheDir,
    onProgress: () => assert.fail('the packs should be ready'),
  });
  assert.equal(region.places.search('hotel nouveau').results[0].name, 'Hôtel Nouveau');
});

test('a failed download keeps the old region, and the next fetches only what it lacks', async () => {
  const { map, oldMap, options } = await setUp('refused', [notFound, notFound]);
  await assert.rejects(downloadRegion(options), {
    name: 'RegionError',
    message: /tiny\.osm\.pbf.*404.*unchanged/,
  });
  requests = [];
  await assert.rejects(downloadRegion(options), /404/);
  assert.deepEqual(requests, ['/tiny.osm.pbf']);
  assert.deepEqual(await map(), oldMap);
});

test('files that do not build are thrown away, and the old region kept', async () => {
  const { home, map, oldMap, options } = await setUp('damaged', [webPage]);
  await assert.rejects(downloadRegion(options), {
    name: 'RegionError',
    message: /tiny\.osm\.pbf.*unchanged/,
  });
  assert.deepEqual(await map(), oldMap);
  assert.deepEqual(await readdir(home), ['cache', 'region']);
});

test('a folder with other files in it is never replaced', async () => {
  const { options } = await setUp('foreign');
  await writeFile(path.join(options.targetDir, 'accounts.csv'), 'mine');
  await assert.rejects(downloadRegion(options), /accounts\.csv, which is not a map file/);
  assert.deepEqual(requests, []);
});
