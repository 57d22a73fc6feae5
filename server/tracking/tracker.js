import { LRUCache } from 'lru-cache';
import { metresBetween } from '#rules/geo.js';
import { STALE_AFTER } from '#rules/limits.js';
import { batched } from '../db/batched.js';
import { closedStretchesAt } from '../roads/closures.js';
import { leadsTo, updateRoute } from './activeRoute.js';
import { jumpSlackM, readPost } from './carState.js';
import { goalOf, latestVisit } from './goal.js';
import { packPath } from './packedPath.js';
import { positionOf } from './position.js';
import { relayPositions } from './relay.js';
import { addDrivers, readDrivers, readPolylines, writeDrivers } from './store.js';
import { recentTripsOf, tripOfFix } from './traces.js';

const MAX_ATTEMPTS = 20;
/** 180 MB at most, or a few thousand long trips. A route never changes, so none goes stale. */
const CACHED_POINTS = 15_000_000;
/** A car that turns up this far from where it was may now be the one for a waiting search. */
const ELSEWHERE_M = 1000;

const hasBacklog = ({ post, driver }, now) =>
  post?.earlier?.length > 0 || (post?.at && now - driver.heardAt > STALE_AFTER);

function becameAvailable({ online, heardAt, carState }, latest, now) {
  if (!online || Math.abs(now - heardAt) > STALE_AFTER || !carState?.latest) return true;
  return metresBetween(carState.latest, latest) > ELSEWHERE_M;
}

/**
 * Takes in drivers' posts. Those that arrive together are read in one statement and stored in
 * another, and each is answered only once it is stored. All state is in the database, so that one
 * driver's posts may land on any instance.
 */
export function createTracker(service) {
  const paths = new LRUCache({
    maxSize: CACHED_POINTS,
    sizeCalculation: (path) => path.points.length,
  });
  const relay = relayPositions(service);

  async function loadPaths(drivers) {
    const missing = drivers.filter(({ carState, trip }) => {
      const route = carState?.activeRoute;
      return route?.tripId === trip.id && route.routeId && !paths.has(route.routeId);
    });
    if (missing.length === 0) return;
    const polylines = await readPolylines(
      service,
      missing.map(({ id }) => id),
    );
    for (const [routeId, line] of polylines) if (routeId) paths.set(routeId, packPath(line));
  }

  function routeTo(goal, { trip, carState }, moved, closed) {
    const { activeRoute, latest } = carState ?? {};
    const path = activeRoute?.routeId && paths.get(activeRoute.routeId);
    const context = { roads: service.region.roads, closed, trip, goal };
    const routed = updateRoute(context, { activeRoute, path, fix: latest }, moved);
    if (routed.polyline) paths.set(routed.activeRoute.routeId, routed.path);
    return routed;
  }

  /** Moves a car on along its trip. One that is seen to leave a stop is routed to what comes next. */
  function followTrip(driver, latest, moved, closed) {
    const { trip, carState } = driver;
    const goal = goalOf(trip, carState);
    const { activeRoute, polyline } = routeTo(goal, driver, moved, closed);
    const visit = latestVisit(trip, goal, { activeRoute, latest, visit: carState?.visit });
    const next = visit ? goalOf(trip, { visit }) : goal;
    if (leadsTo(activeRoute, trip, next)) return { goal: next, visit, activeRoute, polyline };
    return { goal: next, visit, ...routeTo(next, driver, moved, closed) };
  }

  /** What a post changes, and what to answer once that is stored. */
  function work({ driver, post }, { now, closed, recentTrips }) {
    const { id, version, trip } = driver;
    const slackM = jumpSlackM(service.settings, driver, post);
    const read = readPost(driver.carState ?? {}, post ?? {}, { now, slackM });
    const { clock, latest, doubted, moved, trace } = read;
    const { goal, visit, activeRoute, polyline } =
      trip && latest ? followTrip(driver, latest, moved, closed) : {};
    const carState = { clock, latest, doubted, activeRoute, visit };
    const online = post ? post.online : driver.online;
    const fixes = [];
    for (const fix of trace) {
      const tripId = tripOfFix(fix, trip, recentTrips.get(id));
      if (tripId) fixes.push({ ...fix, tripId, driverId: id });
    }
    const position = goal && positionOf(trip, goal, carState, now);
    return {
      change: {
        id,
        version,
        online,
        lat: latest?.lat,
        lng: latest?.lng,
        heading: latest?.heading,
        at: latest?.at,
        heardAt: post ? now : driver.heardAt,
        carState,
        // The line of a trip that is over is a trace too.
        polyline: activeRoute ? polyline : '',
      },
      fixes,
      news: position && (moved.length > 0 || polyline) && { driverId: id, trip, position },
      outcome: {
        hasOffer: driver.hasOffer,
        hasSwitched: online !== driver.online,
        mayBeWanted:
          driver.anySearch && online && !trip && latest && becameAvailable(driver, latest, now),
      },
    };
  }

  async function readContext(calls) {
    const now = service.clock.now();
    const onTrips = calls.map(({ driver }) => driver).filter(({ trip }) => trip);
    const late = calls.filter((call) => hasBacklog(call, now)).map(({ driverId }) => driverId);
    const [recentTrips] = await Promise.all([recentTripsOf(service, late), loadPaths(onTrips)]);
    return { now: now.getTime(), recentTrips };
  }

  /** Sets the outcome of each call that it can store, and answers those to try again. */
  async function attempt(calls) {
    const driverIds = calls.map(({ driverId }) => driverId);
    const [drivers, closed] = await Promise.all([
      readDrivers(service, driverIds),
      closedStretchesAt(service, service.clock.now()),
    ]);
    for (const call of calls) call.driver = drivers.get(call.driverId);
    const approved = calls.filter(({ driver }) => driver);
    const newcomers = approved.filter(({ driver }) => driver.version === null);
    if (newcomers.length > 0) {
      await addDrivers(
        service,
        newcomers.map(({ driverId }) => driverId),
      );
      for (const { driver } of newcomers)
        Object.assign(driver, { version: 0, online: false, heardAt: 0 });
    }

    const context = { closed, ...(await readContext(approved)) };
    const results = approved.map((call) => work(call, context));
    const stored = await writeDrivers(
      service,
      results.map(({ change }) => change),
      results.flatMap(({ fixes }) => fixes),
    );
    relay(
      results.filter(({ change, news }) => news && stored.has(change.id)).map(({ news }) => news),
    );
    approved.forEach((call, i) => (call.outcome = results[i].outcome));
    return approved.filter(({ driverId }) => !stored.has(driverId));
  }

  const submit = batched(
    async (calls) => {
      let left = calls;
      for (let attempts = 0; left.length > 0; attempts++) {
        if (attempts === MAX_ATTEMPTS) throw new Error('positions could not be stored');
        for (const call of left) call.outcome = null;
        left = await attempt(left);
      }
      return calls.map(({ outcome }) => outcome);
    },
    ({ driverId }) => driverId,
  );

  return {
    /** Answers `{ hasOffer, hasSwitched, mayBeWanted }`, or null for a driver who is not approved. */
    post: (driverId, post) => submit({ driverId, post }),
    /** Plans the route of a leg that has begun since the driver's last post. */
    replan: (driverId) => submit({ driverId }),
  };
}
