import { msBetween } from '#rules/time.js';
import { serverNow } from './serverClock';

/**
 * @typedef {object} ScheduledNotification
 * @property {string} id Unique within its set.
 * @property {string | number | Date} at By the server's clock.
 * @property {string} title
 * @property {string} body
 * @property {{ type: string, tripId?: string }} data What a tap opens.
 * @property {boolean} [timeSensitive] Breaks through an iPhone's Focus.
 */

/** iOS keeps 64 for the whole app. The later ones get their turn as the list moves on. */
const MOST_IN_A_SET = 30;

/** The soonest of a set, each with an `id` that names the set and a `date` by this device's clock. */
export const stillToCome = (setName, list) =>
  list
    .map(({ id, at, ...content }) => ({
      ...content,
      id: `${setName}:${id}`,
      date: Date.now() + msBetween(serverNow(), at),
    }))
    .filter(({ date }) => date > Date.now())
    .sort((one, other) => one.date - other.date)
    .slice(0, MOST_IN_A_SET);
