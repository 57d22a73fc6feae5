import { nextGoal } from '#rules/stops.js';
import { updateRoute } from '#server/tracking/activeRoute.js';
import { readPost } from '#server/tracking/carState.js';
import { JUMP_SLACK_M } from '#server/tracking/filters.js';
import { positionOf } from '#server/tracking/position.js';

const START = Date.UTC(2027, 1, 10, 9);

/**
 * What the server makes of each fix of a ride between the ends of a path, with no database: the
 * `position` that it pushes at that `ms`, and its line as a `path`. The first fix came before the ride.
 * `withoutPace` keeps it from measuring one, which leaves the router's own times.
 */
export function followFixes(roads, { points }, [earlier, ...fixes], { withoutPace } = {}) {
  const { lat: pickupLat, lng: pickupLng } = points[0];
  const { lat: dropLat, lng: dropLng } = points.at(-1);
  const trip = { id: 'trip', status: 'in_progress', pickupLat, pickupLng, dropLat, dropLng };
  const goal = nextGoal(trip);
  const read = (state, { ms, ...fix }) =>
    readPost(state, fix, { now: START + ms, slackM: JUMP_SLACK_M });
  let known = read({}, earlier);
  return fixes.map((fix) => {
    const { moved, ...state } = read(known, fix);
    const before = { ...known, fix: known.latest };
    known = { ...state, ...updateRoute({ roads, closed: [], trip, goal }, before, moved) };
    if (withoutPace) delete known.activeRoute.eta.routedS;
    return {
      ms: fix.ms,
      position: positionOf(trip, goal, known, START + fix.ms),
      path: known.path,
    };
  });
}
