import { and, between, eq, inArray, isNull } from 'drizzle-orm';
import { MAX_SHIFT_LEAD_DAYS, ROTA_DAYS, shiftRefusal } from '#rules/shifts.js';
import { after, DAY } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { lockUser } from '../accounts/users.js';
import { found, Refusal } from '../base/refusal.js';
import { deleteRowsWith, idsOf, rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { reviewDays } from './agenda.js';
import { touchDiaries } from './diaries.js';
import { dateOf, midnightOf } from './minutes.js';
import { fillRota, hoursOn, isRemade, readRota, shiftsBetween, withDate } from './rota.js';
import { daysOff, shifts, usualWeeks } from './tables.js';

const EXTEND_EVERY = 7 * DAY;
/** A Monday with no change of the clocks in the fortnight after it. */
const PLAIN_MONDAY = '2024-01-08';

/** Whose shifts a call is about: a driver's own, or those of the driver that an operator names. */
async function driverMeant({ db }, user, driverId) {
  if (user.role === 'operator' && !driverId) throw new Refusal('driver_needed');
  const id = driverId ?? user.id;
  if (user.role !== 'operator' && id !== user.id) throw new Refusal('not_found');
  const isDriver = and(eq(users.id, id), eq(users.role, 'driver'), isNull(users.deletedAt));
  return found(await db.select().from(users).where(isDriver));
}

/** Runs `change(tx, driverId)`, which answers the instants that it touched, and tells the plan. */
const changeRota = (service, user, named, change) =>
  inTransaction(service, async (tx) => {
    const { id, driverStatus } = await driverMeant(tx, user, named);
    if (['pending', 'rejected'].includes(driverStatus) && user.id === id)
      throw new Refusal('awaiting_approval');
    await lockUser(tx, id);
    const touched = await change(tx, id);
    await fillRota(tx, id);
    await touchDiaries(tx, [id]);
    await reviewDays(tx, { from: after(touched.from, -DAY / 2), to: after(touched.to, DAY / 2) });
    return id;
  });

function checkLimits({ settings }, shift, others) {
  const { maxShiftMin, restMin } = settings.shifts;
  const code = shiftRefusal(shift, others, settings.shifts);
  if (code) throw new Refusal(code, { maxShiftHours: maxShiftMin / 60, restHours: restMin / 60 });
}

function checkedBase({ region }, point) {
  if (!point) throw new Refusal('base_needed');
  const base = region.kerbside(point);
  if (region.roads.travelTimes({ closed: [] }).between(base, base) === Infinity)
    throw new Refusal('base_off_road');
  return base;
}

function checkDates({ clock }, { from, to }) {
  if (to <= clock.now()) throw new Refusal('shift_in_past');
  if (from > after(clock.now(), MAX_SHIFT_LEAD_DAYS * DAY))
    throw new Refusal('shift_too_far_ahead');
}

const deleteShifts = (tx, list) => tx.db.delete(shifts).where(inArray(shifts.id, idsOf(list)));

/** Adds shifts in order of time. The usual ones in their way go, and fillRota fits those round them. */
async function insertShifts(tx, driverId, added) {
  const now = tx.clock.now();
  const span = { from: after(added[0].from, -DAY), to: after(added.at(-1).to, DAY) };
  const near = await shiftsBetween(tx, driverId, span);
  const fixed = near.filter((shift) => !isRemade(shift, now));
  added.forEach((shift, i) => checkLimits(tx, shift, [...fixed, ...added.slice(0, i).slice(-1)]));
  const isInTheWay = (usual) => added.some(({ from, to }) => usual.from < to && from < usual.to);
  await deleteShifts(tx, near.filter(isInTheWay));
  await tx.db.insert(shifts).values(added.map((shift) => ({ ...shift, driverId })));
}

export const listShifts = async (service, user, { driverId }) =>
  readRota(service, (await driverMeant(service, user, driverId)).id);

export async function addShift(service, user, { driverId: named, ...shift }) {
  checkDates(service, shift);
  const base = checkedBase(service, shift.base);
  await changeRota(service, user, named, async (tx, driverId) => {
    const [repeated] = await rowsWith(tx, shifts.id, shift.id);
    if (!repeated) await insertShifts(tx, driverId, [{ ...shift, base }]);
    await tx.db
      .delete(daysOff)
      .where(and(eq(daysOff.driverId, driverId), eq(daysOff.date, dateOf(shift.from))));
    return shift;
  });
  return withDate(found(await rowsWith(service, shifts.id, shift.id)));
}

const takeOff = (tx, driverId, dates) =>
  tx.db
    .insert(daysOff)
    .values(dates.map((date) => ({ driverId, date })))
    .onConflictDoNothing();

export async function removeShift(service, user, id) {
  const shift = found(await rowsWith(service, shifts.id, id));
  await changeRota(service, user, shift.driverId, async (tx, driverId) => {
    await deleteShifts(tx, [shift]);
    if (shift.usual) await takeOff(tx, driverId, [dateOf(shift.from)]);
    return shift;
  });
}

export async function setUsualWeek(service, user, { driverId: named, days, base: point }) {
  const monday = midnightOf(PLAIN_MONDAY);
  const fortnight = [0, 7].flatMap((later) =>
    days.map((day) => hoursOn(monday.plus({ days: day.weekday - 1 + later }), day)),
  );
  fortnight.forEach((shift, i) => checkLimits(service, shift, fortnight.slice(0, i)));
  const week = { days, base: checkedBase(service, point) };
  const now = service.clock.now();
  const id = await changeRota(service, user, named, async (tx, driverId) => {
    await deleteRowsWith(tx, usualWeeks.driverId, driverId);
    if (days.length > 0) await tx.db.insert(usualWeeks).values({ driverId, ...week });
    await schedule(tx, 'rota', driverId, after(now, EXTEND_EVERY));
    return { from: now, to: after(now, ROTA_DAYS * DAY) };
  });
  return readRota(service, id);
}

export async function changeDays(service, user, { driverId: named, date, until, kind, ...hours }) {
  const now = service.clock.now();
  const last = midnightOf(until ?? date);
  checkDates(service, { from: last.toJSDate(), to: last.plus({ days: 1 }).toJSDate() });
  const midnights = [];
  const first = midnightOf(date > dateOf(now) ? date : dateOf(now));
  for (let day = first; day <= last; day = day.plus({ days: 1 })) midnights.push(day);
  const dates = midnights.map((midnight) => midnight.toISODate());
  const span = { from: first.toJSDate(), to: last.plus({ days: 1 }).toJSDate() };

  const id = await changeRota(service, user, named, async (tx, driverId) => {
    const coming = await shiftsBetween(tx, driverId, { from: now, to: span.to });
    await deleteShifts(
      tx,
      coming.filter(({ from }) => from >= span.from),
    );
    await tx.db
      .delete(daysOff)
      .where(and(eq(daysOff.driverId, driverId), between(daysOff.date, dates[0], dates.at(-1))));
    if (kind === 'off') await takeOff(tx, driverId, dates);
    if (kind === 'hours') {
      const [week] = await rowsWith(tx, usualWeeks.driverId, driverId);
      const base = checkedBase(tx, hours.base ?? week?.base);
      const added = midnights.map((midnight) => ({ ...hoursOn(midnight, hours), base }));
      checkDates(tx, added[0]);
      await insertShifts(tx, driverId, added);
    }
    return span;
  });
  return readRota(service, id);
}

/** The `rota` job: keeps a usual week's shifts ahead of the last day that can be booked. */
export const extendRota = (service, driverId) =>
  inTransaction(service, async (tx) => {
    const [week] = await rowsWith(tx, usualWeeks.driverId, driverId);
    if (!week) return;
    const now = tx.clock.now();
    await lockUser(tx, driverId);
    const known = await shiftsBetween(tx, driverId, { from: now });
    await fillRota(tx, driverId);
    await touchDiaries(tx, [driverId]);
    const from = known.findLast(({ usual }) => usual)?.to ?? now;
    await reviewDays(tx, { from, to: after(now, ROTA_DAYS * DAY) });
    return after(now, EXTEND_EVERY);
  });
