import { eq, sql } from 'drizzle-orm';
import { withdrawOffersOf } from './offers.js';
import { presence } from '../tracking/tables.js';

export async function goOffline(tx, driverId) {
  await tx.db
    .update(presence)
    .set({ online: false, version: sql`${presence.version} + 1` })
    .where(eq(presence.driverId, driverId));
  await withdrawOffersOf(tx, driverId);
}
