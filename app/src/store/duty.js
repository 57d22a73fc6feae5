import { create } from 'zustand';

/** The part that is saved on the phone, for one account. */
export const SAVED_DUTY = {
  online: false,
  /** The point where the car was put by hand, which then stands in for the real position. */
  placed: null,
  /** Why the server refused a trip's taps, as `{ tripId, code, message, kept }`, until it is read. */
  refusals: [],
  /**
   * The phone's own copy of a trip whose "Start trip" the server has not accepted. It lets the ride
   * be finished even if the trip has ended or changed hands, and is then marked `stray`.
   */
  ride: null,
  /** The last trip of which the server said that it has alerted the operators to a stray ride. */
  reportedTripId: null,
  /** How far the server's clock was ahead of the phone's, for a launch with no signal. */
  clockGapMs: 0,
};

export const NO_DUTY = {
  ...SAVED_DUTY,
  /** Null until the account's saved state and queue have been read. */
  accountId: null,
  /** @type {import('../utils/taps').Tap[]} Those that the server has not answered, oldest first. */
  taps: [],
  /** By the phone's clock: since when something has been waiting for the server's answer. */
  waitingSince: null,
  /** The latest position, as `{ lat, lng, heading }`. */
  car: null,
  /** By the phone's clock: when a position last got through, or else when sending began. */
  heardAt: null,
};

/** What the driver's screens show of `lib/duty`, which alone writes it. */
export const useDuty = create(() => NO_DUTY);
