import { pairs, sort } from 'd3-array';
import { STRETCHES } from '#region/stretches/index.js';
import { fromAlpineClock, inAlps } from '#rules/time.js';

/**
 * @typedef {object} Span A time for which a stretch stays closed, in epoch milliseconds.
 * @property {number} from
 * @property {number} until The reopening. Both are infinite for a road that is never open to us.
 */

const ALWAYS = [{ from: -Infinity, until: Infinity }];
const SEASONS = new Map(STRETCHES.map(({ id, season }) => [id, season]));

// Zoned dates are slow to make, and every quote needs them.
const winters = new Map();

function midnight(year, monthAndDay) {
  const [month, day] = monthAndDay.split('-').map(Number);
  return inAlps(fromAlpineClock({ year, month, day, hour: 0, minute: 0 }));
}

function winterOf({ from, to }, year) {
  const key = `${year} ${from} ${to}`;
  if (!winters.has(key)) {
    const reopening = midnight(year + 1, to).plus({ days: 1 });
    winters.set(key, { from: +midnight(year, from), until: +reopening });
  }
  return winters.get(key);
}

function seasonSpans(season, year) {
  if (season === 'always') return ALWAYS;
  return season ? [year - 1, year, year + 1].map((start) => winterOf(season, start)) : [];
}

/** @returns {Span[]} A stretch's closures in the years round `now`: its seasons, overruled by `orders`. */
export function closedSpans(stretchId, orders, now) {
  const periods = [
    ...seasonSpans(SEASONS.get(stretchId), now.getUTCFullYear()),
    ...orders.filter((order) => order.stretchId === stretchId),
  ];
  const edges = sort(new Set(periods.flatMap(({ from, until }) => [+from, +until])));
  const spans = [];
  for (const [from, until] of pairs(edges)) {
    const inForce = periods.findLast((period) => period.from <= from && from < period.until);
    if (!inForce || inForce.state === 'open') continue;
    if (spans.at(-1)?.until === from) spans.at(-1).until = until;
    else spans.push({ from, until });
  }
  return spans;
}

export const spanDuring = (spans, from, to = from) =>
  spans.find((span) => span.from <= to && from < span.until);

export const dateOrNull = (ms) => (Number.isFinite(ms) ? new Date(ms) : null);
