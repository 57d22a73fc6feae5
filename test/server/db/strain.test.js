import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createLog } from '#server/base/log.js';
import { inTransaction } from '#server/db/transaction.js';
import { createTestDatabase, skipWithoutPostgres } from '../../support/database.js';
import { eventually } from '../../support/eventually.js';
import { startFlakyLink } from '../../support/flakyLink.js';
import { createWorld } from '../../support/world.js';

describe('connections to PostgreSQL', { skip: skipWithoutPostgres }, () => {
  let database, link, world, other;
  before(async () => {
    database = await createTestDatabase();
    link = await startFlakyLink(database.url);
    const open = (databaseUrl) =>
      createWorld({ settings: { databaseUrl }, log: createLog('silent') });
    [world, other] = [await open(link.url), await open(database.url)];
  });
  // Closing waits for every connection, so a leaked one would hang here.
  after(async () => {
    await Promise.all([world.close(), other.close()]);
    link.close();
    await database.drop();
  });

  async function hearsOtherInstance() {
    let heard = false;
    once(world.service.live.io, 'tell').then(() => (heard = true));
    await eventually(() => other.service.live.toOperators('roads') || heard);
  }

  test('a slow query is not taken for a dead connection', async () => {
    const { rows } = await world.service.db.execute(sql`select 1 as one from pg_sleep(4)`);
    assert.deepEqual(rows, [{ one: 1 }]);
  });

  test('those that go silent are dropped, with the locks that they held', async () => {
    const rider = await world.rider();
    const stuck = inTransaction(world.service, async ({ db }) => {
      await db.execute(sql`select from users for update`);
      link.silence();
      await db.execute(sql`select`);
    });
    await assert.rejects(stuck);
    assert.equal((await rider.patch('/me', { name: 'Ana' })).name, 'Ana');
    await hearsOtherInstance();
  });

  test('those that are cut go back to the pool', async () => {
    const { db, pool } = world.service;
    for (let cuts = 0; cuts < 25; cuts += 1) {
      await eventually(() => db.execute(sql`select`));
      link.cut();
      await db.transaction(async () => {}).catch(() => {});
    }
    await hearsOtherInstance();
    await eventually(() => pool.idleCount === pool.totalCount);
  });
});
