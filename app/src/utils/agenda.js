import { after, MINUTE, msBetween } from '#rules/time.js';
import { hasEnded } from '#rules/tripStates.js';
import { i18n } from '../i18n';
import { shortName } from './draft';
import { formatClock, formatDay } from './format';
import { dateOf } from './shifts';

/**
 * @typedef {object} Leg A trip in a driver's day, as `GET /me/days` gives it.
 * @property {'proposed' | 'confirmed' | 'under_way'} status
 * @property {number} emptyMin The drive to its pickup.
 * @property {?string} leaveAt Null once the driver has set off.
 * @property {?string} onlineBy
 * @property {object} trip
 */

/** From this long before the time to be online, being offline is worth a warning. */
const AT_RISK_LEAD = 30 * MINUTE;
/** Time to wake, and to find the switch. */
const WAKING_LEAD = 10 * MINUTE;

const YET_TO_LEAVE = ['scheduled', 'accepted'];

/** The plan counts a trip as under way from its release, which may come before the time to leave. */
function legAsDriven(leg, trip) {
  if (!trip || trip.status === 'scheduled') return [leg];
  if (hasEnded(trip.status)) return [];
  const leaveAt = YET_TO_LEAVE.includes(trip.status) ? trip.leaveAt : null;
  return [{ ...leg, status: 'under_way', leaveAt, onlineBy: null }];
}

/** The server's days, moved on by what the driver has done with their `trips`, signal or not. */
export const daysAsDriven = (days, trips) =>
  days
    .map((day) => ({
      ...day,
      legs: day.legs.flatMap((leg) =>
        legAsDriven(
          leg,
          trips.find(({ id }) => id === leg.tripId),
        ),
      ),
    }))
    .filter(({ legs }) => legs.length > 0);

export const proposedIn = ({ legs }) => legs.filter(({ status }) => status === 'proposed');

/** @returns {Leg[]} Those that the driver has taken and has yet to leave for, in order. */
export const departuresIn = ({ legs }) =>
  legs.filter(({ status, leaveAt }) => status !== 'proposed' && leaveAt);

/** A trip with the times of its leg, which are read more often than its own. */
export function withTimes(trip, days) {
  const leg = days.flatMap(departuresIn).find(({ tripId }) => tripId === trip.id);
  const { leaveAt, onlineBy } = YET_TO_LEAVE.includes(trip.status) ? (leg ?? trip) : {};
  return { ...trip, leaveAt, onlineBy };
}

export const needsOnline = (leg, now) =>
  Boolean(leg?.onlineBy) && msBetween(now, leg.onlineBy) <= AT_RISK_LEAD;

/** The day of a time that leads up to a pickup. */
export function dayBeforePickup(time, pickupAt) {
  const day = formatDay(time);
  return dateOf(time) < dateOf(pickupAt) ? i18n.t('departure.eveningBefore', { day }) : day;
}

/** The same time on the clock, for where the pickup's day goes without saying. */
export function clockBeforePickup(instant, pickupAt) {
  const time = formatClock(instant);
  return dateOf(instant) < dateOf(pickupAt)
    ? i18n.t('departure.eveningBefore', { day: time })
    : time;
}

function alarmsFor({ tripId, trip, leaveAt, onlineBy }, { isFirst, online }) {
  const words = {
    onlineBy: onlineBy && formatClock(onlineBy),
    leaveAt: formatClock(leaveAt),
    pickupAt: formatClock(trip.pickupAt),
    place: shortName({ address: trip.pickupAddress }),
  };
  const alarm = (kind, at, data) => ({
    id: `${tripId}:${kind}`,
    at,
    title: i18n.t(`departure.alarm.${kind}.title`, words),
    body: i18n.t(`departure.alarm.${kind}.body`, words),
    data,
    timeSensitive: true,
  });
  const home = { type: 'go_online' };
  return [
    // A driver may go to sleep with the switch on.
    onlineBy && (isFirst || !online) && alarm('wake', after(onlineBy, -WAKING_LEAD), home),
    onlineBy && !online && alarm('online', onlineBy, home),
    alarm('leave', leaveAt, { type: 'time_to_leave', tripId }),
  ].filter(Boolean);
}

/** @returns {import('../lib/notificationTimes').ScheduledNotification[]} */
export const departureAlarms = (days, online) =>
  days.flatMap((day) =>
    departuresIn(day).flatMap((leg) => {
      const isFirst = leg === day.legs.find(({ status }) => status !== 'proposed');
      return alarmsFor(leg, { isFirst, online });
    }),
  );
