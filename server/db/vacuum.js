import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'drizzle-orm';

/**
 * The embedded database has no autovacuum. Without this its tables would only grow, and its planner,
 * with no statistics, would sort whole tables where an index serves.
 */
export async function vacuumEmbedded({ db, pool }) {
  if (pool) return;
  const { rows: grown } = await db.execute(sql`
    select relname from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      and pg_relation_size(oid) / 8192 > relpages * 1.25 + 8`);
  for (const { relname } of grown) {
    await db.execute(sql`vacuum (analyze) ${sql.identifier(relname)}`);
    await yieldToRequests();
  }
}
