import { fileURLToPath } from 'node:url';

const options = {
  casing: 'snake_case',
  migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url)),
};

/**
 * Opens and migrates PostgreSQL at `url`, or else the embedded database in `folder` (in memory
 * without one). Answers `{ db, pool, close }`; only a real server has a `pool`.
 */
export async function openDatabase({ url, folder, log }) {
  if (url) return (await import('./postgres.js')).openPostgres(url, options, log);
  return (await import('./embedded.js')).openEmbedded(folder, options);
}
