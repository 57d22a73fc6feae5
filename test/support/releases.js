import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MIGRATIONS, openDatabase } from '#server/db/open.js';
import { createTestDatabase } from './database.js';
import { loadRows } from './rows.js';

/** What scripts/recordRelease.js kept of a released format version. */
export const readRelease = async (version) =>
  JSON.parse(await readFile(new URL(`releases/${version}.json`, import.meta.url)));

async function copyMigrations(count, folder) {
  await cp(MIGRATIONS, folder, { recursive: true });
  const file = path.join(folder, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(file));
  await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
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
