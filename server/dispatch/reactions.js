import { WITH_DRIVER } from '#rules/tripStates.js';
import { schedule } from '../jobs/queue.js';
import { withdrawOfferFor } from './offers.js';
import { wakeSearchesNear } from './wake.js';

export const search = (tx, trip) => schedule(tx, 'dispatch', trip.id);

export async function withdrawOffer(tx, trip, { before }) {
  if (before.status === 'searching') await withdrawOfferFor(tx, trip.id);
}

/** The driver who had the trip is free for the searches that are waiting. */
export function offerDriverMore(tx, trip, { before }) {
  if (WITH_DRIVER.includes(before.status))
    tx.afterCommit((service) => wakeSearchesNear(service, before.driverId));
}
