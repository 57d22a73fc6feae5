import { refusalCode, refusalText } from '#rules/refusals/index.js';

const CODES_BY_STATUS = {
  400: ['invalid_request', 'wrong_code'],
  401: ['signed_out'],
  402: ['card_declined'],
  403: ['forbidden', 'awaiting_approval'],
  404: ['not_found'],
  409: [
    'already_approved',
    'already_assigned',
    'already_rated',
    'card_in_use',
    'chat_closed',
    'driver_busy',
    'fee_changed',
    'not_completed',
    'not_tracking',
    'offer_gone',
    'quote_expired',
    'too_late_to_change',
    'trip_active',
    'trip_cancelled',
    'trip_ended',
    'trip_started',
    'wrong_step',
  ],
  413: ['too_large'],
  415: ['unsupported_type'],
  429: ['rate_limited'],
  500: ['server_error'],
  503: ['mail_unavailable', 'payment_unavailable'],
};

const STATUS = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

/**
 * A "no" for the user. `details` fills in the text, and may be a function of the reader's language;
 * `extras` are added to the reply.
 */
export class Refusal extends Error {
  constructor(key, details = {}, extras = {}) {
    super(key);
    this.code = refusalCode(key);
    this.statusCode = STATUS.get(this.code) ?? 422;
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

/** The first row of a query. Somebody else's record answers as one that does not exist. */
export function found([row]) {
  if (!row) throw new Refusal('not_found');
  return row;
}
