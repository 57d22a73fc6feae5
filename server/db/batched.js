import { setImmediate as afterThisTurn, setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH = 1000;
/** Without this pause between starts, a steady trickle of calls would keep a core busy with tiny batches. */
const PACE_MS = 8;

/**
 * Turns `work(items) -> results` into a function of one item. Calls that come while a batch is under
 * way share the next, so that an idle server adds no wait, and a busy one makes few round trips.
 * Items with the same `keyOf` go in batches of their own, in order.
 */
export function batched(work, keyOf) {
  let waiting = [];
  let isRunning = false;

  function takeBatch() {
    const [batch, later, keys] = [[], [], new Set()];
    for (const call of waiting) {
      const key = keyOf ? keyOf(call.item) : call;
      (batch.length < MAX_BATCH && !keys.has(key) ? batch : later).push(call);
      keys.add(key);
    }
    waiting = later;
    return batch;
  }

  async function run() {
    isRunning = true;
    while (waiting.length > 0) {
      await afterThisTurn();
      const [batch, startedAt] = [takeBatch(), performance.now()];
      try {
        const results = await work(batch.map(({ item }) => item));
        batch.forEach(({ resolve }, i) => resolve(results[i]));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
      const pauseMs = startedAt + PACE_MS - performance.now();
      if (waiting.length > 0 && pauseMs > 0) await sleep(pauseMs);
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isRunning) run();
    });
}
