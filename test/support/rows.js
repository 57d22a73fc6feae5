import { sql } from 'drizzle-orm';

/** Each table's `name`, and the list of the `columns` that can be written. */
export async function listTables(db) {
  const { rows } = await db.execute(sql`
    select relname as name, string_agg(quote_ident(attname), ', ') as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname`);
  return rows;
}

/** Every row, by table. */
export async function saveRows(db) {
  const tables = {};
  for (const { name } of await listTables(db)) {
    const { rows } = await db.execute(sql`select to_json(t) as row from ${sql.identifier(name)} t`);
    tables[name] = rows.map(({ row }) => row);
  }
  return tables;
}

/** Puts a few saved rows into empty tables. */
export const loadRows = (db, tables) =>
  db.transaction(async (tx) => {
    // The tables come in no order, so foreign keys are not checked.
    await tx.execute(sql`set local session_replication_role = replica`);
    for (const { name, columns } of await listTables(tx)) {
      if (tables[name].length === 0) continue;
      const [table, list] = [sql.identifier(name), sql.raw(columns)];
      await tx.execute(sql`insert into ${table} (${list}) select ${list}
        from json_populate_recordset(null::${table}, ${JSON.stringify(tables[name])}::text::json)`);
    }
    await tx.execute(
      sql`select setval(sequencename::text, 1000) from pg_sequences where schemaname = 'public'`,
    );
  });
