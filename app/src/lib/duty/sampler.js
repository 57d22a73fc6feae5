import { FIX_INTERVAL } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';

/** Positions come a little early or late, and an early one must not wait for the next round. */
const LEAST_GAP_MS = FIX_INTERVAL - SECOND / 2;
const WALKING_M_S = 1.5;

/**
 * Turns the readings of a device, which may come every second or not at all, into one every 5 s.
 * A reading is `{ lat, lng, heading, speed, accuracy, time }`, with the time by the device's clock.
 * One taken at rest may be repeated for `restLifeMs`.
 */
export function createSampler(restLifeMs) {
  let latest = null;
  let sampledAt = -Infinity;

  function sample(reading) {
    if (Math.abs(reading.time - sampledAt) < LEAST_GAP_MS) return [];
    sampledAt = reading.time;
    return [reading];
  }

  return {
    /** The readings that are due, out of these new ones. */
    take(readings) {
      latest = readings.at(-1) ?? latest;
      return readings.flatMap(sample);
    },

    /**
     * A parked car is still where it was. A moving one that falls silent, as in a tunnel, is not,
     * and the rider should be told so.
     */
    repeat(now) {
      const parked = latest && !(latest.speed > WALKING_M_S) && now - latest.time <= restLifeMs;
      return parked ? sample({ ...latest, time: now }) : [];
    },

    forget() {
      latest = null;
    },
  };
}
