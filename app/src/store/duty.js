import { create } from 'zustand';

/** The part that is saved on the phone, for one account. */
export const SAVED_DUTY = {
  online: false,
  /** The point where the car was put by hand, which then stands in for the real position. */
  placed: null,
  /** Why the server refused the taps of a trip, as `{ tripId, code, message }`, until it is read. */
  refusals: [],
  /** How far the server's clock was ahead of the phone's, for a launch with no signal. */
  clockGapMs: 0,
};

export const NO_DUTY = {
  ...SAVED_DUTY,
  /** Null until the account's saved state and queue have been read. */
  accountId: null,
  /** The status taps that the server has not answered yet, oldest first. */
  taps: [],
  /** The latest position, as `{ lat, lng, heading }`. */
  car: null,
  /** By the phone's clock: when a position last got through, or else when sending began. */
  heardAt: null,
};

/** What the driver's screens show of `lib/duty`, which alone writes it. */
export const useDuty = create(() => NO_DUTY);
