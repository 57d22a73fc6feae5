import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { difference } from 'd3-array';
import { sql } from 'drizzle-orm';
import { MIGRATIONS } from '#server/db/open.js';
import { inTransaction } from '#server/db/transaction.js';
import { useWorld } from '../../support/sharedWorld.js';

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);

const world = useWorld();

const server = new URL('../../../server/', import.meta.url);
const modules = readdirSync(server)
  .map((folder) => new URL(`${folder}/tables.js`, server))
  .filter(existsSync);
const exported = (await Promise.all(modules.map((file) => import(file)))).flatMap(Object.values);
const snapshotOf = (tables) =>
  generateDrizzleJson({ ...tables }, undefined, undefined, 'snake_case');

/** Drizzle cannot declare an exclusion constraint (`x`), so those stand in the migrations alone. */
const CATALOGUE = sql`
  select concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable, column_default, generation_expression) as line
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
    and indexname not in (select conname from pg_constraint where contype = 'x')
  union all select conname || ' ' || pg_get_constraintdef(oid) from pg_constraint
    where connamespace = 'public'::regnamespace and contype not in ('n', 'x')
  order by 1`;

const catalogueOf = async (db) => (await db.execute(CATALOGUE)).rows.map(({ line }) => line);

test('the latest snapshot is that of the tables, none of which has an enum', async () => {
  const meta = path.join(MIGRATIONS, 'meta');
  const latest = readdirSync(meta).findLast((name) => name.endsWith('_snapshot.json'));
  const declared = snapshotOf(exported);
  assert.deepEqual(
    JSON.parse(readFileSync(path.join(meta, latest))).tables,
    JSON.parse(JSON.stringify(declared.tables)),
  );
  assert.deepEqual(declared.enums, {});
});

test('the migrations build exactly what the tables declare', async () => {
  const { db } = world.service;
  const migrated = await catalogueOf(db);
  let declared;
  const rebuild = db.transaction(async (tx) => {
    await tx.execute(sql`drop schema public cascade`);
    await tx.execute(sql`create schema public`);
    for (const statement of await generateMigration(snapshotOf([]), snapshotOf(exported)))
      await tx.execute(sql.raw(statement));
    declared = await catalogueOf(tx);
    tx.rollback();
  });
  await assert.rejects(rebuild, /Rollback/);
  assert.ok(declared.length > 100);
  assert.deepEqual(
    {
      undeclared: [...difference(migrated, declared)],
      unmigrated: [...difference(declared, migrated)],
    },
    { undeclared: [], unmigrated: [] },
  );
});

test('no outside call can be made inside a transaction', async () => {
  const { gateway, mailer, pushSender } = world.service;
  for (const call of [gateway.authorise, mailer.send, pushSender.send])
    await assert.rejects(
      inTransaction(world.service, () => call({})),
      /inside a transaction/,
    );
  await inTransaction(world.service, async (tx) => tx.afterCommit(() => mailer.send({ to: 'a' })));
  assert.deepEqual(mailer.sent, [{ to: 'a' }]);
});
