import { bar } from './dayTrip.js';
import { FINAL_ENDINGS, MISSED_ENDINGS } from './tables.js';

/** A trip this near needs a driver who will see it at once. */
const IMMINENT_MIN = 3 * 60;

export const hasEnded = ({ record }, driver, endings) =>
  Boolean(
    record.ended?.some(
      ({ driverId, status }) => driverId === driver.id && endings.includes(status),
    ),
  );

/** Whether the plan may put a trip in a day, if there is room. */
export function mayTake(day, trip) {
  const { hours, driver } = day;
  if (!hours || day.isAbsent || trip.at < hours.from || trip.at > hours.to) return false;
  return !bar(driver, trip) && !hasEnded(trip, driver, FINAL_ENDINGS);
}

/**
 * Whether its driver is also likely to answer. A trip that has a place leaves it only for such a
 * day, and one that has none tries them first. In local mode, people come before simulated drivers.
 */
export function isGoodHome(day, trip, now) {
  if (!mayTake(day, trip) || day.driver.simulated) return false;
  if (day.isUp) return !hasEnded(trip, day.driver, ['absent']);
  const shouldBeUp = day.hours.from <= now && trip.at - now <= IMMINENT_MIN;
  return !shouldBeUp && !hasEnded(trip, day.driver, MISSED_ENDINGS);
}

/** A trip with the `excluded` list that the planner wants: the days that `allows` refuses it. */
export function excluding(trip, days, allows) {
  const excluded = [];
  days.forEach((day, index) => allows(day, trip) || excluded.push(index));
  return { ...trip, excluded };
}
