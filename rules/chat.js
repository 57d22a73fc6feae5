import { hasEnded, WITH_DRIVER } from './tripStates.js';

/** A trip's chat opens when a driver accepts, or sooner if support writes in it, and ends with the trip. */
export const mayChat = (role, { status }, messages) =>
  WITH_DRIVER.includes(status) ||
  (!hasEnded(status) && (role === 'operator' || messages.some(({ fromSupport }) => fromSupport)));
