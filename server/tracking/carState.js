import { SECOND } from '#rules/time.js';
import { isNullIsland, isVague, JUMP_SLACK_M, reasonToDrop } from './filters.js';
import { readPhoneClock } from './phoneClock.js';

/**
 * @typedef {object} Fix One reading of a phone's position. Times are epoch milliseconds.
 * @property {number} lat
 * @property {number} lng
 * @property {number | null} heading
 * @property {number} accuracy In metres, and 0 when not given.
 * @property {number} at By our clock.
 * @property {number} phoneAt By the phone's.
 */

/**
 * @typedef {object} CarState What one post leaves for the next, on whichever instance that lands.
 * @property {{ offset: number, phoneAt: number, heardAt: number }} [clock] See phoneClock.js.
 * @property {Fix} [latest] The car's position.
 * @property {Fix} [doubted] A jump that the next fix may yet confirm.
 * @property {import('./activeRoute.js').ActiveRoute} [activeRoute]
 * @property {import('./goal.js').Visit} [visit]
 */

/** Outside production, cars are also moved by hand, in coarse steps. */
const BY_HAND_SLACK_M = 2000;
const INSTANCE_SKEW = SECOND;

/** How far a car may move in no time at all. The app marks a car placed by hand as exact. */
export function jumpSlackM({ mode }, { simulated, trip }, post) {
  if (mode === 'production') return JUMP_SLACK_M;
  return simulated || !trip || post?.accuracy === 0 ? Infinity : BY_HAND_SLACK_M;
}

const dated = ({ lat, lng, heading, accuracy }, phoneAt, at) => ({
  lat,
  lng,
  heading: heading >= 0 ? heading : null,
  accuracy: accuracy > 0 ? accuracy : 0,
  at,
  phoneAt,
});

/** A post's fixes in order, each with the phone's time and ours. */
function datedFixes(post, clock, now) {
  const earlier = (post.earlier ?? []).toSorted((a, b) => a.at - b.at);
  let offset = clock?.offset ?? 0;
  // With no date on the post itself, its newest fix is all that can show a fast clock.
  if (!post.at && earlier.length > 0) offset = Math.min(offset, now - earlier.at(-1).at);
  const fixes = earlier.map((fix) => dated(fix, +fix.at, +fix.at + offset));
  if (post.lat != null) {
    fixes.push(post.at ? dated(post, +post.at, +post.at + offset) : dated(post, now, now));
  }
  return fixes.filter((fix) => fix.at > 0 && fix.at <= now && !isNullIsland(fix));
}

/**
 * Reads a post into the `clock`, `latest` and `doubted` of a car's state. Also answers the fixes that
 * `moved` it, and those for its `trace`, which keeps the late and the doubtful: they are judged when
 * the whole drive is known.
 */
export function readPost(stored, post, { now, slackM }) {
  // When our own clock has been set back, all that we have stored would make each new fix look old.
  const isFromTheFuture = stored.latest?.at > now + INSTANCE_SKEW && post.lat != null;
  const state = isFromTheFuture ? {} : stored;
  const clock = post.at ? readPhoneClock(state.clock, post, now) : state.clock;
  const fixes = datedFixes(post, clock, now);
  let { latest, doubted } = state;
  const moved = [];
  for (const fix of fixes) {
    const reason = reasonToDrop(fix, { latest, doubted, slackM });
    if (reason === 'jump') doubted = fix;
    if (reason) continue;
    [latest, doubted] = [fix, undefined];
    moved.push(fix);
  }
  return { clock, latest, doubted, moved, trace: fixes.filter((fix) => !isVague(fix)) };
}
