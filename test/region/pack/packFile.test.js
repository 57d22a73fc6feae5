import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readPack, writePack } from '#region/pack/packFile.js';
import { scratchFolder } from '../../support/tinyRegion.js';

const folder = await scratchFolder();
const sections = {
  odd: Uint8Array.of(1, 2, 3),
  wide: Float64Array.of(0.1, -2),
  slice: Int32Array.of(9, 8, 7).subarray(1),
  empty: new Uint16Array(),
  bytes: Buffer.from('Isère'),
  value: { names: ['Megève'], nothing: null },
};

test('a pack gives back its sections, under its own key only', async () => {
  const file = path.join(folder, 'whole.pack');
  assert.equal(await readPack(file, 'key'), null);
  await writePack(file, 'key', sections);
  assert.deepEqual(await readPack(file, 'key'), sections);
  assert.equal(await readPack(file, 'other key'), null);
});

test('a pack with any byte changed, or cut anywhere, is not used', async () => {
  const file = path.join(folder, 'damaged.pack');
  await writePack(file, 'key', sections);
  const whole = await readFile(file);
  for (let at = 0; at < whole.length; at += 3) {
    for (const damaged of [whole.with(at, whole[at] ^ 1), whole.subarray(0, at)]) {
      await writeFile(file, damaged);
      assert.equal(await readPack(file, 'key'), null);
    }
  }
});
