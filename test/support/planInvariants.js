const HELD = `(select r.*, t.pickup_at, t.pickup_at + (t.duration_min + t.stay_min) * interval '1 minute' as ends_at,
    t.status as trip_status, t.driver_id as trip_driver_id, t.vehicle_class, t.passengers, t.cut_off
  from reservations r join trips t on t.id = r.trip_id where r.ended_at is null)`;

/** As in invariants.js, each query finds what must never exist. */
export const PLAN_INVARIANTS = {
  'a reservation for a trip that is not scheduled': `select id from ${HELD} h where trip_status <> 'scheduled'`,
  'a scheduled trip whose driver is not that of its confirmed reservation': `
    select id from trips t where status = 'scheduled' and driver_id is distinct from (
      select driver_id from reservations where trip_id = t.id and status = 'confirmed')`,
  'a proposal without a deadline': `select id from reservations where status = 'proposed' and answer_by is null`,
  'a car that is planned in two places at once': `
    select a.id from ${HELD} a join ${HELD} b on a.driver_id = b.driver_id and a.id < b.id
    where a.pickup_at < b.ends_at and b.pickup_at < a.ends_at and not a.cut_off and not b.cut_off
      and a.exemption is null and b.exemption is null`,
  'a reservation that its driver or car may not drive': `
    select h.id from ${HELD} h join users u on u.id = h.driver_id left join vehicles v on v.driver_id = u.id
    where u.driver_status is distinct from 'approved' or v.seats < h.passengers
      or v.class <> h.vehicle_class and (v.class = 'sedan' or h.exemption is distinct from 'chosen')`,
  'a trip that the plan gave back to a driver who turned it down': `
    select h.id from ${HELD} h join reservations past using (trip_id, driver_id)
    where past.status in ('declined', 'given_up') and h.status <> 'confirmed'`,
  'a shift that is too long, or too near the one before': `
    select id from (select *, lag("to") over (partition by driver_id order by "from") as rested_from from shifts) s
    where "to" - "from" > interval '13 hours' or "from" - rested_from < interval '11 hours'`,
};
