import { after, inAlps, MINUTE } from '#rules/time.js';
import { i18n } from '../i18n';
import { formatClock, formatDay } from './format';

/**
 * @typedef {{ from: string, to: string }} Hours On Alpine clocks, as `HH:mm`. They end the next day
 *   when `to` is not after `from`.
 */

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const USUAL_HOURS = { from: '07:00', to: '19:00' };

const DAY_MIN = 24 * 60;

const noonOf = (date) => inAlps(`${date}T12:00Z`).setLocale(i18n.language);

export const dateOf = (instant) => inAlps(instant).toISODate();
export const dateAfter = (date, days) => noonOf(date).plus({ days }).toISODate();
export const dateText = (date) => formatDay(noonOf(date).toMillis());

/** `width` is `long`, `short` or `narrow`. */
export const weekdayName = (weekday, width) =>
  noonOf('2024-01-01')
    .set({ weekday })
    .toLocaleString({ weekday: width })
    .replace(/^./, (first) => first.toUpperCase());

function minutesOf(clock) {
  const [hour, minute] = clock.split(':').map(Number);
  return hour * 60 + minute;
}

export const endsNextDay = ({ from, to }) => to <= from;
export const lengthMin = (hours) =>
  minutesOf(hours.to) - minutesOf(hours.from) + (endsNextDay(hours) ? DAY_MIN : 0);

export const hoursOf = (shift) => ({ from: formatClock(shift.from), to: formatClock(shift.to) });
export const hoursText = ({ from, to }) => `${from} – ${to}`;

/** The hours that a usual week's `days` give a date, or null. */
export const usualHoursOn = (days, date) =>
  days?.find(({ weekday }) => weekday === noonOf(date).weekday) ?? null;

/** Neighbouring weekdays with the same hours, as `{ first, last, from, to }`. */
export function runsOf(days) {
  const runs = [];
  for (const { weekday, from, to } of [...days].sort((a, b) => a.weekday - b.weekday)) {
    const run = runs.at(-1);
    if (run?.last === weekday - 1 && run.from === from && run.to === to) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, from, to });
  }
  return runs;
}

/** What a rota holds for a date. Its `kind` is `off`, `hours` of its own, or `usual`. */
export function rotaDay({ shifts, daysOff }, date) {
  const own = shifts.filter((shift) => shift.date === date);
  const worked = own.every(({ usual }) => usual) ? 'usual' : 'hours';
  return { date, shifts: own, kind: daysOff.includes(date) ? 'off' : worked };
}

const wallClock = (instant) => `${dateOf(instant)} ${formatClock(instant)}`;

/**
 * The reserved trips that new hours would not hold.
 * @param {(date: string) => Hours | null | undefined} hoursOn Null for no shift, undefined for no change.
 */
export const legsLeftOut = (days, hoursOn) =>
  days.flatMap(({ date, shift, homeMin, legs }) => {
    const hours = shift ? hoursOn(date) : undefined;
    if (hours === undefined) return [];
    function fits(leg) {
      const leaveAt = after(leg.pickupAt, -leg.emptyMin * MINUTE);
      const doneAt = after(leg.freeAt, leg === legs.at(-1) ? homeMin * MINUTE : 0);
      const lastDate = dateAfter(date, endsNextDay(hours) ? 1 : 0);
      return (
        wallClock(leaveAt) >= `${date} ${hours.from}` &&
        wallClock(doneAt) <= `${lastDate} ${hours.to}`
      );
    }
    return legs.filter(
      (leg) => ['proposed', 'confirmed'].includes(leg.status) && !(hours && fits(leg)),
    );
  });
