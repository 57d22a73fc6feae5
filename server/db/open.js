import { fileURLToPath } from 'node:url';

export const MIGRATIONS = fileURLToPath(new URL('./migrations', import.meta.url));

/**
 * Opens and migrates PostgreSQL at `url`, or else the embedded database in `folder` (in memory
 * without one). Answers `{ db, close }`. A real server also has a `pool`, and a `relayPool` for the socket adapter.
 */
export async function openDatabase({ url, folder, cacheDir, log, migrationsFolder = MIGRATIONS }) {
  const options = { casing: 'snake_case', migrationsFolder, cacheDir };
  if (url) return (await import('./postgres.js')).openPostgres(url, options, log);
  return (await import('./embedded.js')).openEmbedded(folder, options);
}
