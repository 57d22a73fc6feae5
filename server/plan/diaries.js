import { group } from 'd3-array';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { papersValidUntil } from '#rules/papers.js';
import { OPERATORS, userRoom } from '../realtime/live.js';
import { tripHasDriver, tripIsOpen } from '../trips/open.js';
import { WATCHED_MIN } from './conditions.js';
import { DAY_MIN, toInstant, toMinute } from './minutes.js';
import { diaryRevisions } from './tables.js';

// A diary is what is stored of one driver for a span of time: `{ driver, shifts, trips }`. A busy day
// has hundreds of each, so they come in one statement, as JSON.

/** A trip this near a shift is driven as part of it. */
export const NEAR_SHIFT_MIN = 3 * 60;
/** The fleet's pace holds this long after it was last measured. */
const PACE_LIFE_MIN = 3 * 60;

const TRIP_FIELDS = sql.raw(
  `id number riderId driverId status vehicleClass passengers luggage skis childSeats flightNumber
  quotedFare pickupAddress pickupLat pickupLng dropAddress dropLat dropLng stops stayMin durationMin
  closure cutOff scheduledFor pickupAt expectedAt promisedAt awayAtArrival createdAt statusAt
  startedAt endedAt`
    .split(/\s+/)
    .map((field) => `${toSnakeCase(field)} as "${field}"`)
    .join(),
);

const minuteOf = (column) => sql.raw(`floor(date_part('epoch', ${column}) / 60)`);
const instantAt = (minute) => sql`${toInstant(minute).toISOString()}::timestamptz`;

function statementFor({ from, to, driverIds, wholeFleet }, now) {
  const [first, last] = [from - NEAR_SHIFT_MIN, to + NEAR_SHIFT_MIN];
  const chosen = driverIds && sql`${`{${driverIds}}`}::uuid[]`;
  const ofDrivers = chosen ? sql`driver_id = any(${chosen})` : sql`true`;
  const around = sql`between ${instantAt(first - DAY_MIN)} and ${instantAt(last + DAY_MIN)}`;
  const tripIds = [
    chosen
      ? sql`select trip_id from reservations where ended_at is null and ${ofDrivers}`
      : sql`select id from trips where ${tripIsOpen} and pickup_at ${around}`,
    (chosen || first - now <= WATCHED_MIN) &&
      sql`select id from trips where ${tripHasDriver} and ${ofDrivers}`,
    first - now <= WATCHED_MIN &&
      sql`select id from trips where status = 'completed' and ended_at ${around} and ${ofDrivers}`,
  ];
  const driverIdsWanted = chosen
    ? [sql`select unnest(${chosen})`]
    : [
        sql`select "driverId" from near_shifts`,
        sql`select "holderId" from near_trips`,
        wholeFleet && sql`select id from users where driver_status = 'approved'`,
      ];
  const unionOf = (selects) => sql.join(selects.filter(Boolean), sql` union `);
  return sql`
    with near_shifts as (
      select id, driver_id as "driverId", base, usual, ${minuteOf('"from"')} as "from", ${minuteOf('"to"')} as "to"
      from shifts where "from" ${around} and "from" < ${instantAt(last)} and "to" > ${instantAt(first)} and ${ofDrivers}
    ), near_trips as (
      select t.*, coalesce(t."driverId", r.driver_id) as "holderId",
        (select json_agg(json_build_object(
            'id', id, 'driverId', driver_id, 'status', status, 'exemption', exemption,
            'driverWoken', driver_woken, 'givenAt', ${minuteOf('given_at')},
            'answerBy', ${minuteOf('answer_by')}, 'endedAt', ${minuteOf('ended_at')}) order by ended_at)
          from reservations where trip_id = t.id) as reservations,
        case when t.status <> 'scheduled' then (select sighting from car_sightings where trip_id = t.id) end as sighting
      from (${unionOf(tripIds)}) wanted (id)
      cross join lateral (
        select ${TRIP_FIELDS}, ${minuteOf('pickup_at')} as at, duration_min + stay_min as lasts
        from trips where id = wanted.id limit 1) t
      left join lateral (select driver_id from reservations where trip_id = t.id and ended_at is null limit 1) r on true
      where t.at < ${last} and t.at + t.lasts > ${first}
        or t."endedAt" is null and t.status not in ('scheduled', 'searching')
        or t."pickupAt" ${around} and exists (
          select from near_shifts s where s."driverId" = coalesce(t."driverId", r.driver_id)
            and t.at between s."from" - t.lasts - ${NEAR_SHIFT_MIN} and s."to" + ${NEAR_SHIFT_MIN})
    ), drivers as (
      select u.id, u.name, u.simulated, u.papers, u.driver_status = 'approved' as approved,
        (select json_build_object('make', make, 'model', model, 'plate', plate, 'class', class,
            'seats', seats, 'winterEquipped', winter_equipped) from vehicles where driver_id = u.id) as vehicle,
        (select json_build_object('kind', 'position', 'online', online, 'lat', lat, 'lng', lng,
            'heading', nullif(heading, 0), 'at', date_part('epoch', updated_at) / 60,
            'heardAt', ${minuteOf('heard_at')}, 'pace', car_state -> 'activeRoute' -> 'pace') from driver_presence where driver_id = u.id) as car,
        (select ${minuteOf('max(ended_at)')} from reservations
          where driver_id = u.id and ended_at ${around} and status = 'absent') as "lastAbsentAt"
      from (${unionOf(driverIdsWanted)}) wanted (id)
      cross join lateral (select id, name, simulated, papers, driver_status from users where id = wanted.id limit 1) u
    )
    select (select json_agg(s order by "from") from near_shifts s) as shifts,
      (select json_agg(t order by "pickupAt", number) from near_trips t) as trips,
      (select json_agg(d order by name, id) from drivers d) as drivers,
      (select pace from fleet_pace
        where measured_at between ${instantAt(now - PACE_LIFE_MIN)} and ${instantAt(now + 1)}) as pace`;
}

