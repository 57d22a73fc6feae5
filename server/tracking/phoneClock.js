import { HOUR, SECOND } from '#rules/time.js';

/** Unless it ends a backlog, no position is this old: the phone's clock must be wrong. */
const TOO_OLD_TO_BE_LATE = 6 * HOUR;
const TICK = 2 * SECOND;
/** A post this slow says more about the network than about the clock. */
const USUAL_DELAY = 10 * SECOND;

/** Both clocks moved on by about as much since the post before, so the phone's is not replaying. */
function keepsPace(clock, phoneAt, now) {
  const elapsed = now - clock.heardAt;
  return elapsed >= TICK && Math.abs(phoneAt - clock.phoneAt - elapsed) <= elapsed / 2;
}

function offsetFor(clock, phoneAt, now, isBacklog) {
  const lag = now - phoneAt;
  const lateBy = lag - (clock?.offset ?? 0);
  if (lateBy < 0 || (lateBy > TOO_OLD_TO_BE_LATE && !isBacklog)) return lag;
  if (!clock) return 0;
  if (lateBy <= USUAL_DELAY) return clock.offset;
  // A clock that ran ahead has been put right.
  if (clock.offset < -6 * USUAL_DELAY && Math.abs(lag) <= USUAL_DELAY) return Math.min(0, lag);
  return keepsPace(clock, phoneAt, now) ? lag : clock.offset;
}

/**
 * What we know of a phone's clock after a dated post: adding `offset` to its times gives
 * ours. A fix from the future shows a fast clock at once. One from the past may just be late, so a
 * slow clock is believed from the second post that keeps pace with ours. Times are epoch milliseconds.
 */
export const readPhoneClock = (clock, { at, earlier }, now) => ({
  offset: offsetFor(clock, +at, now, earlier?.length > 0),
  phoneAt: +at,
  heardAt: now,
});
