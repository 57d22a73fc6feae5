import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { readByTrip } from '../db/rows.js';
import { findLeg } from './days.js';
import { toInstant } from './minutes.js';
import { readPlanAround } from './snapshot.js';
import { timeToLeave } from './timetable.js';

export const fields = {
  standing: z.enum(['confirmed', 'planned', 'no_car', 'no_shifts']).nullable(),
  leaveAt: z.date().nullable(),
  onlineBy: z.date().nullable(),
};

const isUnconfirmed = ({ status, driverId }) => status === 'scheduled' && !driverId;

const isYetToLeave = ({ status, driverId, scheduledFor }) =>
  driverId && scheduledFor && ['scheduled', 'accepted'].includes(status);

async function readStandings({ db }, ids) {
  const { rows } = await db.execute(sql`
    select id as "tripId", case
      when exists (select from reservations where trip_id = t.id and ended_at is null offset 0) then 'planned'
      when exists (
        select from shifts where "to" > midnight
          and "from" between midnight - interval '1 day' and midnight + interval '1 day') then 'no_car'
      else 'no_shifts' end as standing
    from trips t, date_trunc('day', pickup_at, 'Europe/Paris') midnight where id in ${ids}`);
  return rows;
}

function readDays(service, trips) {
  const [driverIds, times] = ['driverId', 'pickupAt'].map((key) => trips.map((trip) => trip[key]));
  return trips.length > 0 ? readPlanAround(service, driverIds, times) : { days: [] };
}

export async function read(service, user, trips) {
  const standings = await readByTrip(trips.filter(isUnconfirmed), (ids) =>
    readStandings(service, ids),
  );
  const plan = await readDays(service, user.role === 'rider' ? [] : trips.filter(isYetToLeave));
  return (trip) => {
    const { leg } = isYetToLeave(trip) ? findLeg(plan.days, trip.id) : {};
    const standing = standings.get(trip.id)?.standing ?? 'confirmed';
    return {
      standing: trip.status === 'scheduled' ? standing : null,
      leaveAt: toInstant(leg && (leg.leaveAt ?? timeToLeave(leg.trip, leg.empty, plan))),
      onlineBy: toInstant(leg?.onlineBy),
    };
  };
}
