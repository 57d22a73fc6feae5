import { ON_TIME_MIN } from '#rules/day.js';
import { carExpectedAt, dueAt, MAX_LATE_MIN, minutesLate } from '#rules/lateness.js';
import { inAlps } from '#rules/time.js';
import { notify } from '../notifications/notify.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { eventsOfType, recordEvent } from '../trips/events.js';

/** A rider who knows of the lateness hears of it again when it has grown by this much. */
const WORTH_REPEATING_MIN = 15;

const clockText = (instant) => inAlps(instant).toFormat('HH:mm');

function newsOf(lateMin, toldMin) {
  if (lateMin === 0) return toldMin > 0 ? 'car_on_time' : null;
  if (lateMin <= MAX_LATE_MIN) return lateMin > ON_TIME_MIN && toldMin === 0 ? 'car_late' : null;
  const isNews = toldMin <= MAX_LATE_MIN || lateMin - toldMin >= WORTH_REPEATING_MIN;
  return isNews ? 'car_late.free' : null;
}

export async function tellOfLateness(tx, trip) {
  const now = tx.clock.now();
  const expectedAt = carExpectedAt(trip, now);
  if (!expectedAt || trip.cutOff) return;
  const lateMin = minutesLate(trip, now);
  const told = (await eventsOfType(tx, trip.id, 'lateness_told')).at(-1);
  const news = newsOf(lateMin, told?.data.lateMin ?? 0);
  if (!news) return;
  await markTripNewsSeen(tx, trip.id, ['car_late', 'car_on_time']);
  const details = { due: clockText(dueAt(trip)), expected: clockText(expectedAt) };
  await notify(tx, trip.riderId, news, { trip, details });
  await recordEvent(tx, trip, 'lateness_told', { data: { lateMin } });
}