/** A trip's live `reservation`, apart from those that have `ended`. */
function withReservation(trip) {
  const all = trip.reservations ?? [];
  trip.reservation = all.find(({ endedAt }) => endedAt === null);
  trip.ended = all.filter(({ endedAt }) => endedAt !== null);
  return trip;
}

/**
 * The diaries that touch the minutes `from` and `to`, the open trips that are in none, and the
 * fleet's pace. `driverIds` reads only these drivers, and `wholeFleet` also those with nothing to do.
 */
export async function readDiaries({ db, clock }, wanted) {
  const { rows } = await db.execute(statementFor(wanted, toMinute(clock.now())));
  const [{ shifts, trips, drivers, pace }] = rows;
  const shiftsOf = group(shifts ?? [], ({ driverId }) => driverId);
  const tripsOf = group((trips ?? []).map(withReservation), ({ holderId }) => holderId);
  const diaries = (drivers ?? []).map(({ papers, ...driver }) => {
    const validUntil = papersValidUntil(papers);
    return {
      driver: { ...driver, validUntil: validUntil ? toMinute(validUntil) : Infinity },
      shifts: shiftsOf.get(driver.id) ?? [],
      trips: tripsOf.get(driver.id) ?? [],
    };
  });
  return { diaries, unplaced: tripsOf.get(null) ?? [], pace: pace ?? 1 };
}

/** Every change to a driver's shifts, trips or right to drive goes with this. */
export async function touchDiaries(tx, driverIds) {
  const ids = [...new Set(driverIds)].filter(Boolean).sort();
  if (ids.length === 0) return;
  await tx.db
    .insert(diaryRevisions)
    .values(ids.map((driverId) => ({ driverId, revision: 1 })))
    .onConflictDoUpdate({
      target: diaryRevisions.driverId,
      set: { revision: sql`${diaryRevisions.revision} + 1` },
    });
  tx.afterCommit(({ live }) => live.to([OPERATORS, ...ids.map(userRoom)], 'plan'), `plan ${ids}`);
}
