import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { moneyText } from '../base/wording.js';
import { notify } from '../notifications/notify.js';
import { tellRider } from '../notifications/reactions.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { watchFlight } from './lateFlights.js';

/** From further than this, "Arrived" is more likely a slip than a car that is about to turn up. */
const NEARLY_THERE_M = 5000;

/** The rider hears "arrived" only when it is so. Where it may be, they hear that too. */
export async function tellOfArrival(tx, trip, { data }) {
  const mayBeThere = data.answer === 'position_wrong' || data.distanceM <= NEARLY_THERE_M;
  if (!trip.awayAtArrival) await notify(tx, trip.riderId, 'driver_arrived', { trip });
  else if (mayBeThere) await notify(tx, trip.riderId, 'driver_arrived.unsure', { trip });
}

export function tellOfCancellation(tx, trip, event) {
  if (!trip.noShow || trip.cancelFee === 0) return tellRider('trip_cancelled')(tx, trip, event);
  const details = (language) => ({ fee: moneyText(trip.cancelFee, language) });
  return notify(tx, trip.riderId, 'trip_cancelled.no_show', { trip, details });
}

/** Makes a reaction that puts a driver's doing before the operators, with the event's data. */
export const alertsOfDriver =
  (kind) =>
  (tx, trip, { by, data }) =>
    raiseAlert(tx, kind, {
      tripId: trip.id,
      driverId: by.role === 'driver' ? by.id : trip.driverId,
      data,
    });

export const tellDriverOfRecording = (tx, trip, { data }) =>
  notify(tx, data.driverId, 'ride_recorded', { trip });

/** Once a trip has ended, what threatened it needs neither an operator nor an e-mail. */
export async function closeIncidents(tx, trip) {
  await clearAlerts(tx, ['closed_road', 'distant_tap'], { tripId: trip.id });
  await markTripNewsSeen(tx, trip.id, [
    'car_late',
    'flight_delayed',
    'road_closed',
    'waiting_ending',
  ]);
  await watchFlight(tx, trip);
}
