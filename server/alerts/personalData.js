import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { tripsRiddenBy } from '../trips/access.js';
import { clearAlerts } from './alerts.js';
import { alerts } from './tables.js';

const isNoteOn = (service, id) =>
  and(
    isNotNull(alerts.note),
    or(
      eq(alerts.driverId, id),
      inArray(alerts.tripId, tripsRiddenBy(service, id)),
      eq(alerts.key, id),
    ),
  );

/** An operator's note may name the person. It is written for staff, and so is not exported. */
export async function erase(tx, { id }) {
  await tx.db.update(alerts).set({ note: '' }).where(isNoteOn(tx, id));
  await clearAlerts(tx, ['papers_expiring', 'papers_expired', 'papers_to_check'], { driverId: id });
}
