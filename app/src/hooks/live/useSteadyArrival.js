import { useState } from 'react';
import { MINUTE } from '#rules/time.js';

/**
 * When the car should reach its goal, in epoch milliseconds. The ETA comes in whole minutes, so the
 * sum wobbles by up to one: the time on show changes only for more than that.
 */
export function useSteadyArrival({ updatedAt, etaMin }) {
  const latest = new Date(updatedAt).getTime() + etaMin * MINUTE;
  const [shown, setShown] = useState(latest);
  if (Math.abs(latest - shown) > MINUTE) setShown(latest);
  return shown;
}
