import { inAlps } from '#rules/time.js';
import { WHOLE_REGION } from '../constants/map';
import { i18n } from '../i18n';
import { shortName } from './draft';

/** About 50 km round the region's corners. */
const REGION_MARGIN_DEGREES = 0.5;

export const isFarFromRegion = (point) =>
  ['lat', 'lng'].some(
    (axis) =>
      point[axis] < WHOLE_REGION[0][axis] - REGION_MARGIN_DEGREES ||
      point[axis] > WHOLE_REGION[1][axis] + REGION_MARGIN_DEGREES,
  );

export const wayText = ({ pickupAddress, dropAddress }) =>
  [pickupAddress, dropAddress].map((address) => shortName({ address })).join(' → ');

const sameDay = (a, b) => inAlps(a).hasSame(inAlps(b), 'day');

export const startOfWeek = (instant) => inAlps(instant).startOf('week').toISODate();

/** The earnings of the Alpine day and week that hold `now`. */
export function earningsAt(weeks, now) {
  const week = weeks.find(({ startsOn }) => startsOn === startOfWeek(now));
  const tripsToday = week?.trips.filter(({ completedAt }) => sameDay(completedAt, now)) ?? [];
  return { week: week?.total ?? 0, today: totalOf(tripsToday), tripsToday };
}

const totalOf = (trips) => trips.reduce((sum, { finalFare }) => sum + finalFare, 0);

/** The sums of a week, from Monday to Sunday. */
export const totalsByDay = ({ trips }) =>
  Array.from({ length: 7 }, (_, day) =>
    totalOf(trips.filter(({ completedAt }) => inAlps(completedAt).weekday === day + 1)),
  );

/** The day `offset` days into a week that starts on the date `startsOn`. */
export const dayOfWeek = (startsOn, offset) =>
  inAlps(`${startsOn}T12:00Z`).plus({ days: offset }).setLocale(i18n.language);

/** Whether the driver has yet to meet somebody in an airport's hall. */
export const isToBeMet = ({ airport, startedAt }) => airport?.end === 'pickup' && !startedAt;
