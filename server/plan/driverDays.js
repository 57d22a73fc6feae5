import { ROTA_DAYS } from '#rules/shifts.js';
import { found } from '../base/refusal.js';
import { daysOf } from './days.js';
import { orZero, viewOpenLegs } from './legViews.js';
import { readConditions } from './conditions.js';
import { readDiaries } from './diaries.js';
import { dateOf, DAY_MIN, toInstant, toMinute } from './minutes.js';
import { withDate } from './rota.js';

function viewDay(day) {
  const { hours, home } = day;
  const legs = viewOpenLegs(day);
  const shift =
    hours && withDate({ ...hours, from: toInstant(hours.from), to: toInstant(hours.to) });
  return {
    date: shift?.date ?? dateOf(legs[0].pickupAt),
    shift,
    homeMin: hours && orZero(home.empty),
    legs,
  };
}

/** A driver's coming days. Only an operator sees the trips that they have not been asked about. */
export async function readDriverDays(service, reader, driverId) {
  const now = toMinute(service.clock.now());
  const wanted = { driverIds: [driverId], from: now - DAY_MIN / 2, to: now + ROTA_DAYS * DAY_MIN };
  const { diaries, pace } = await readDiaries(service, wanted);
  const diary = found(diaries);
  const trips = diary.trips.filter(
    ({ reservation }) => reader.role === 'operator' || reservation?.status !== 'planned',
  );
  const days = daysOf({ ...diary, trips }, await readConditions(service, pace))
    .filter(({ isBusy, cutOff }) => isBusy || cutOff.length > 0)
    .map(viewDay);
  const legs = days.flatMap((day) => day.legs);
  return {
    days,
    next: legs.find(({ status, leaveAt }) => status === 'confirmed' && leaveAt) ?? null,
  };
}
