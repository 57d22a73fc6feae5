import { SECOND } from '#rules/time.js';

/** Shorter than a job's lease, and than the app's own patience. */
const OUTSIDE_CALL_LIMIT = 4 * SECOND;

/** Bounds a call to the gateway or the push sender, whose code may be the owner's own. */
export function withTimeout(call) {
  let timer;
  const late = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time')), OUTSIDE_CALL_LIMIT);
  });
  return Promise.race([call, late]).finally(() => clearTimeout(timer));
}
