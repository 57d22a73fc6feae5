import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { MIGRATIONS, openDatabase } from '#server/db/open.js';
import { createTestDatabase } from './database.js';

/** What scripts/recordRelease.js kept of a released format version. */
export const readRelease = async (version) =>
  JSON.parse(await readFile(new URL(`releases/${version}.json`, import.meta.url)));

async function copyMigrations(count, folder) {
  await cp(MIGRATIONS, folder, { recursive: true });
  const file = path.join(folder, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(file));
  await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
}

const loadRows = (db, tables) =>
  db.transaction(async (tx) => {
    // The tables come in no order, so foreign keys are not checked.
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const [name, rows] of Object.entries(tables)) {
      const [table, columns] = [sql.identifier(name), sql.raw(await storedColumns(tx, name))];
      await tx.execute(
        sql`insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`,
      );
    }
    await tx.execute(
      sql`select setval(sequencename::text, 1000) from pg_sequences where schemaname = 'public'`,
    );
  });

async function storedColumns(db, table) {
  const { rows } = await db.execute(sql`
    select string_agg(quote_ident(column_name), ', ') as names from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`);
  return rows[0].names;
}

/** The database as that release left it, on disk. Answers the `settings` that open it, and `drop`. */
export async function restoreRelease({ migrations, tables }) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'mountain-ride-'));
  const { url, drop } = await createTestDatabase();
  const migrationsFolder = path.join(dataDir, 'migrations');
  await copyMigrations(migrations, migrationsFolder);
  const { db, close } = await openDatabase({
    url,
    folder: dataDir,
    log: console,
    migrationsFolder,
  });
  await loadRows(db, tables).finally(close);
  return {
    settings: { dataDir, databaseUrl: url },
    drop: () => Promise.all([drop(), rm(dataDir, { recursive: true })]),
  };
}
