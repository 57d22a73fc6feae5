import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { readFile, readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { downloadFile } from '#region/download/downloadFile.js';
import { scratchFolder } from '../../support/tinyRegion.js';

const MONDAY = { etag: '"monday"', bytes: Buffer.alloc(1000, 'Monday map') };
const TUESDAY = { etag: '"tuesday"', bytes: Buffer.alloc(1000, 'Tuesday') };

/** Serves an edition as a web server does, and hangs up once the client has it up to `cutAt`. */
const serve =
  ({ etag, bytes }, { cutAt, hasRanges = true } = {}) =>
  ({ headers }, response, client) => {
    const isRest = hasRanges && headers.range && headers['if-range'] === etag;
    const from = isRest ? Number(headers.range.match(/\d+/)) : 0;
    response.writeHead(isRest ? 206 : 200, {
      'content-length': bytes.length - from,
      ...(etag && { etag }),
      ...(isRest && { 'content-range': `bytes ${from}-${bytes.length - 1}/${bytes.length}` }),
    });
    if (!cutAt) return response.end(bytes.subarray(from));
    response.write(bytes.subarray(from, cutAt));
    client.once('progress', () => response.destroy());
  };
const refuse = (status, headers) => (_, response) => response.writeHead(status, headers).end();

async function setUp(t, answers) {
  const [ranges, pauses] = [[], []];
  const client = new EventEmitter();
  const server = createServer((request, response) => {
    ranges.push(request.headers.range);
    answers.shift()(request, response, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());

  const folder = await scratchFolder();
  async function download(file = path.join(folder, 'map.pbf')) {
    await downloadFile(`http://127.0.0.1:${server.address().port}/map.pbf`, file, {
      onProgress: () => client.emit('progress'),
      wait: async (ms) => pauses.push(ms / 1000),
    });
    assert.deepEqual(await readdir(folder), ['map.pbf']);
    return readFile(file);
  }
  return { download, ranges, pauses, folder };
}

for (const [how, edition] of [
  ['with', MONDAY],
  ['without', { bytes: MONDAY.bytes }],
]) {
  test(`a file cut at 90 % goes on from there, ${how} an ETag`, async (t) => {
    const { download, ranges } = await setUp(t, [serve(edition, { cutAt: 900 }), serve(edition)]);
    assert.deepEqual(await download(), MONDAY.bytes);
    assert.deepEqual(ranges, [undefined, 'bytes=900-']);
  });
}

test('it starts again if the file has changed, or the server has no ranges', async (t) => {
  const changed = await setUp(t, [serve(MONDAY, { cutAt: 900 }), serve(TUESDAY)]);
  assert.deepEqual(await changed.download(), TUESDAY.bytes);
  const plain = await setUp(t, [
    serve(MONDAY, { cutAt: 900 }),
    serve(MONDAY, { hasRanges: false }),
  ]);
  assert.deepEqual(await plain.download(), MONDAY.bytes);
  const shrunk = await setUp(t, [serve(MONDAY, { cutAt: 900 }), refuse(416), serve(TUESDAY)]);
  assert.deepEqual(await shrunk.download(), TUESDAY.bytes);
});

test('a line that keeps dropping gets there, as long as each try gains ground', async (t) => {
  const drops = Array.from({ length: 9 }, (_, i) => serve(MONDAY, { cutAt: 100 * (i + 1) }));
  const { download } = await setUp(t, [...drops, serve(MONDAY)]);
  assert.deepEqual(await download(), MONDAY.bytes);
});

test('tries are spread over minutes, and the next run keeps what they got', async (t) => {
  const answers = [serve(MONDAY, { cutAt: 900 }), ...Array(5).fill(refuse(503)), serve(MONDAY)];
  const { download, pauses, ranges } = await setUp(t, answers);
  await assert.rejects(download(), { name: 'RegionError', message: /503/ });
  assert.deepEqual(pauses, [2, 10, 30, 60, 120]);
  assert.deepEqual(await download(), MONDAY.bytes);
  assert.equal(ranges.at(-1), 'bytes=900-');
});

test('Retry-After is obeyed, in seconds or as a date, and one of hours is reported', async (t) => {
  const { download, pauses } = await setUp(t, [
    refuse(429, { 'retry-after': '45' }),
    refuse(503, { 'retry-after': new Date(Date.now() + 600_000).toUTCString() }),
    refuse(429, { 'retry-after': '7200' }),
  ]);
  await assert.rejects(download(), /429.*again in 120 minutes/);
  assert.equal(pauses[0], 45);
  assert.ok(pauses[1] > 500 && pauses[1] <= 600, String(pauses[1]));
});

test('a disk that takes no file is not tried again', async (t) => {
  const { download, pauses, folder } = await setUp(t, [serve(MONDAY)]);
  await assert.rejects(download(path.join(folder, 'gone', 'map.pbf')), /ENOENT/);
  assert.deepEqual(pauses, []);
});
