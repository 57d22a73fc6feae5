import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { after } from '#rules/time.js';
import { inTransaction } from '#server/db/transaction.js';
import { claimDue, nextDeadline, schedule } from '#server/jobs/queue.js';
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
    return (await claimDue(service, 1)).map(({ kind }) => kind);
  };
  assert.deepEqual(await claimAfter(2000), ['dispatch']);
  assert.deepEqual(await claimAfter(0), ['push']);
  assert.deepEqual(await claimAfter(14_000), []);
  assert.deepEqual(await claimAfter(1000), ['dispatch']);
});

test('no sweep can take the work that a request is about to wait for', async () => {
  let swept;
  await inTransaction(world.service, async (tx) => {
    await schedule(tx, 'push', randomUUID());
    swept = await claimDue(tx, 1);
  });
  assert.deepEqual(swept, []);
  await world.service.jobs.drain();
  assert.equal(await nextDeadline(world.service), null);
});
