import { refusalCode, refusalStatus, refusalText } from '#rules/refusals/index.js';
import { MINUTE } from '#rules/time.js';

/**
 * A "no" for the user. `details` fills in the text, and may be a function of the reader's language;
 * `extras` are added to the reply.
 */
export class Refusal extends Error {
  constructor(key, details = {}, extras = {}) {
    super(key);
    this.code = refusalCode(key);
    this.statusCode = refusalStatus(key);
    this.toReply = (language) => ({
      code: this.code,
      message: refusalText(
        key,
        language,
        typeof details === 'function' ? details(language) : details,
      ),
      ...extras,
    });
  }
}

/** A limit says when it ends. */
export const limitedUntil = (key, retryAt, now, extras) =>
  new Refusal(key, { minutes: Math.ceil((retryAt - now) / MINUTE) }, { retryAt, ...extras });

/** The first row of a query. Somebody else's record answers as one that does not exist. */
export function found([row]) {
  if (!row) throw new Refusal('not_found');
  return row;
}
