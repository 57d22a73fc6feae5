import { isAtPickup, outlookOf } from '#rules/arrival.js';
import { ON_TIME_MIN } from '#rules/day.js';
import { latestOf } from '#rules/lateness.js';
import { MINUTE, msBetween } from '#rules/time.js';
import { formatMinutes } from './minutes';

const ROUGHLY = 5 * MINUTE;
const A_CLOCK_TIME = /\d:\d/;

const timeLeft = ({ etaMin }) => ({ duration: formatMinutes(Math.max(1, etaMin)) });

const lastHeard = ({ t, position, now }) =>
  t('live.lastHeard', {
    duration: formatMinutes(Math.floor(msBetween(position.updatedAt, now) / MINUTE)),
  });

const endOfTrip = ({ clock, position }) =>
  clock(Math.round(new Date(position.endsAt) / ROUGHLY) * ROUGHLY);

function againstBooking({ t, clock, trip }, expectedAt) {
  const isLate = msBetween(trip.scheduledFor, expectedAt) > ON_TIME_MIN * MINUTE;
  const times = { due: clock(trip.scheduledFor), time: clock(expectedAt) };
  return t(isLate ? 'live.late' : 'live.bookedAndExpected', times);
}

function expectation(scene) {
  const { t, clock, trip, position, arrivesAt } = scene;
  const time = clock(arrivesAt);
  if (position.endsAt) return t('live.expectedAtStop', { time, end: endOfTrip(scene) });
  if (position.leg === 'pickup' && trip.scheduledFor)
    return againstBooking(scene, latestOf(arrivesAt, trip.expectedAt));
  return t('live.expectedAt', { time });
}

/** For each outlook, its title and the line below. */
const WORDS = {
  booked(scene) {
    const { t, clock, trip } = scene;
    if (!trip.scheduledFor) return [t('sharedPage.searching'), t('sharedPage.carWillShow')];
    const title = t('live.pickupAt', { time: clock(trip.scheduledFor) });
    const isLate = trip.expectedAt && msBetween(trip.scheduledFor, trip.expectedAt) >= MINUTE;
    return [title, isLate ? againstBooking(scene, trip.expectedAt) : t('sharedPage.carWillShow')];
  },
  here: ({ t }) => [t('live.arrived.title'), t('live.arrived.hint')],
  staying(scene) {
    const { t, clock, position, now } = scene;
    const isOver = msBetween(position.stayUntil, now) > 0;
    return [
      isOver ? t('live.atStop') : t('live.stayUntil', { time: clock(position.stayUntil) }),
      t('live.endsAround', { end: endOfTrip(scene) }),
    ];
  },
  unknown: ({ t, trip }) => [t(`status.${trueStatus(trip)}`), t('live.noEstimate')],
  lost: (scene) => [scene.t('live.lost'), lastHeard(scene)],
  silent(scene) {
    const { t, clock, trip, position, arrivesAt } = scene;
    const time = clock(latestOf(arrivesAt, position.leg === 'pickup' && trip.scheduledFor));
    return [t('live.expectedAround', { time }), lastHeard(scene)];
  },
  startedAway: ({ t, position }) => [
    t('live.startedAway.title'),
    t('live.startedAway.hint', timeLeft(position)),
  ],
  early: ({ t, clock, trip, position }) => [
    t('live.pickupAt', { time: clock(trip.scheduledFor) }),
    t('live.onTime', timeLeft(position)),
  ],
  coming: (scene) => [
    scene.t(`live.eta.${scene.position.leg}`, timeLeft(scene.position)),
    expectation(scene),
  ],
};

/** After an "Arrived" from far away, the car is still on its way. */
export const trueStatus = (trip) =>
  trip.status === 'arrived' && !isAtPickup(trip) ? 'driver_en_route' : trip.status;

/**
 * What the app and the shared page say of a car. The scene is `{ trip, position, arrivesAt, now }`,
 * with the reader's `t`, their `clock` for a time of day, and whether they are `abroad`.
 */
export function headlineOf(scene) {
  const outlook = outlookOf(scene.trip, scene.position, scene.now);
  const [title, detail] = WORDS[outlook](scene);
  return {
    outlook,
    title,
    detail,
    zone: scene.abroad && A_CLOCK_TIME.test(title + detail) ? scene.t('live.alpineTime') : null,
    isMoving: !['booked', 'here', 'staying'].includes(outlook),
  };
}
