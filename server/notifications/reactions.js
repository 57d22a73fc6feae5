import { notify } from './notify.js';
import { markTripNewsSeen } from './seen.js';

/** Makes a reaction that notifies one person, unless the event is their own doing. */
const tell = (whom) => (type) => async (tx, trip, event) => {
  const userId = whom(trip, event);
  if (userId && userId !== event.by.id) await notify(tx, userId, type, { trip });
};

export const tellRider = tell((trip) => trip.riderId);
export const tellDriver = tell((trip) => trip.driverId);
/** A ride that is recorded after the fact is no new work for its driver. */
export const tellNewDriver = tell((trip) => !trip.endedAt && trip.driverId);
export const tellFormerDriver = tell((trip, { before }) => before.driverId);
export const tellOfferedDriver = tell((trip, { data }) => data.driverId);

/** Makes a reaction that retires the trip's news of these types. */
export const retires =
  (...types) =>
  (tx, trip) =>
    markTripNewsSeen(tx, trip.id, types);
