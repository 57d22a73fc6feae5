import { setImmediate as afterThisTurn, setTimeout as sleep } from 'node:timers/promises';
import pTimeout from 'p-timeout';

/** A crowd goes in several batches at once, so that the database works on one while we do another. */
const FULL_BATCH = 100;
const MOST_AT_ONCE = 3;
/** Without this pause between starts, a steady trickle of calls would keep a core busy with tiny batches. */
const PACE_MS = 8;
/** A batch that takes longer may be on a dead connection, and must not hold up the calls behind it. */
const PATIENCE_MS = 500;

/**
 * Turns `work(items) -> results` into a function of one item. Calls that come while a batch is under
 * way share the next, so that an idle server adds no wait, and a busy one makes few round trips.
 * Items with the same `keyOf` are worked on one after the other, in order.
 */
export function batched(work, keyOf = () => Symbol()) {
  let waiting = [];
  let runners = 0;
  const busyKeys = new Set();

  const needsMoreThan = (count) => waiting.length > (count * FULL_BATCH) / 2;

  function takeBatch() {
    const [batch, later] = [[], []];
    for (const call of waiting) {
      const fits = batch.length < FULL_BATCH && !busyKeys.has(call.key);
      if (fits) busyKeys.add(call.key);
      (fits ? batch : later).push(call);
    }
    waiting = later;
    return batch;
  }

  async function answer(batch) {
    try {
      const results = await work(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, i) => resolve(results[i]));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    for (const { key } of batch) busyKeys.delete(key);
    if (runners === 0 && waiting.length > 0) run();
  }

  async function run() {
    runners++;
    do {
      await afterThisTurn();
      const [batch, startedAt] = [takeBatch(), performance.now()];
      // Whatever is left waits for a key that another batch holds, and that one carries on.
      if (batch.length === 0) break;
      await pTimeout(answer(batch), { milliseconds: PATIENCE_MS, message: false });
      const pauseMs = startedAt + PACE_MS - performance.now();
      if (waiting.length > 0 && pauseMs > 0) await sleep(pauseMs);
    } while (needsMoreThan(runners - 1));
    runners--;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, key: keyOf(item), resolve, reject });
      if (runners < MOST_AT_ONCE && needsMoreThan(runners)) run();
    });
}
