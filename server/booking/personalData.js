import { inArray } from 'drizzle-orm';
import { tripsRiddenBy } from '../trips/access.js';
import { confirmations } from './tables.js';

const sentFor = (service, riderId) =>
  inArray(confirmations.tripId, tripsRiddenBy(service, riderId));

export async function collect(service, { id }) {
  const { tripId, email, letters } = confirmations;
  return {
    confirmations: await service.db
      .select({ tripId, email, letters })
      .from(confirmations)
      .where(sentFor(service, id)),
  };
}

export const erase = (tx, { id }) => tx.db.delete(confirmations).where(sentFor(tx, id));
