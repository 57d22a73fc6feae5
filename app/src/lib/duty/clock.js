import { MINUTE, SECOND } from '#rules/time.js';
import { noteServerTime, serverNow } from '../serverClock';

export const clockGap = () => serverNow() - Date.now();

export const isOtherGap = (gapMs) => Math.abs(clockGap() - gapMs) > SECOND;

/** A saved gap stands in until the server has answered with the true one. */
export function restoreClockGap(gapMs) {
  if (!isOtherGap(0)) noteServerTime(Date.now() + gapMs);
}

/**
 * Dates a series of events by the server's clock, so that a phone set wrong changes nothing.
 * A slow answer makes that clock seem to step back, and the server drops what comes out of order.
 * So only a long step back, which is a real correction, is followed.
 */
export function createTimestamper() {
  let last = -Infinity;
  return (deviceTime) => {
    const time = deviceTime + clockGap();
    last = time < last && last - time < MINUTE ? last + 1 : time;
    return new Date(last).toISOString();
  };
}
