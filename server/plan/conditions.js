import { closureCalendar } from '../roads/closures.js';
import { toInstant, toMinute } from './minutes.js';

/** Where the cars are, and how fast they go, bears on the pickups of this many minutes. */
export const WATCHED_MIN = 14 * 60;

const CLOSURES_STEP_MIN = 5;

function remember(map, key, make) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** The router's times over the roads that are open at a given minute. */
function roadTimes({ roads }, closedAt) {
  const [byStep, byClosures] = [new Map(), new Map()];
  const avoiding = (closed) =>
    remember(byClosures, closed.join(), () => ({
      ...roads.travelTimes({ closed }),
      known: new WeakMap(),
    }));
  function timesAt(at) {
    const step = Math.floor(at / CLOSURES_STEP_MIN) * CLOSURES_STEP_MIN;
    return remember(byStep, step, () => avoiding(closedAt(toInstant(step))));
  }
  function seconds(from, to, at) {
    // A day with no shift has no base, and its car may never have said where it is.
    if (!from || !to || from === to) return 0;
    const times = timesAt(at);
    const fromHere = remember(times.known, from, () => new WeakMap());
    return remember(fromHere, to, () => {
      const open = times.between(from, to);
      // A base behind a closure is no reason to keep its driver idle.
      return open === Infinity && to.kind === 'base' ? avoiding([]).between(from, to) : open;
    });
  }
  return { timesAt, seconds };
}

/** The same conditions, with the coming hours' drives taking `pace` times the router's time. */
export function atPace(conditions, pace) {
  const paceAt = (at) => (at - conditions.now <= WATCHED_MIN ? pace : 1);
  const minutesOf = (seconds, at) => Math.ceil((seconds * paceAt(at)) / 60);
  const travel = (from, to, at) => minutesOf(conditions.seconds(from, to, at), at);
  return { ...conditions, pace, paceAt, minutesOf, travel };
}

/**
 * What every day is worked out under: the minute, the limits, the closures and the fleet's pace.
 * `travel(from, to, at)` is as walkDay wants it.
 */
export async function readConditions(service, pace) {
  const { region, settings, clock } = service;
  const conditions = {
    now: toMinute(clock.now()),
    limits: settings.shifts,
    snowMargin: settings.margins.snowPercent / 100,
    area: region.area,
    ...roadTimes(region, await closureCalendar(service)),
  };
  return atPace(conditions, pace);
}
