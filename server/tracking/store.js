import { sql } from 'drizzle-orm';
import { isDeadlock } from '../db/transaction.js';
import { tripHasDriver, tripIsOpen } from '../trips/open.js';

// Every driver posts every few seconds, so these statements each serve a whole batch of them.

const uuids = (ids) => sql`${`{${ids.join(',')}}`}::uuid[]`;

/** All that a post needs to know of each approved driver, by id. `version` is null before the first. */
export async function readDrivers({ db }, driverIds) {
  const { rows } = await db.execute(sql`
    select json_agg(driver) as drivers from (
      select users.id, users.simulated, p.version, p.online, p.car_state as "carState",
        date_part('epoch', p.heard_at) * 1000 as "heardAt",
        (select true from trip_offers o where o.driver_id = users.id and o.response = 'pending') as "hasOffer",
        (select true from trips where ${tripIsOpen} and status = 'searching'
          union all select true from jobs where kind = 'early_offers' limit 1) as "anySearch",
        (select to_json(trip) from (
          select trips.id, status, rider_id as "riderId", pickup_lat as "pickupLat", pickup_lng as "pickupLng",
            drop_lat as "dropLat", drop_lng as "dropLng", date_part('epoch', accepted_at) * 1000 as "acceptedAt",
            stops, duration_min as "durationMin", away_at_arrival as "awayAtArrival",
            (select true from share_links where trip_id = trips.id limit 1) as "isShared"
          from trips where trips.driver_id = users.id and ${tripHasDriver}
        ) trip) as trip
      from unnest(${uuids(driverIds)}) as asked (id)
      cross join lateral (select * from users where users.id = asked.id limit 1) users
      left join lateral (select * from driver_presence where driver_id = asked.id limit 1) p on true
      where users.driver_status = 'approved' and users.deleted_at is null
    ) driver`);
  return new Map(rows[0].drivers?.map((driver) => [driver.id, driver]));
}

/** A driver's first post finds no row to update. */
export const addDrivers = ({ db }, driverIds) =>
  db.execute(sql`
    insert into driver_presence (driver_id, online, heard_at)
    select id, false, 'epoch' from users where id = any(${uuids(driverIds)}) and deleted_at is null
    order by id on conflict do nothing`);

/** The lines of these drivers' present routes, by route id. */
export async function readPolylines({ db }, driverIds) {
  const { rows } = await db.execute(sql`
    select car_state -> 'activeRoute' ->> 'routeId' as id, route_polyline as line
    from driver_presence where driver_id = any(${uuids(driverIds)})`);
  return new Map(rows.map(({ id, line }) => [id, line]));
}

/**
 * Stores each change and its trip's fixes together, or neither if the driver's row has changed since
 * it was read. Answers the ids of the drivers whose change is stored.
 */
export async function writeDrivers({ db }, changes, fixes) {
  const statement = sql`
    with stored as (
      update driver_presence p
      set online = c.online, lat = c.lat, lng = c.lng, heading = c.heading,
        updated_at = to_timestamp(c.at / 1000), heard_at = to_timestamp(c."heardAt" / 1000),
        car_state = c."carState", route_polyline = coalesce(c.polyline, p.route_polyline), version = p.version + 1
      from json_to_recordset(${JSON.stringify(changes)}::text::json) as c (
        id uuid, version integer, online boolean, lat float8, lng float8, heading float8,
        at float8, "heardAt" float8, "carState" json, polyline text)
      where p.driver_id = any(${uuids(changes.map(({ id }) => id))})
        and p.driver_id = c.id and p.version = c.version
      returning p.driver_id
    ), traced as (
      insert into trip_fixes (trip_id, driver_id, at, phone_at, lat, lng)
      select "tripId", "driverId", to_timestamp(at / 1000), to_timestamp("phoneAt" / 1000), lat, lng
      from json_to_recordset(${JSON.stringify(fixes)}::text::json) as f (
        "tripId" uuid, "driverId" uuid, at float8, "phoneAt" float8, lat float8, lng float8)
      where "driverId" = any(array(select driver_id from stored))
      on conflict do nothing
    )
    select json_agg(driver_id) as ids from stored`;
  try {
    return new Set((await db.execute(statement)).rows[0].ids);
  } catch (error) {
    if (isDeadlock(error)) return new Set();
    throw error;
  }
}
