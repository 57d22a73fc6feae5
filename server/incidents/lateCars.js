import { ON_TIME_MIN } from '#rules/day.js';
import { carExpectedAt, dueAt, MAX_LATE_MIN, minutesLate } from '#rules/lateness.js';
import { inAlps } from '#rules/time.js';
import { notify } from '../notifications/notify.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { eventsOfType, recordEvent } from '../trips/events.js';

/** A rider who knows of the lateness hears of it again when it has changed by this much. */
const WORTH_REPEATING_MIN = 15;

const clockText = (instant) => inAlps(instant).toFormat('HH:mm');

const NEWS = ['car_on_time', 'car_late', 'car_late.free'];
const gravityOf = (lateMin) => [ON_TIME_MIN, MAX_LATE_MIN].filter((most) => lateMin > most).length;

/** A car that makes up time is news too: the wait at the pickup starts when it comes. */
const isNews = (lateMin, toldMin) =>
  gravityOf(lateMin) > gravityOf(toldMin) ||
  Math.abs(lateMin - toldMin) >= WORTH_REPEATING_MIN ||
  (lateMin === 0 && gravityOf(toldMin) > 0);

/** What the rider was told of another pickup time no longer counts. */
async function minutesTold(service, trip) {
  const told = (await eventsOfType(service, trip.id, 'lateness_told')).at(-1);
  return told?.data.dueAt === dueAt(trip).toISOString() ? told.data.lateMin : 0;
}

export async function tellOfLateness(tx, trip) {
  const now = tx.clock.now();
  const expectedAt = carExpectedAt(trip, now);
  if (!expectedAt || trip.cutOff) return;
  const lateMin = minutesLate(trip, now);
  if (!isNews(lateMin, await minutesTold(tx, trip))) return;
  await markTripNewsSeen(tx, trip.id, ['car_late', 'car_on_time']);
  const details = { due: clockText(dueAt(trip)), expected: clockText(expectedAt) };
  await notify(tx, trip.riderId, NEWS[gravityOf(lateMin)], { trip, details });
  await recordEvent(tx, trip, 'lateness_told', { data: { lateMin, dueAt: dueAt(trip) } });
}
