import { and, count, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { after, DAY } from '#rules/time.js';
import { asDriverCard } from '../accounts/driverCard.js';
import { readUser } from '../accounts/users.js';
import { Refusal } from '../base/refusal.js';
import { tripIsOpen } from '../trips/open.js';
import { minutesLate, wasOnTime } from '../trips/punctuality.js';
import { trips } from '../trips/tables.js';

const PUNCTUALITY_DAYS = 90;

async function readPunctuality({ db, clock }, driverId) {
  const [counts] = await db
    .select({
      pickups: count(),
      onTime: count(sql`nullif(${wasOnTime}, false)`),
    })
    .from(trips)
    .where(
      and(
        eq(trips.driverId, driverId),
        gt(trips.endedAt, after(clock.now(), -PUNCTUALITY_DAYS * DAY)),
        isNotNull(minutesLate),
      ),
    );
  return { days: PUNCTUALITY_DAYS, ...counts };
}

export async function readDriverFile(service, id) {
  const driver = await readUser(service, id);
  if (driver.role !== 'driver') throw new Refusal('not_found');
  return {
    ...driver,
    rating: asDriverCard(driver).rating,
    punctuality: await readPunctuality(service, id),
    comingTrips: await service.db.$count(trips, and(eq(trips.driverId, id), tripIsOpen)),
  };
}
