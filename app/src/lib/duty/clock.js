import { SECOND } from '#rules/time.js';
import { noteServerTime, serverNow } from '../serverClock';

export const clockGap = () => serverNow() - Date.now();

export const isOtherGap = (gapMs) => Math.abs(clockGap() - gapMs) > SECOND;

/** A saved gap stands in until the server has answered with the true one. */
export function restoreClockGap(gapMs) {
  if (!isOtherGap(0)) noteServerTime(Date.now() + gapMs);
}

/** Times are sent by the server's clock, so that a phone set wrong changes nothing. */
export const serverTime = (deviceTime) => new Date(deviceTime + clockGap()).toISOString();
