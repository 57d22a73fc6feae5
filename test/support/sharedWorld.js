import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';
import { sql } from 'drizzle-orm';
import { createPeople } from './people.js';
import { listTables } from './rows.js';
import { createWorld, START } from './world.js';

const tableNames = async ({ db }) => (await listTables(db)).map(({ name }) => name);

/** Far quicker than `truncate`, which makes new files. The replica role skips the foreign keys. */
async function emptyTables(service) {
  const deletes = (await tableNames(service)).map((name) => `delete from ${name};`).join(' ');
  await service.db.execute(
    sql.raw(`do $$ begin set local session_replication_role = replica; ${deletes} end $$`),
  );
}

/** One world for a test file, since a database is slow to start. Each test finds it empty. */
export function useWorld(options) {
  const world = {};
  before(async () => Object.assign(world, await createWorld(options)));
  beforeEach(async () => {
    const { service } = world;
    service.gateway.injectFaults();
    await service.jobs.drain();
    await emptyTables(service);
    service.mailer.sent.length = 0;
    service.clock.stopAt(START);
    Object.assign(world, createPeople(world.send));
  });
  after(() => world.close());
  return world;
}

/** Asserts that a call is refused with `code`, and answers the error, whose message has the reason. */
export async function refused(call, code) {
  const error = await call.then(
    () => assert.fail(`expected ${code}`),
    (failure) => failure,
  );
  assert.equal(error.code, code, error.message);
  return error;
}

export const notificationsOf = async (client) =>
  (await client.get('/notifications')).notifications.map(({ type }) => type).reverse();

export const reread = (client, trip) => client.get(`/trips/${trip.id}`);

/** Every row of every table as text, for tests of what must not be stored. */
export async function dumpDatabase({ service }) {
  const dumps = [];
  for (const name of await tableNames(service)) {
    const { rows } = await service.db.execute(sql.raw(`select t::text as row from ${name} t`));
    dumps.push(...rows.map(({ row }) => `${name} ${row}`));
  }
  return dumps;
}
