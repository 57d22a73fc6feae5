import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../base/setupError.js';

const MIGRATION_LOCK = 7473;

export async function openPostgres(url, { casing, migrationsFolder }, log) {
  const pool = new pg.Pool({ connectionString: url, max: 20, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));

  const client = await pool.connect().catch((error) => {
    throw new SetupError(`Cannot reach PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Instances that start together take turns, and the later ones find nothing to do.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    // Closing the connection gives the lock back.
    client.release(true);
  }
  return { db: drizzle({ client: pool, casing }), pool, close: () => pool.end() };
}
