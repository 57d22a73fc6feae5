import { rowsWith } from '../db/rows.js';
import { findTrip } from '../trips/access.js';
import { dayTripOf } from './dayTrip.js';
import { fitOf } from './fit.js';
import { afterMoves, movesToPlace } from './insertion.js';
import { isOnline, orZero } from './legViews.js';
import { DAY_MIN, toInstant, toMinute } from './minutes.js';
import { readPlan, takingTurns } from './snapshot.js';
import { reservations } from './tables.js';

const CANDIDATES_LISTED = 50;

/** Where the driver would set off from. */
function originOf({ places }, { day, leg }) {
  if (!leg) return null;
  const before = day.legs[day.legs.indexOf(leg) - 1];
  const point = leg === day.current ? day.driver.car : (before?.trip.to ?? day.shift.start);
  if (!point?.lat) return null;
  return { kind: point.kind, address: point.address ?? places.communeAt(point)?.name ?? '' };
}

/** The driver whom the plan would ask for a trip that `driverId` lost, if there is one. */
function heirOf(plan, days, trip, driverId) {
  const others = days.filter(({ driver }) => driver.id !== driverId);
  return movesToPlace(plan, trip, others)?.[0].day.driver;
}

/** Those who fit first, and for a trip that leaves now those online; then the soonest there. */
function byMerit(isAhead, now) {
  const keysOf = ({ driver, fit }) => [
    !fit.assignable,
    fit.displaced.length,
    !isAhead && !isOnline(driver, now),
    Boolean(fit.reason),
    fit.upgrade,
    isAhead ? orZero(fit.leg?.late) : 0,
    driver.car?.at || fit.day?.hours ? orZero(fit.leg?.empty) : DAY_MIN,
  ];
  return (a, b) => {
    const others = keysOf(b);
    return keysOf(a).reduce((order, key, i) => order || key - others[i], 0);
  };
}

/** For the desk: how a trip would fit each driver, and who would get it if its driver were taken off. */
export async function listCandidates(service, operator, tripId) {
  const stored = await findTrip(service, tripId, operator);
  if (stored.endedAt) return { drivers: [], ifRemoved: null };
  const all = await rowsWith(service, reservations.tripId, tripId);
  const record = { ...stored, ended: all.filter(({ endedAt }) => endedAt) };
  const holderId = stored.driverId ?? all.find(({ endedAt }) => !endedAt)?.driverId;
  const at = toMinute(record.pickupAt);
  const span = {
    from: at - DAY_MIN / 4,
    to: at + record.durationMin + record.stayMin + DAY_MIN / 4,
  };
  const plan = await readPlan(service, { ...span, wholeFleet: true });
  const days = afterMoves(plan.days, [{ trip: record }]);

  const fits = [];
  const giveWay = takingTurns();
  for (const diary of plan.diaries) {
    const { driver } = diary;
    if (driver.approved && driver.id !== record.driverId)
      fits.push({ driver, fit: fitOf(diary, record, plan) });
    await giveWay();
  }
  const best = fits.sort(byMerit(record.status === 'scheduled', plan.now));
  const drivers = best.slice(0, CANDIDATES_LISTED).map(({ driver, fit }) => {
    const from = originOf(service.region, fit);
    return {
      ...driver,
      ...fit,
      online: isOnline(driver, plan.now),
      fits: !fit.reason,
      from,
      etaMin: from && fit.leg.empty < Infinity ? fit.leg.empty : null,
      lateMin: record.scheduledFor ? orZero(fit.leg?.late) : 0,
      slackMin: orZero(fit.leg?.slack),
      displaced: fit.displaced.map((trip) => ({
        tripId: trip.id,
        pickupAt: toInstant(trip.at),
        pickupAddress: trip.from.address,
        confirmed: trip.hold === 'confirmed',
        takenBy: heirOf(plan, days, trip, driver.id)?.name ?? null,
      })),
    };
  });
  const heir = record.scheduledFor && heirOf(plan, days, dayTripOf(record, plan), holderId);
  return { drivers, ifRemoved: heir ? { driverId: heir.id, name: heir.name } : null };
}
