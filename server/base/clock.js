/** Follows real time until `stopAt` is called, which only the stand-in and tests do. */
export function createClock() {
  let stoppedAt = null;
  return {
    now: () => new Date(stoppedAt ?? Date.now()),
    stopAt(instant) {
      stoppedAt = new Date(instant).getTime();
    },
  };
}
