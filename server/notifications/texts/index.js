import alerts from './alerts.js';
import dispatch from './dispatch.js';
import drivers from './drivers.js';
import incidents from './incidents.js';
import payments from './payments.js';
import plan from './plan.js';
import support from './support.js';
import trips from './trips.js';

/**
 * The title and body of each type. They show on a locked screen and outlive other people's accounts,
 * so they name nobody and no address.
 */
export const NOTIFICATION_TEXTS = {
  ...alerts,
  ...dispatch,
  ...drivers,
  ...incidents,
  ...payments,
  ...plan,
  ...support,
  ...trips,
};
