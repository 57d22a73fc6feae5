import { useState } from 'react';
import { arrivalOf } from '#rules/arrival.js';
import { MINUTE } from '#rules/time.js';

/**
 * When the car should reach its goal, in epoch milliseconds, or 0. The ETA comes in whole minutes, so
 * the sum wobbles by up to one: the time on show changes only for more than that.
 */
export function useSteadyArrival(position) {
  const latest = Number(arrivalOf(position));
  const [shown, setShown] = useState(latest);
  if (Math.abs(latest - shown) > MINUTE) setShown(latest);
  return shown;
}
