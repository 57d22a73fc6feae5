import { group } from 'd3-array';
import { eq, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { idsOf } from '../db/rows.js';
import { trips } from '../trips/tables.js';
import { isOnline, tripLineOf, viewLeg, viewOpenLegs } from './legViews.js';
import { spanOf, toInstant } from './minutes.js';
import { isOwnTrip, readPlan } from './snapshot.js';

const spanBetween = (from, to) => ({ from: toInstant(from), to: toInstant(to) });

const doneLegs = ({ done, shift }, { travel }) =>
  done.map((trip, i) =>
    viewLeg({ trip, empty: travel(done[i - 1]?.to ?? shift.base, trip.from, trip.at) }),
  );

function rowOf(driver, days, plan) {
  const whole = spanBetween(plan.from, plan.to);
  const isShown = ({ from, to }) => from < whole.to && to > whole.from;
  const inShifts = days.filter(({ hours }) => hours);
  return {
    ...driver,
    vehicleClass: driver.vehicle?.class ?? null,
    seats: driver.vehicle?.seats ?? null,
    plate: driver.vehicle?.plate ?? null,
    online: isOnline(driver, plan.now),
    absent: days.some(({ isAbsent, shift }) => isAbsent && shift.to > plan.now),
    shifts: inShifts
      .map(({ hours: { id, from, to, base } }) => ({
        id,
        ...spanBetween(from, to),
        baseAddress: base.address,
      }))
      .filter(isShown),
    legs: days
      .flatMap((day) => [...doneLegs(day, plan), ...viewOpenLegs(day)])
      .filter(({ pickupAt, freeAt }) => isShown({ from: pickupAt, to: freeAt })),
    homeDrives: inShifts
      .filter(({ isBusy, home }) => isBusy && home.empty > 0 && home.arriveAt < Infinity)
      .map(({ home }) => spanBetween(home.arriveAt - home.empty, home.arriveAt))
      .filter(isShown),
  };
}

async function addRiderNames({ db }, lines) {
  const rows = await db
    .select({ id: trips.id, name: sql`coalesce(${trips.passenger} ->> 'name', ${users.name})` })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.riderId))
    .where(inArray(trips.id, idsOf(lines)));
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  for (const line of lines) line.riderName = names.get(line.id);
}

/** One date for the desk: a row for each driver, and the trips that have none. */
export async function readTimeline(service, date) {
  const plan = await readPlan(service, { ...spanOf(date), wholeFleet: true });
  const daysOf = group(plan.days, ({ driver }) => driver.id);
  const drivers = plan.diaries.map(({ driver }) =>
    rowOf(driver, daysOf.get(driver.id) ?? [], plan),
  );
  const unplanned = plan.unplaced.filter((trip) => isOwnTrip(plan, trip)).map(tripLineOf);
  const placed = drivers.flatMap(({ legs }) => legs.map(({ trip }) => trip));
  await addRiderNames(service, [...placed, ...unplanned]);
  return {
    date,
    ...spanBetween(plan.from, plan.to),
    pace: plan.paceAt(plan.from),
    drivers,
    unplanned,
  };
}
