import { and, eq } from 'drizzle-orm';
import { MAX_SAVED_PLACES } from '#rules/limits.js';
import { lockUser } from '../accounts/users.js';
import { insertOnce } from '../db/insertOnce.js';
import { inTransaction } from '../db/transaction.js';
import { found, Refusal } from '../base/refusal.js';
import { isServed } from '../trips/journey.js';
import { places } from './tables.js';

const isPlaceOf = (userId, id) => and(eq(places.id, id), eq(places.userId, userId));

// Not in SQL, where the order depends on how the database was set up.
const alphabet = new Intl.Collator('fr', { sensitivity: 'base', numeric: true });

export async function listPlaces({ db }, userId) {
  const saved = await db.select().from(places).where(eq(places.userId, userId)).orderBy(places.id);
  return saved.sort((a, b) => alphabet.compare(a.label, b.label));
}

export const savePlace = (service, userId, place) =>
  inTransaction(service, async (tx) => {
    if (!isServed(tx.region, place)) throw new Refusal('outside_area');
    await lockUser(tx, userId);
    if ((await listPlaces(tx, userId)).length >= MAX_SAVED_PLACES)
      throw new Refusal('limit_reached', { max: MAX_SAVED_PLACES });
    return insertOnce(tx.db, places, { userId, ...place });
  });

export const renamePlace = async ({ db }, userId, id, label) =>
  found(await db.update(places).set({ label }).where(isPlaceOf(userId, id)).returning());

export async function removePlace({ db }, userId, id) {
  found(await db.delete(places).where(isPlaceOf(userId, id)).returning());
}
