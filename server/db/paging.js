import { asc, desc, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '#rules/limits.js';

/**
 * Keyset paging on a time column and the table's id, so that a late page costs what the first does.
 * Give `where`, `orderBy` and `limit` to the query, and its rows to `cut`.
 */
export function pageBy(table, timeKey, { cursor, newestFirst = false }) {
  const [epochMs, id] = cursor?.split('_') ?? [];
  const direction = newestFirst ? desc : asc;
  return {
    where:
      cursor &&
      sql`(${table[timeKey]}, ${table.id}) ${sql.raw(newestFirst ? '<' : '>')}
        (to_timestamp(${epochMs}::numeric / 1000)::timestamptz(3), ${id}::uuid)`,
    orderBy: [direction(table[timeKey]), direction(table.id)],
    limit: PAGE_SIZE + 1,
    cut(found) {
      const rows = found.slice(0, PAGE_SIZE);
      const last = rows.at(-1);
      const next = found.length > PAGE_SIZE ? `${last[timeKey].getTime()}_${last.id}` : null;
      return { rows, next };
    },
  };
}
