import assert from 'node:assert/strict';
import { rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { RegionError, openRegion } from '#region/index.js';
import { scratchFolder, writeTinyRegion } from '../support/tinyRegion.js';

const root = await scratchFolder();

async function setUp(name) {
  const sourceDir = await writeTinyRegion(path.join(root, name));
  const cacheDir = path.join(root, `${name}-cache`);
  async function open() {
    const progress = [];
    const onProgress = ({ fraction }) => progress.push(fraction);
    const region = await openRegion({ sourceDir, cacheDir, onProgress, parts: ['places'] });
    return { progress, finds: (text) => region.places.search(text).results[0]?.name };
  }
  return { sourceDir, cacheDir, open };
}

test('a pack is built once, and again when it is damaged or its sources change', async () => {
  const { sourceDir, cacheDir, open } = await setUp('cache');
  const together = await Promise.all([open(), open()]);
  assert.deepEqual(
    together.map(({ finds }) => finds('marmottes')),
    Array(2).fill('Hôtel des Marmottes'),
  );
  const builders = together.filter(({ progress }) => progress.some((done) => done > 0 && done < 1));
  assert.equal(builders.length, 1);
  assert.deepEqual((await open()).progress, []);

  await truncate(path.join(cacheDir, 'streets', 'places.pack'), 5000);
  assert.equal((await open()).finds('marmottes'), 'Hôtel des Marmottes');

  await writeTinyRegion(sourceDir, { hotel: 'Hôtel des Bouquetins' });
  assert.equal((await open()).finds('bouquetins'), 'Hôtel des Bouquetins');
});

const DAMAGE = [
  ['adresses-73.csv.gz', 'missing', (file) => rm(file)],
  ['adresses-74.csv.gz', 'cut short', (file) => truncate(file, 60)],
  ['tiny.osm.pbf', 'cut short', (file) => truncate(file, 150)],
  ['tiny.osm.pbf', 'empty', (file) => truncate(file, 0)],
  ['communes-5m.geojson.gz', 'a web page', (file) => writeFile(file, '<html>Not found</html>')],
  ['departements-5m.geojson.gz', 'without features', (file) => writeFile(file, gzipSync('{}'))],
];
for (const [i, [name, how, damage]] of DAMAGE.entries()) {
  test(`${name} is named when it is ${how}, with the way to mend it`, async () => {
    const { sourceDir, open } = await setUp(`damage-${i}`);
    await damage(path.join(sourceDir, name));
    await assert.rejects(open, (error) => {
      assert.ok(error instanceof RegionError, error.stack);
      assert.ok(error.message.includes(name), error.message);
      assert.match(error.message, /download/i);
      return true;
    });
  });
}

test('a folder that does not exist is named', async () => {
  const opening = openRegion({ sourceDir: path.join(root, 'nowhere'), cacheDir: root });
  await assert.rejects(opening, { name: 'RegionError', message: /nowhere.*REGION_DIR/ });
});
