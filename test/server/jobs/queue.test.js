import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { after } from '#rules/time.js';
import { inTransaction } from '#server/db/transaction.js';
import { claimDue, schedule } from '#server/jobs/queue.js';
import { useWorld } from '../../support/sharedWorld.js';

const world = useWorld();

test('a search is taken before older jobs, and a job whose instance died comes due again', async () => {
  const { service } = world;
  await inTransaction(service, async (tx) => {
    await schedule(tx, 'push', randomUUID(), world.in(1));
    await schedule(tx, 'dispatch', randomUUID(), world.in(2));
  });
  const claimAfter = async (ms) => {
    service.clock.stopAt(after(world.now(), ms));
    return (await claimDue(service, { limit: 1 })).map(({ kind }) => kind);
  };
  assert.deepEqual(await claimAfter(2000), ['dispatch']);
  assert.deepEqual(await claimAfter(0), ['push']);
  assert.deepEqual(await claimAfter(14_000), []);
  assert.deepEqual(await claimAfter(1000), ['dispatch']);
});
