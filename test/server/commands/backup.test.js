import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { createTestDatabase, skipWithoutPostgres } from '../../support/database.js';
import { assertSettled } from '../../support/invariants.js';
import { createClient } from '../../support/people.js';
import { reread } from '../../support/sharedWorld.js';
import { createWorld } from '../../support/world.js';

test(
  'a restored backup keeps sessions, trips, holds and deadlines',
  { skip: skipWithoutPostgres },
  async (t) => {
    const original = await createWorld();
    const rider = await original.rider();
    const trip = await original.book(rider);
    const dump = execFileSync('pg_dump', [
      '--format=custom',
      original.service.settings.databaseUrl,
    ]);
    await original.close();

    const copy = await createTestDatabase();
    execFileSync('pg_restore', ['--no-owner', `--dbname=${copy.url}`], { input: dump });
    const restored = await createWorld({ settings: { databaseUrl: copy.url } });
    t.after(() => restored.close().then(copy.drop));
    const sameRider = createClient(restored.send, rider.token);
    assert.deepEqual(await reread(sameRider, trip), trip);
    await restored.advance(300);
    assert.equal((await reread(sameRider, trip)).status, 'no_driver');
    await assertSettled(restored.service);
  },
);
