import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertConsistent, assertSettled } from '../support/invariants.js';
import { createActions } from '../support/modelActions.js';
import { seededRandom } from '../support/random.js';
import { useWorld } from '../support/sharedWorld.js';

// MODEL_STEPS=100000 makes a long run, and MODEL_SEED another one.
const STEPS = Number(process.env.MODEL_STEPS ?? 1000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const EPISODE = 500;

const world = useWorld();

for (let seed = FIRST_SEED; seed < FIRST_SEED + STEPS / EPISODE; seed += 1) {
  test(`random actions, clock moves and gateway faults keep trips and money right (seed ${seed})`, async () => {
    const random = seededRandom(seed);
    const { act, reached } = await createActions(world, random);
    for (let step = 0; step < EPISODE; step += 1) {
      await (random.chance(0.2) ? Promise.all([act(), act()]) : act());
      await assertConsistent(world.service);
    }

    world.service.gateway.injectFaults();
    await world.advance(2 * 3600);
    await assertSettled(world.service);
    // A run in which nothing much happened would prove nothing.
    for (const status of ['scheduled', 'accepted', 'completed', 'cancelled'])
      assert.ok(reached.has(status), status);
  });
}
