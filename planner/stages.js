import { ON_TIME_MIN } from '#rules/day.js';
import { WEIGHTS } from './costs.js';
import { NONE } from './model.js';

const isAllOnTime = (schedule, { trips }) =>
  trips.every((trip) => schedule.shiftOf[trip] !== NONE && schedule.lateness(trip) <= ON_TIME_MIN);

const SERVE = {
  share: 0.7,
  weights: {
    ...WEIGHTS,
    latePickup: 150,
    lateMinute: 1,
    toleratedMinute: 1,
    missingSlackMinute: 0,
    loadedMinute: 1,
  },
  penalty: ({ givenShift }, trip) => 1000 * (givenShift[trip] === NONE ? 1 : 1.1),
  hot: 40,
  cold: 8,
  absence: 0,
  isDone: isAllOnTime,
};

const RESCUE = {
  ...SERVE,
  share: 0.5,
  weights: { ...SERVE.weights, confirmedMove: 60 },
  isDone: (schedule, part) =>
    isAllOnTime(schedule, part) ||
    !part.trips.some((trip) => schedule.model.trips[trip].hold === 'confirmed'),
};

const POLISH = {
  share: 1,
  weights: WEIGHTS,
  penalty: ({ loss }, trip) => loss[trip] * 2 ** 30,
  hot: 15,
  cold: 1,
  isDone: () => false,
};

export const STAGES = [SERVE, RESCUE, POLISH];
