import { REMINDER_LEAD } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { lockTrip } from '../trips/access.js';
import { updateTrip } from '../trips/move.js';

const reminderTime = ({ pickupAt }) => after(pickupAt, -REMINDER_LEAD);

/** The `scheduled` job: the reminder, which is still owed to a rider whose driver has set off early. */
export const scheduledStep = (service, tripId) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    if (trip.endedAt || trip.startedAt || trip.reminded) return;
    const now = tx.clock.now();
    if (now < reminderTime(trip)) return reminderTime(trip);
    if (now < trip.pickupAt) await updateTrip(tx, trip, 'reminded', { reminded: true });
  });

export async function watchDeadlines(tx, trip) {
  if (!trip.reminded) await schedule(tx, 'scheduled', trip.id, reminderTime(trip));
}
