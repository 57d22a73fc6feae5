import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { SECOND } from '#rules/time.js';
import { SetupError } from '../base/setupError.js';
import { Pool } from './pool.js';

const MIGRATION_LOCK = 7473;
const CONNECTIONS = 19;
const HEARTBEAT = 4 * SECOND;

/** A connection that only listens would never notice a silence, so it asks something now and then. */
async function connectListener(listeners) {
  const client = await listeners.connect();
  const beat = () => client.query('select').catch(() => clearInterval(timer));
  const timer = setInterval(beat, HEARTBEAT).unref();
  return client;
}

export async function openPostgres(url, { casing, migrationsFolder }, log) {
  const [pool, listeners] = [CONNECTIONS, 1].map((max) =>
    new Pool({
      connectionString: url,
      max,
      connectionTimeoutMillis: 5 * SECOND,
      // The server must also let go of the locks of a connection that we have lost.
      onConnect: (client) => client.query(`set idle_in_transaction_session_timeout = '10s'`),
    }).on('error', (err) => log.warn({ err }, 'database connection lost')),
  );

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
  return {
    db: drizzle({ client: pool, casing }),
    pool,
    relayPool: { query: pool.query.bind(pool), connect: () => connectListener(listeners) },
    close: () => Promise.all([pool.end(), listeners.end()]),
  };
}
