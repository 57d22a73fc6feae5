/** Inserts the row and answers it. If its id is there already, it answers that row, unchanged. */
export async function insertOnce(db, table, values) {
  const [row] = await db
    .insert(table)
    .values(values)
    .onConflictDoUpdate({ target: table.id, set: { id: table.id } })
    .returning();
  return row;
}
