import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import semver from 'semver';

const read = (file) => readFileSync(new URL(`../${file}`, import.meta.url), 'utf8');

test('every package runs on the oldest Node that the README promises', () => {
  const oldest = semver.minVersion(JSON.parse(read('package.json')).engines.node).version;
  assert.ok(read('README.md').includes(`Node ${oldest} `));
  const tooNew = ['package-lock.json', 'app/package-lock.json']
    .flatMap((lock) => Object.entries(JSON.parse(read(lock)).packages))
    .filter(([, { engines }]) => !semver.satisfies(oldest, engines?.node ?? '*'));
  assert.deepEqual(
    tooNew.map(([name]) => name),
    [],
  );
});

test('lint holds the order of the server’s folders', async () => {
  const eslint = new ESLint();
  const isAllowed = async (folder, source) =>
    (await eslint.lintText(source, { filePath: `server/${folder}/new.js` }))[0].errorCount === 0;
  assert.ok(await isAllowed('dispatch', `import '../trips/move.js';`));
  for (const source of [
    `import '../dispatch/offers.js';`,
    `export * from '#server/payments/settle.js';`,
    `await import('../booking/book.js');`,
  ])
    assert.ok(!(await isAllowed('trips', source)), source);
});
