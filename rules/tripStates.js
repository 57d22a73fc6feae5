/** Every allowed move. Back to `accepted` is a reassignment, and back to `scheduled` a return to the plan. */
const MOVES = {
  scheduled: ['searching', 'cancelled'],
  searching: ['accepted', 'scheduled', 'no_driver', 'cancelled'],
  accepted: ['driver_en_route', 'accepted', 'scheduled', 'cancelled'],
  driver_en_route: ['arrived', 'accepted', 'scheduled', 'cancelled'],
  arrived: ['in_progress', 'accepted', 'scheduled', 'cancelled'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

export const TRIP_STATUSES = Object.keys(MOVES);
export const ENDED = TRIP_STATUSES.filter((status) => MOVES[status].length === 0);
export const NOT_ENDED = TRIP_STATUSES.filter((status) => MOVES[status].length > 0);

/** A driver is taken, and the rider may watch the car. */
export const WITH_DRIVER = ['accepted', 'driver_en_route', 'arrived', 'in_progress'];
export const UNDER_WAY = ['searching', ...WITH_DRIVER];

/** The driver's four taps, in order. */
export const DRIVER_STEPS = ['driver_en_route', 'arrived', 'in_progress', 'completed'];

/** An installed app may meet a status that is newer than it. */
export const canMove = (from, to) => MOVES[from]?.includes(to) ?? false;

export const hasEnded = (status) => ENDED.includes(status);

/** The status that the driver's button leads to. A trip assigned ahead starts with "On my way". */
export function nextDriverStep(status) {
  if (status === 'scheduled') return DRIVER_STEPS[0];
  return DRIVER_STEPS.find((step) => canMove(status, step)) ?? null;
}
