import assert from 'node:assert/strict';
import { chmod, mkdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { RegionError, openRegion } from '#region/index.js';
import { listBlobs } from '#region/osm/blobs.js';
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

const rewritten = (change) => async (file) =>
  writeFile(file, gzipSync(change(gunzipSync(await readFile(file)).toString())));
const halved = rewritten((text) => text.slice(0, text.length / 2));
const replacing = (from, to) => rewritten((text) => text.replace(from, to));

test('the owner is told of the address rows that a build leaves out', async () => {
  const { sourceDir, cacheDir } = await setUp('odd-row');
  const addOddRow = rewritten((text) => {
    const [header, row] = text.split('\n');
    return [header, row, row.replace('Rue Haute', ''), ...Array(30).fill(row)].join('\n');
  });
  await addOddRow(path.join(sourceDir, 'adresses-73.csv.gz'));
  const asides = [];
  const onProgress = ({ aside }) => aside && asides.push(aside);
  await openRegion({ sourceDir, cacheDir, onProgress, parts: ['places'] });
  assert.match(asides.join('\n'), /^in adresses-73\.csv\.gz, 1 of its 32 .* line 3\..*$/);
});

async function cutAfterNodes(file) {
  const [{ position, length }] = await listBlobs(file);
  await truncate(file, position + length);
}

const DAMAGE = [
  ['adresses-74.csv.gz', 'cut in half and zipped again', halved, /cut short/],
  ['communes-5m.geojson.gz', 'cut before its end', rewritten((text) => text.slice(0, -2))],
  [
    'communes-5m.geojson.gz',
    'given words for coordinates',
    replacing('6.55', '"east"'),
    /Megève.*numbers/,
  ],
  [
    'departements-5m.geojson.gz',
    'given null for a coordinate',
    replacing('45.8', 'null'),
    /numbers/,
  ],
  [
    'departements-5m.geojson.gz',
    'given metres for degrees',
    replacing('6.55', '975000'),
    /longitude/,
  ],
  ['tiny.osm.pbf', 'cut between two blocks', cutAfterNodes, /cut short/],
  ['adresses-73.csv.gz', 'missing', (file) => rm(file)],
  ['adresses-74.csv.gz', 'cut short', (file) => truncate(file, 60)],
  ['tiny.osm.pbf', 'cut short', (file) => truncate(file, 150)],
  ['tiny.osm.pbf', 'empty', (file) => truncate(file, 0)],
  ['communes-5m.geojson.gz', 'a web page', (file) => writeFile(file, '<html>Not found</html>')],
  ['departements-5m.geojson.gz', 'without features', (file) => writeFile(file, gzipSync('{}'))],
];
for (const [i, [name, how, damage, cause = /./]] of DAMAGE.entries()) {
  test(`${name} is named when it is ${how}, with the way to mend it`, async () => {
    const { sourceDir, open } = await setUp(`damage-${i}`);
    await damage(path.join(sourceDir, name));
    await assert.rejects(open, (error) => {
      assert.ok(error instanceof RegionError, error.stack);
      assert.ok(error.message.includes(name), error.message);
      assert.match(error.message, cause);
      assert.match(error.message, /download/i);
      return true;
    });
  });
}

test('a folder that does not exist is named', async () => {
  const opening = openRegion({ sourceDir: path.join(root, 'nowhere'), cacheDir: root });
  await assert.rejects(opening, { name: 'RegionError', message: /nowhere.*REGION_DIR/ });
});

const NOBODY = 65534;

test(
  'a cache folder that cannot be written stops the start at once',
  { timeout: 20_000, skip: !process.geteuid },
  async (t) => {
    const { cacheDir, open } = await setUp('read-only');
    await mkdir(path.join(cacheDir, 'streets'), { recursive: true });
    await chmod(path.join(cacheDir, 'streets'), 0o555);
    if (process.geteuid() === 0) {
      // Permissions do not bind root.
      await chmod(root, 0o755);
      process.seteuid(NOBODY);
      t.after(() => process.seteuid(0));
    }
    await assert.rejects(open, {
      name: 'RegionError',
      message: /read-only-cache.*EACCES.*writable.*CACHE_DIR/,
    });
  },
);
