import { CODE_TRIES } from '#rules/limits.js';
import { after, HOUR, MINUTE } from '#rules/time.js';

// Pure readings of the letters sent to one e-mail address, oldest first. A `source` is the network
// that a call came from: what one source uses up, it cannot take from another. Should many join in,
// the owner still has each letter's backup code, which is too long to guess and so needs no limit.

const WINDOW = HOUR;
const LETTERS = { perSource: 10, inAll: 30 };
const MISSES = { perSource: 20, inAll: 50 };
/** Past the limit a letter still goes this often, so that the inbox always holds one that works. */
const TRICKLE = 5 * MINUTE;

/** When the last of the limits that these `{ source, at }` fill has room again, or null. */
function fullUntil(uses, { perSource, inAll }, source, now) {
  const times = (some) => some.map(({ at }) => new Date(at).getTime()).sort((a, b) => a - b);
  const own = uses.filter((use) => use.source === source);
  const oldest = Math.max(times(own).at(-perSource) ?? 0, times(uses).at(-inAll) ?? 0);
  return oldest + WINDOW > now ? new Date(oldest + WINDOW) : null;
}

/** When `source` may have the next letter sent, or null for now. */
export function nextLetterAt(letters, source, now) {
  const sent = letters.map((letter) => ({ ...letter, at: letter.sentAt }));
  if (!fullUntil(sent, LETTERS, source, now)) return null;
  const { spent, misses, sentAt } = letters.at(-1);
  const nextAt = after(sentAt, TRICKLE);
  return !spent && misses.length < CODE_TRIES && nextAt > now ? nextAt : null;
}

/** When `source` may try six digits again, or null for now. */
export const nextGuessAt = (letters, source, now) =>
  fullUntil(
    letters.flatMap(({ misses }) => misses),
    MISSES,
    source,
    now,
  );

export const liveLetters = (letters, now) =>
  letters.filter(({ codeHash, spent, expiresAt }) => codeHash && !spent && expiresAt > now);

/**
 * The one letter against which a code from `source` is tried, if it has tries left: the latest that
 * it asked for, or the latest of all for a phone that has changed network since.
 */
export function letterToTry(letters, source, now) {
  const live = liveLetters(letters, now);
  const own = live.findLast((letter) => letter.source === source);
  const letter = own ?? live.at(-1);
  const tries = letter?.misses.filter((miss) => !own || miss.source === source);
  return tries?.length < CODE_TRIES ? letter : null;
}
