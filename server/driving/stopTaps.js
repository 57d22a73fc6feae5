import { withStopTap } from '#rules/stops.js';
import { Refusal } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { lockTrip } from '../trips/access.js';
import { refusalFor, updateTrip } from '../trips/move.js';
import { findTappedTrip, isStray, strayRefusal } from './strayTaps.js';

const FIELDS = { arrived: 'arrivedAt', left: 'leftAt' };

/** A driver reaches or leaves a stop. A tap that is repeated, or comes after the end, changes nothing. */
export const tapAtStop = (service, driver, id, { index, step, at }) =>
  inTransaction(service, async (tx) => {
    await findTappedTrip(tx, driver, id);
    const trip = await lockTrip(tx, id);
    if (isStray(trip, driver)) throw strayRefusal(trip, driver);
    if (!trip.startedAt) throw refusalFor(trip);
    const stop = trip.stops[index];
    if (!stop) throw new Refusal('wrong_step');
    if (trip.endedAt || stop[FIELDS[step]] || stop.leftAt) return trip;

    // A queued tap keeps its own time. One that cannot be true comes from a wrong clock.
    const now = tx.clock.now();
    const time = at && at <= now && at >= new Date(stop.arrivedAt ?? trip.startedAt) ? at : now;
    return updateTrip(tx, trip, `stop_${step}`, {
      by: driver,
      at: time,
      data: { index },
      stops: withStopTap(trip.stops, index, FIELDS[step], time),
    });
  });
