import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { batched } from '#server/db/batched.js';
import { seededRandom } from '../../support/random.js';

const numbers = (count) => Array.from({ length: count }, (_, i) => i);

test('calls made together share a batch, and each gets its own answer', async () => {
  const batches = [];
  const double = batched(async (items) => {
    batches.push(items);
    return items.map((item) => 2 * item);
  });
  assert.deepEqual(await Promise.all([1, 2, 2].map((item) => double(item))), [2, 4, 4]);
  assert.deepEqual(batches, [[1, 2, 2]]);
});

test('a failed batch fails its own calls, and the next is still worked on', async () => {
  const echo = batched(
    async (items) => (items.includes('bad') ? Promise.reject(new Error('down')) : items),
    () => 'one key',
  );
  const [first, second] = await Promise.allSettled([echo('bad'), echo('good')]);
  assert.deepEqual([first.reason.message, second.value], ['down', 'good']);
});

test('a crowd goes in overlapping batches, yet each key’s items go singly and in order', async () => {
  const random = seededRandom(8);
  const [busy, lastDone] = [new Set(), new Map()];
  let overlaps = 0;
  const submit = batched(
    async (items) => {
      if (busy.size > 0) overlaps++;
      for (const { key, serial } of items) {
        assert.ok(!busy.has(key) && serial > (lastDone.get(key) ?? -1), `item ${serial}`);
        busy.add(key);
        lastDone.set(key, serial);
      }
      await sleep(random.between(1, 12));
      for (const { key } of items) busy.delete(key);
      return items.map(({ serial }) => serial);
    },
    ({ key }) => key,
  );

  const [keys, serials, answers] = [numbers(400), numbers(3000), []];
  for (const serial of serials) {
    answers.push(submit({ key: random.pick(keys), serial }));
    if (random.chance(0.005)) await sleep(random.between(1, 20));
  }
  assert.deepEqual(await Promise.all(answers), serials);
  assert.ok(overlaps > 0);
});

test('a batch that hangs holds up only its own calls', async () => {
  const echo = batched((items) => (items.includes('lost') ? new Promise(() => {}) : items));
  echo('lost');
  await sleep(10);
  assert.equal(await echo('next'), 'next');
});
