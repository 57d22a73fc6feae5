import { and, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import { ROTA_DAYS } from '#rules/shifts.js';
import { after, DAY, HOUR, MINUTE } from '#rules/time.js';
import { idsOf, rowsWith } from '../db/rows.js';
import { dateOf, midnightOf } from './minutes.js';
import { daysOff, shifts, usualWeeks } from './tables.js';

// A driver's rota: the shifts that they entered one by one, and those made from their usual week.

/** A usual shift that the rest around an exception cuts shorter than this is left out. */
const SHORTEST_SHIFT = HOUR;

export const shiftsBetween = ({ db }, driverId, { from, to }) =>
  db
    .select()
    .from(shifts)
    .where(and(eq(shifts.driverId, driverId), gt(shifts.to, from), to && lt(shifts.from, to)))
    .orderBy(shifts.from);

export const withDate = (shift) => ({ ...shift, date: dateOf(shift.from) });

/** The instants of the Alpine clock times `from` and `to` on the day that starts at `midnight`. */
export function hoursOn(midnight, { from, to }) {
  const at = (day, time) => {
    const [hour, minute] = time.split(':').map(Number);
    return day.set({ hour, minute }).toJSDate();
  };
  return { from: at(midnight, from), to: at(midnight.plus({ days: to > from ? 0 : 1 }), to) };
}

export async function readRota(service, driverId) {
  const { db, clock, settings } = service;
  const [week = null] = await rowsWith(service, usualWeeks.driverId, driverId);
  const off = await db
    .select()
    .from(daysOff)
    .where(and(eq(daysOff.driverId, driverId), gte(daysOff.date, dateOf(clock.now()))))
    .orderBy(daysOff.date);
  return {
    shifts: (await shiftsBetween(service, driverId, { from: clock.now() })).map(withDate),
    week,
    daysOff: off.map(({ date }) => date),
    limits: settings.shifts,
  };
}

/** Cuts usual hours down to what the limits leave beside `others`, and across a change of the clocks. */
function trimmed(hours, others, { restMin, maxShiftMin }) {
  let [from, to] = [+hours.from, +hours.to];
  for (const other of others) {
    if (other.from <= hours.from) from = Math.max(from, +other.to + restMin * MINUTE);
    else to = Math.min(to, other.from - restMin * MINUTE);
  }
  return { from: new Date(from), to: new Date(Math.min(to, from + maxShiftMin * MINUTE)) };
}

function usualShifts(week, fixed, off, now, limits) {
  const taken = new Set([...off, ...fixed.map(({ from }) => dateOf(from))]);
  const today = midnightOf(dateOf(now));
  const made = [];
  // From yesterday, whose night shift may still be running.
  for (let days = -1; days <= ROTA_DAYS; days += 1) {
    const midnight = today.plus({ days });
    const usual = week.days.find(({ weekday }) => weekday === midnight.weekday);
    if (!usual || taken.has(midnight.toISODate())) continue;
    const hours = trimmed(hoursOn(midnight, usual), [...fixed, ...made.slice(-1)], limits);
    if (hours.to > now && hours.to - hours.from >= SHORTEST_SHIFT)
      made.push({ ...hours, driverId: week.driverId, base: week.base, usual: true });
  }
  return made;
}

const keyOf = ({ from, to, base }) => [+from, +to, base.lat, base.lng, base.address].join();

/** A shift that the usual week may make, change or take away. */
export const isRemade = (shift, now) => shift.usual && shift.to > now;

/** Makes a locked driver's usual shifts agree with their week, their exceptions and their days off. */
export async function fillRota(tx, driverId) {
  const now = tx.clock.now();
  const [week] = await rowsWith(tx, usualWeeks.driverId, driverId);
  const stored = await shiftsBetween(tx, driverId, { from: after(now, -2 * DAY) });
  const fixed = stored.filter((shift) => !isRemade(shift, now));
  const off = (await rowsWith(tx, daysOff.driverId, driverId)).map(({ date }) => date);
  const wanted = week ? usualShifts(week, fixed, off, now, tx.settings.shifts) : [];
  const [wantedKeys, storedKeys] = [wanted, stored].map((list) => new Set(list.map(keyOf)));
  const outdated = stored.filter((shift) => isRemade(shift, now) && !wantedKeys.has(keyOf(shift)));
  const missing = wanted.filter((shift) => !storedKeys.has(keyOf(shift)));
  if (outdated.length > 0) await tx.db.delete(shifts).where(inArray(shifts.id, idsOf(outdated)));
  if (missing.length > 0) await tx.db.insert(shifts).values(missing);
}
