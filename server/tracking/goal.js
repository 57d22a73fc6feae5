import { nextGoal, withStopTap } from '#rules/stops.js';
import { remainingM } from './activeRoute.js';

/**
 * The latest stop that the car was seen at. Drivers forget taps, and outside clients have none.
 * @typedef {{ tripId: string, index: number, arrivedAt: number, leftAt?: number }} Visit
 */

const GONE_M = 500;

/** Where a trip's car is going, by its driver's taps and by what it was seen to do. */
export function goalOf(trip, carState) {
  const visit = carState?.visit;
  if (visit?.tripId !== trip.id) return nextGoal(trip);
  const { index, arrivedAt, leftAt } = visit;
  const stops = withStopTap(trip.stops, index, 'arrivedAt', arrivedAt);
  // A later tap shows that the car had only driven past.
  const hasLeft = leftAt >= Date.parse(stops[index].arrivedAt);
  return nextGoal({
    ...trip,
    stops: hasLeft ? withStopTap(stops, index, 'leftAt', leftAt) : stops,
  });
}

/** @returns {Visit | undefined} */
export function latestVisit(trip, goal, { activeRoute, latest, visit }) {
  if (goal.kind !== 'stop' || !activeRoute.reachedAt) return visit;
  // A driver who has said that they are staying may go off to park.
  const isWaiting = trip.stops[goal.index].arrivedAt && latest.at < goal.until;
  const hasLeft = !isWaiting && remainingM(activeRoute) > GONE_M;
  return {
    tripId: trip.id,
    index: goal.index,
    arrivedAt: activeRoute.reachedAt,
    leftAt: hasLeft ? latest.at : undefined,
  };
}
