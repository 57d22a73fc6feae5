import { fromAlpineClock, inAlps } from './time.js';

/**
 * What a booking centre must check of each driver. A driver's `papers` give the last day on which
 * each is valid, as `YYYY-MM-DD`. One with no date stops nobody from working.
 */
export const PAPERS = ['licence', 'professionalCard', 'insurance'];

export const PAPER_WARNING_DAYS = 30;

/** The Alpine midnight that ends a day, or the one `daysBefore` it. */
export function endOfDate(date, daysBefore = 0) {
  const [year, month, day] = date.split('-').map(Number);
  return inAlps(fromAlpineClock({ year, month, day, hour: 0, minute: 0 }))
    .plus({ days: 1 - daysBefore })
    .toJSDate();
}

/** When the first of the papers stops being valid, or null if none has a date. */
export function papersValidUntil(papers) {
  const [first] = Object.values(papers ?? {}).sort();
  return first ? endOfDate(first) : null;
}

/** @returns {'missing' | 'valid' | 'expiring' | 'expired'} */
export function paperState(date, now) {
  if (!date) return 'missing';
  if (endOfDate(date) <= now) return 'expired';
  return endOfDate(date, PAPER_WARNING_DAYS + 1) <= now ? 'expiring' : 'valid';
}
