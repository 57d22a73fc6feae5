import { and, isNotNull, isNull } from 'drizzle-orm';
import { VAT_PERCENT } from '#rules/fares.js';
import { readPeople } from '../accounts/driverCard.js';
import { vehicleReply } from '../accounts/replies.js';
import { trips } from './tables.js';

/** What an ended trip keeps of its day, whatever becomes of the driver, the car or the company. */
export async function snapshotOf(service, driverId) {
  const [driver] = driverId ? await readPeople(service, [driverId]) : [];
  return {
    driverName: driver?.name ?? null,
    vehicle: driver?.vehicle ? vehicleReply.parse(driver.vehicle) : null,
    vatPercent: VAT_PERCENT,
    company: service.settings.company,
  };
}

/** The first release kept no company details, and no migration knows them: they are settings. */
export const fillMissingCompany = ({ db, settings }) =>
  db
    .update(trips)
    .set({ company: settings.company })
    .where(and(isNotNull(trips.endedAt), isNull(trips.company)));
