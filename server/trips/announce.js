import { OPERATORS, shareRoom, userRoom } from '../realtime/live.js';

/** Tells everybody concerned to read the trip again, once the transaction has committed. */
export function announceTrip(tx, trip, formerDriverId) {
  const people = [...new Set([trip.riderId, trip.driverId, formerDriverId])].filter(Boolean);
  tx.afterCommit(({ live }) => {
    live.to([OPERATORS, ...people.map(userRoom)], 'trip', { tripId: trip.id });
    live.to(shareRoom(trip.id), 'trip');
  }, `announce ${trip.id} ${people}`);
}
