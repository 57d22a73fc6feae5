import { eq, or } from 'drizzle-orm';
import { trips } from '../trips/tables.js';
import { pageOfTrips } from '../views/lists.js';
import { tripReply, viewTrips } from '../views/trips.js';
import { SUBJECTS } from './personalData.js';

async function collectTrips(service, user) {
  const tookPart = or(eq(trips.riderId, user.id), eq(trips.driverId, user.id));
  const viewed = [];
  for (const ended of [false, true]) {
    let cursor;
    do {
      const { rows, next } = await pageOfTrips(service, { ended, cursor }, tookPart);
      viewed.push(...tripReply.array().parse(await viewTrips(service, user, rows)));
      cursor = next;
    } while (cursor);
  }
  return viewed;
}

/** All that we hold on a person, but for secrets and what belongs to others. */
export async function exportPersonalData(service, user) {
  const data = { exportedAt: service.clock.now() };
  for (const { collect } of SUBJECTS.toReversed())
    Object.assign(data, await collect?.(service, user));
  return { ...data, trips: await collectTrips(service, user) };
}
