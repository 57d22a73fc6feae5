import { inAlps, MINUTE, msBetween } from './time.js';

/** The planned driver is asked to confirm from this long before a pickup. */
export const ASK_LEAD_MIN = 72 * 60;
/** Shifts are made from a usual week this far ahead: past the last day that can be booked. */
export const ROTA_DAYS = 98;
export const MAX_SHIFT_LEAD_DAYS = 366;

const SHORTEST_ANSWER_MIN = 5;
const LONGEST_ANSWER_MIN = 24 * 60;
const WAKING_HOURS = { from: 7, to: 22 };

/** The refusal code for a shift beside a driver's `others`, or null. */
export function shiftRefusal({ from, to }, others, { maxShiftMin, restMin }) {
  if (msBetween(from, to) > maxShiftMin * MINUTE) return 'shift_too_long';
  const restTo = (other) => Math.max(msBetween(other.to, from), msBetween(to, other.from));
  return others.some((other) => restTo(other) < restMin * MINUTE) ? 'shift_too_close' : null;
}

/** Off shift, a driver rests for `restMin` either side of one, and at night. Times are minutes. */
export function isResting(at, shifts, restMin) {
  if (shifts.some(({ from, to }) => from <= at && at <= to)) return false;
  if (shifts.some(({ from, to }) => from - restMin < at && at < to + restMin)) return true;
  const { hour } = inAlps(at * MINUTE);
  return hour < WAKING_HOURS.from || hour >= WAKING_HOURS.to;
}

/**
 * By when a driver who is asked `now` must answer: after a third of the time until `latest`, which
 * leaves time to ask others, and after an hour out of their rest. A trip that cannot wait for that
 * is due at `latest`. Times are minutes.
 */
export function answerDeadline(now, latest, restsAt) {
  const allowed = Math.min(Math.floor((latest - now) / 3), LONGEST_ANSWER_MIN);
  const step = allowed > 3 * 60 ? 60 : 1;
  const first = Math.ceil((now + Math.max(allowed, SHORTEST_ANSWER_MIN)) / step) * step;
  for (let at = first; at < latest; at += 30) {
    if (!restsAt(at) && !restsAt(Math.max(now, at - 60))) return at;
  }
  return Math.max(latest, now + SHORTEST_ANSWER_MIN);
}
