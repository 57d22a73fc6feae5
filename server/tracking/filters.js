import { metresBetween } from '#rules/geo.js';
import { STALE_AFTER } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';

/** 250 km/h: no car of ours covers more ground. */
export const TOP_SPEED = 70;
export const JUMP_SLACK_M = 200;
const VAGUE_M = 100;

/** What a receiver reports when it has no position at all. */
export const isNullIsland = ({ lat, lng }) => Math.abs(lat) < 1e-3 && Math.abs(lng) < 1e-3;

export const isVague = ({ accuracy }) => accuracy > VAGUE_M;

/** The most that either clock allows, so that no wrong clock makes a true move impossible. */
export const secondsBetween = (from, to) =>
  Math.max(0, to.at - from.at, to.phoneAt - from.phoneAt) / SECOND;

export const isWithinReach = (from, to, slackM = JUMP_SLACK_M) =>
  metresBetween(from, to) <= TOP_SPEED * secondsBetween(from, to) + slackM + (from.accuracy ?? 0);

// The reasons not to move the latest position to a fix. None of them holds for long.

const older = (fix, { latest }) => fix.at < latest.at;

/** A vague fix is still better than an old position that it rules out, or one just as vague. */
function vague(fix, { latest }) {
  if (!isVague(fix) || fix.accuracy <= latest.accuracy) return false;
  return fix.at - latest.at <= STALE_AFTER || metresBetween(latest, fix) <= fix.accuracy;
}

/** Two fixes in a row that agree with each other show that the position before was the wrong one. */
function jump(fix, { latest, doubted, slackM }) {
  if (isWithinReach(latest, fix, slackM)) return false;
  return !doubted || !isWithinReach(doubted, fix, slackM);
}

const FILTERS = [older, vague, jump];

/** The name of the first filter that drops a fix, given the `latest` one and the last `doubted` jump. */
export const reasonToDrop = (fix, known) =>
  known.latest && FILTERS.find((drops) => drops(fix, known))?.name;
