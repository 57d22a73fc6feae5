import { MINUTE, SECOND } from '#rules/time.js';
import { RegionError } from '../pack/regionError.js';
import { Draft, transfer } from './transfer.js';

/** The pauses after each failure in a row: together, long enough for a server to restart. */
const PAUSES = [2, 10, 30, 60, 120].map((seconds) => seconds * SECOND);
const LONGEST_PAUSE = 15 * MINUTE;
const PASSING_REFUSALS = [408, 425, 429];

/** `Retry-After` is a number of seconds or a date. */
function pauseAskedBy(response) {
  const value = response?.headers.get('retry-after') ?? '';
  return /^\d+$/.test(value) ? value * SECOND : Date.parse(value) - Date.now() || 0;
}

/** Waiting mends neither a missing file nor our own disk. Fetch keeps its system errors in `cause`. */
const isLasting = ({ response, syscall }) =>
  response
    ? response.status < 500 && !PASSING_REFUSALS.includes(response.status)
    : Boolean(syscall);

/**
 * Streams `url` to disk, going on from where an earlier try or run stopped. `file` appears only
 * once it is whole. `onProgress(fraction, aside)` is also told of each pause.
 */
export async function downloadFile(url, file, { onProgress, wait }) {
  const draft = new Draft(file);
  let [fraction, furthest, failures] = [0, 0, 0];
  for (;;) {
    try {
      await transfer(url, draft, (done) => onProgress((fraction = done)));
      return await draft.finish();
    } catch (cause) {
      // A line that keeps dropping still gets there, as long as each try gains ground.
      if (fraction > furthest) [furthest, failures] = [fraction, 0];
      const reason = cause.cause?.message || cause.message;
      const failure = `${url} could not be downloaded: ${reason}.`;
      if (isLasting(cause) || failures === PAUSES.length) throw new RegionError(failure, { cause });

      const pause = Math.max(PAUSES[failures++], pauseAskedBy(cause.response));
      if (pause > LONGEST_PAUSE) {
        const advice = `It asks to try again in ${Math.ceil(pause / MINUTE)} minutes.`;
        throw new RegionError(`${failure} ${advice}`, { cause });
      }
      onProgress(fraction, `${reason}; again in ${Math.ceil(pause / SECOND)} s`);
      await wait(pause);
    }
  }
}
