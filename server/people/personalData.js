import * as accounts from '../accounts/personalData.js';
import * as alerts from '../alerts/personalData.js';
import * as booking from '../booking/personalData.js';
import * as dispatch from '../dispatch/personalData.js';
import * as idempotency from '../idempotency/personalData.js';
import * as invoices from '../invoices/personalData.js';
import * as notifications from '../notifications/personalData.js';
import * as payments from '../payments/personalData.js';
import * as places from '../places/personalData.js';
import * as plan from '../plan/personalData.js';
import * as support from '../support/personalData.js';
import * as tracking from '../tracking/personalData.js';
import * as trips from '../trips/personalData.js';

/**
 * Every subject that holds something on a person, in the order in which they forget it. Each has
 * `collect(service, user)`, which answers its part of the export, and `erase(tx, user)`.
 */
export const SUBJECTS = [
  plan,
  dispatch,
  tracking,
  support,
  alerts,
  payments,
  invoices,
  booking,
  trips,
  places,
  notifications,
  idempotency,
  // Last, since the others may still need the account.
  accounts,
];
