import { groups } from 'd3-array';
import { WATCHED_MIN } from './conditions.js';
import { excluding, isGoodHome, mayTake } from './eligibility.js';
import { isOwnTrip, takingTurns } from './snapshot.js';
import { isAbandoned } from './troubles.js';

// Turns a plan into the numbers that planner/solve.js works on.

/** What a rescue may cost, when nothing within the rules saves a trip. */
export const RESCUE = { withinMin: 150, lateMin: 60, lateInSnowMin: 30, overtimeMin: 60 };
/** In snow an estimate is this much less sure, so a pickup counts as late that much sooner. */
const SNOW_DOUBT_MIN = 3;
/** Columns of the table that are timed between two looks at the other calls. */
const TABLE_BLOCK = 32;

export const doubtAt = (plan, at) => (plan.paceAt(at) > 1 ? SNOW_DOUBT_MIN : 0);

/** How late a trip may be picked up by another driver, rather than be later still or lost. */
export function rescueLateness(plan, { at }) {
  if (at - plan.now <= RESCUE.withinMin) return RESCUE.lateMin;
  return plan.paceAt(at) > 1 ? RESCUE.lateInSnowMin : 0;
}

/** Numbers the places. One that is driven to has the roads and the pace of its own time. */
function createPlaces(plan) {
  const [origins, goals] = [new Map(), new Map()];
  const roadSets = [];
  function add(known, key, place) {
    if (!known.has(key)) known.set(key, { ...place, index: known.size });
    return known.get(key).index;
  }
  return {
    origins,
    goals,
    origin: (point) => add(origins, `${point.lat} ${point.lng}`, { point }),
    goal(point, at) {
      const times = plan.timesAt(at);
      if (!roadSets.includes(times)) roadSets.push(times);
      const key = [point.lat, point.lng, point.kind, roadSets.indexOf(times), plan.paceAt(at)];
      return add(goals, key.join(), { point, at, times });
    },
  };
}

const blocksOf = (list) =>
  groups(list, (_, i) => Math.floor(i / TABLE_BLOCK)).map(([, block]) => block);
const pointsOf = (places) => places.map(({ point }) => point);

/** A row for each place that a car leaves, and a column for each that it drives to. */
async function timeTable(plan, { origins, goals }) {
  const size = Math.max(origins.size, goals.size);
  const minutes = new Float32Array(size * size);
  const giveWay = takingTurns();
  const rowBlocks = blocksOf([...origins.values()]);
  for (const [times, reached] of groups(goals.values(), (goal) => goal.times)) {
    // A place's first look-up is the slow one.
    for (const { point } of [...origins.values(), ...reached]) {
      times.between(point, point);
      await giveWay();
    }
    for (const columns of blocksOf(reached)) {
      for (const rows of rowBlocks) {
        times.table(pointsOf(rows), pointsOf(columns)).forEach((seconds, cell) => {
          const [from, to] = [
            rows[Math.floor(cell / columns.length)],
            columns[cell % columns.length],
          ];
          minutes[from.index * size + to.index] =
            seconds === Infinity && to.point.kind === 'base'
              ? plan.travel(from.point, to.point, to.at)
              : plan.minutesOf(seconds, to.at);
        });
        await giveWay();
      }
    }
  }
  return minutes;
}

/** What a day already breaks is allowed to it, so that the search mends it or leaves it, and drops nothing. */
function shiftOf({ shift, home, driving }, places, plan, isRescue) {
  const mayRunOver = isRescue && shift.from - plan.now <= WATCHED_MIN;
  return {
    ...shift,
    start: places.origin(shift.start),
    base: places.goal(shift.base, Math.min(home.arriveAt, shift.to)),
    maxDriving: Math.max(shift.maxDriving, driving),
    maxOvertime: Math.max(home.late, mayRunOver ? RESCUE.overtimeMin : 0),
  };
}

function tripOf({ trip, day, leg }, days, places, plan, isRescue) {
  const stays = day && !(isOwnTrip(plan, trip) && isAbandoned({ day, trip }, plan.now));
  const mayGoTo = (other) => {
    if (other === day) return stays;
    return day && !day.driver.simulated ? isGoodHome(other, trip, plan.now) : mayTake(other, trip);
  };
  const doubt = doubtAt(plan, trip.at);
  const maxLate = Math.max(stays ? leg.late : 0, isRescue ? rescueLateness(plan, trip) : 0);
  return {
    from: places.goal(trip.from, trip.at),
    to: places.origin(trip.to),
    at: trip.at - doubt,
    busy: trip.busy + doubt,
    // A car that is late for one pickup carries the doubt of each into the next.
    maxLate: maxLate + doubt * (stays ? day.trips.indexOf(trip) + 1 : 1),
    driving: trip.driving,
    class: trip.class,
    passengers: trip.passengers,
    booked: trip.booked,
    excluded: excluding(trip, days, mayGoTo).excluded,
    promised: Boolean(day) || wasPromised(trip),
    ...(stays && { shift: days.indexOf(day), hold: isOwnTrip(plan, trip) ? trip.hold : 'pinned' }),
  };
}

/** It has had a place, and did not lose it by the rider's own change. */
export const wasPromised = ({ record: { ended } }) =>
  ended.length > 0 && ended.at(-1).status !== 'changed';

/**
 * The `problem` of fitting `unplaced` trips into a plan's shifts, with the `days` and the `entries`
 * (`{ trip, day? }`) that its indexes stand for. A rescue may make pickups late and shifts run over.
 */
export async function problemOf(plan, unplaced, isRescue) {
  const days = plan.days.filter(({ hours, driving }) => hours && driving < Infinity);
  const entries = [
    ...days.flatMap((day) => day.legs.map((leg) => ({ trip: leg.trip, day, leg }))),
    ...unplaced.map((trip) => ({ trip })),
  ];
  const places = createPlaces(plan);
  const shifts = days.map((day) => {
    const shift = shiftOf(day, places, plan, isRescue);
    shift.maxOvertime += doubtAt(plan, shift.from) * day.trips.length;
    return shift;
  });
  const trips = [];
  const giveWay = takingTurns();
  for (const entry of entries) {
    trips.push(tripOf(entry, days, places, plan, isRescue));
    await giveWay();
  }
  const minutes = await timeTable(plan, places);
  return { days, entries, problem: { shifts, trips, minutes, buffer: plan.snowMargin } };
}
