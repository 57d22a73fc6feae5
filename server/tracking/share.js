import { randomBytes } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { hasEnded } from '#rules/tripStates.js';
import { hashSecret } from '../accounts/sessions.js';
import { Refusal } from '../base/refusal.js';
import { deleteRowsWith } from '../db/rows.js';
import { shareRoom } from '../realtime/live.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { shareLinks } from './tables.js';

/** Only its hash is stored, like a session's, so each call makes a new link. */
export async function shareTrip({ db }, trip) {
  if (hasEnded(trip.status)) throw new Refusal('trip_ended');
  const token = randomBytes(24).toString('base64url');
  await db.insert(shareLinks).values({ tokenHash: hashSecret(token), tripId: trip.id });
  return { token, path: `/share/${token}` };
}

/** Ends every link to a trip, and hangs up on those who are watching. */
export async function stopSharing(service, trip) {
  await deleteRowsWith(service, shareLinks.tripId, trip.id);
  service.live.disconnect(shareRoom(trip.id));
}

/** The trip that a link shows, while it has not ended. */
export async function findSharedTrip({ db }, token) {
  if (typeof token !== 'string') return null;
  const [row] = await db
    .select({ trip: trips })
    .from(shareLinks)
    .innerJoin(trips, eq(trips.id, shareLinks.tripId))
    .where(and(eq(shareLinks.tokenHash, hashSecret(token)), tripIsOpen));
  return row?.trip ?? null;
}
