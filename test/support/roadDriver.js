import { bisector } from 'd3-array';
import { carAt, decodePath } from '#rules/path.js';
import { MINUTE, SECOND } from '#rules/time.js';

const MARKS_APART_M = 1500;
const ALIGHTING = 5 * MINUTE;
/** From this long before leaving, a driver reads the time to leave at every step. */
const LOOKOUT = 15 * MINUTE;

const markAfter = bisector(({ seconds }) => seconds).right;

/**
 * A drive along the router's way, as `{ seconds, at(seconds) }`. The car is as fast as each road is,
 * or with `evenSpeed` spreads the same time over the whole way.
 */
export function driveBetween(roads, from, to, { closed = [], evenSpeed = false } = {}) {
  const route = roads.route({ lat: from.lat, lng: from.lng }, to, { closed });
  if (route.refusal || route.distanceM < 50) return { seconds: 0, at: () => to };
  const path = decodePath(route.polyline);
  const times = roads.travelTimes({ closed });
  const marks = [{ metres: 0, seconds: 0 }];
  for (let metres = MARKS_APART_M; !evenSpeed && metres < path.lengthM; metres += MARKS_APART_M) {
    const seconds = route.durationS - times.between(carAt(path, metres), to);
    if (seconds > marks.at(-1).seconds && seconds < route.durationS)
      marks.push({ metres, seconds });
  }
  marks.push({ metres: path.lengthM, seconds: route.durationS });
  function at(seconds) {
    if (seconds >= route.durationS) return to;
    const next = markAfter(marks, seconds);
    const [a, b] = [marks[next - 1], marks[next]];
    const share = (seconds - a.seconds) / (b.seconds - a.seconds);
    return carAt(path, a.metres + share * (b.metres - a.metres));
  }
  return { seconds: route.durationS, at };
}

/**
 * A driver who knows only the documented calls, and drives at `slowness` times the router's time. Each
 * `step()` reports the position, takes every offer and reservation, and taps whatever is due.
 */
export function createRoadDriver(world, client, { base, slowness = 1, ...driving }) {
  const { roads } = world.service.region;
  let position = base;
  /** The trip in hand, the `drive` of its present step, and when that began. */
  let job = null;
  let lookAgainAt = 0;
  let heldIds;

  const now = () => +world.now();
  const driven = () => (now() - job.since) / SECOND / slowness;
  const startDrive = (trip, end) => {
    const goal = { lat: trip[`${end}Lat`], lng: trip[`${end}Lng`] };
    job = { trip, since: now(), drive: driveBetween(roads, position, goal, driving) };
  };

  async function tap({ id }, status) {
    const answer = await client.try('POST', `/trips/${id}/status`, { status });
    if (answer.status >= 500) throw new Error(`${status}: ${answer.status}`);
    if (answer.status >= 400) job = null;
    return answer.status < 400 && answer.body;
  }

  async function setOffIfDue() {
    const { trips } = await client.get('/trips?when=upcoming');
    const next = trips.find(({ status }) => status !== 'scheduled') ?? trips[0];
    lookAgainAt = Math.min(
      now() + 30 * MINUTE,
      next ? Date.parse(next.leaveAt) - LOOKOUT : Infinity,
    );
    const isDue = next && (next.status !== 'scheduled' || Date.parse(next.leaveAt) <= now());
    const trip = isDue && (await tap(next, 'driver_en_route'));
    if (trip) startDrive(trip, 'pickup');
  }

  /** The trip may have been delayed, or given to another. */
  async function reread() {
    const { status, body } = await client.try('GET', `/trips/${job.trip.id}`);
    if (status === 200 && body.status === job.trip.status) job.trip = body;
    else job = null;
  }

  async function carryOn() {
    const { trip, drive, since } = job;
    const thereAt = since + drive.seconds * slowness * SECOND;
    const boarding = (trip.airport?.end === 'pickup' ? 10 : 5) * MINUTE;
    const boardedAt = () => Math.max(thereAt, Date.parse(job.trip.pickupAt)) + boarding;
    if (trip.status === 'driver_en_route' && now() >= thereAt) {
      const arrived = await tap(trip, 'arrived');
      if (arrived) job.trip = arrived;
    } else if (trip.status === 'arrived' && now() >= boardedAt()) {
      await reread();
      const started = job && now() >= boardedAt() && (await tap(trip, 'in_progress'));
      if (started) startDrive(started, 'drop');
    } else if (trip.status === 'in_progress' && now() >= thereAt + ALIGHTING) {
      await tap(trip, 'completed');
      job = null;
    }
  }

  return {
    isBusy: () => Boolean(job),
    async step() {
      if (job) position = job.drive.at(driven());
      const { lat, lng, heading = 0 } = position;
      const { offers } = await client.post('/presence', { online: true, lat, lng, heading });
      for (const { id } of offers) await client.try('POST', `/offers/${id}/accept`);
      const held = (await confirmAll(client)).map(({ id }) => id).join();
      if (job || held !== heldIds || offers.length > 0) [lookAgainAt, heldIds] = [0, held];
      if (job) await carryOn();
      if (!job && !(now() < lookAgainAt)) await setOffIfDue();
    },
  };
}

/** Confirms all that a driver has been asked, and answers their reservations. */
export async function confirmAll(client) {
  const { reservations } = await client.get('/reservations');
  for (const { id, status } of reservations)
    if (status === 'proposed') await client.try('POST', `/reservations/${id}/confirm`);
  return reservations;
}
