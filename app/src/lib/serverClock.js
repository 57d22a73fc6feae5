let offsetMs = 0;

/** Smaller differences are network jitter, and would make countdowns stutter. */
const TOLERANCE_MS = 1000;

export function noteServerTime(serverMs) {
  const offset = serverMs - Date.now();
  if (Math.abs(offset - offsetMs) > TOLERANCE_MS) offsetMs = offset;
}

/** The server's time in epoch milliseconds, however wrong the phone's clock is. */
export const serverNow = () => Date.now() + offsetMs;
