import { FIX_INTERVAL } from '#rules/limits.js';
import { msBetween } from '#rules/time.js';

// How the app and the shared page keep up with a car, from pushes and reads that may overtake each other.

/** A socket can die unnoticed. Each push restarts this wait, so a healthy one causes no call. */
const SILENT_SOCKET_MS = 3 * FIX_INTERVAL;

export const pollEvery = (connected) => (connected ? SILENT_SOCKET_MS : FIX_INTERVAL);

const isOlder = (position, than) =>
  position.routeId === than?.routeId && msBetween(than.updatedAt, position.updatedAt) < 0;

/** The position after a read, which leaves out the line that was `held` when it was asked. */
export function afterRead(known, answer, held) {
  if (known && answer.updatedAt && isOlder(answer, known)) return known;
  return { routePolyline: held?.routePolyline, ...answer };
}

/** The position after a push. It carries no line, so this is null when that has to be read. */
export function afterPush(known, pushed) {
  if (!known || known.routeId !== pushed.routeId || known.leg !== pushed.leg) return null;
  return isOlder(pushed, known) ? known : { ...known, ...pushed };
}
