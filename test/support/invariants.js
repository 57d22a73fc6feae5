import assert from 'node:assert/strict';
import { sql } from 'drizzle-orm';
import { PLAN_INVARIANTS } from './planInvariants.js';

/** What the local gateway's own books say, in cents. */
export async function gatewayTotals({ db, clock }) {
  const { rows } = await db.execute(sql`
    select coalesce(sum(amount) filter (where open and lapses_at > ${clock.now().toISOString()}), 0)::int as held,
           coalesce(sum(captured), 0)::int as charged, coalesce(sum(refunded), 0)::int as refunded
    from local_gateway_holds`);
  return rows[0];
}

const WITH_DRIVER = `('accepted', 'driver_en_route', 'arrived', 'in_progress')`;

const MOVES = `(select id, trip_id, type as status from trip_events where type in ${WITH_DRIVER}
  or type in ('scheduled', 'searching', 'completed', 'cancelled', 'no_driver')) moves`;

const ledgerSum = (kind) =>
  `(select coalesce(sum(amount), 0) from ledger l where l.trip_id = p.trip_id and kind = '${kind}' and status = 'succeeded')`;

const paperSum = (kind) =>
  `(select coalesce(sum(amount), 0) from invoices i where i.trip_id = p.trip_id and kind = '${kind}')`;

/** Each query finds what must never exist. They restate the rules, and share no code with the server. */
const ALWAYS = {
  ...PLAN_INVARIANTS,
  'an illegal move': `
    select * from (select trip_id, status, lag(status) over (partition by trip_id order by id) as before from ${MOVES}) h
    where coalesce(before, 'new') || '>' || status not in (
      'new>scheduled', 'new>searching', 'scheduled>searching', 'searching>accepted', 'searching>no_driver',
      'accepted>driver_en_route', 'driver_en_route>arrived', 'arrived>in_progress', 'in_progress>completed',
      'accepted>accepted', 'driver_en_route>accepted', 'arrived>accepted',
      'searching>scheduled', 'accepted>scheduled', 'driver_en_route>scheduled', 'arrived>scheduled',
      'scheduled>cancelled', 'searching>cancelled', 'accepted>cancelled', 'driver_en_route>cancelled', 'arrived>cancelled')
      and trip_id not in (select trip_id from trip_events where type = 'recorded_as_driven')`,
  'a status without its history': `
    select id from trips t where status is distinct from (select status from ${MOVES} where trip_id = t.id order by id desc limit 1)`,
  'a driver who is doubly booked': `
    select driver_id from (
      select driver_id from trips where status in ${WITH_DRIVER}
      union all select driver_id from trip_offers where response = 'pending') busy
    group by driver_id having count(*) > 1`,
  'an open offer for a trip that is not searching': `
    select o.id from trip_offers o join trips t on t.id = o.trip_id where response = 'pending' and status <> 'searching'
      and not (early and status = 'scheduled')`,
  'more than five offers in a search': `
    select trip_id from trip_offers o where not early group by trip_id
    having count(*) > 5 * (select count(*) from trip_events where trip_id = o.trip_id and type = 'searching')`,
  'a waiting trip without a deadline': `
    select id from trips t where status in ('scheduled', 'searching') and not exists (
      select from jobs where subject = t.id and kind = 'dispatch')`,
  'an amount due that is not the fare or the fee': `
    select id from trips t join payments p on p.trip_id = t.id
    where due is distinct from case status when 'completed' then final_fare when 'cancelled' then cancel_fee when 'no_driver' then 0 end`,
  'a fee that the rider did not cause': `select id from trips where cancel_fee > 0 and cancelled_by is distinct from 'rider'`,
  'totals that differ from the ledger': `
    select trip_id from payments p where charged <> ${ledgerSum('capture')} or refunded <> ${ledgerSum('refund')}`,
  'a gap in the numbers of invoices': `select kind from invoices group by kind having max(serial) <> count(*)`,
  'a hold at the gateway that the ledger does not know': `
    select a.key from local_gateway_answers a where operation is distinct from 'openCardPage' and not exists (select from ledger where id = a.key::uuid)`,
};

/** These hold once the gateway answers again and every retry has been made. */
const AT_REST = {
  'a call still pending': `select id from ledger where status = 'pending'`,
  'money held for no open trip': `
    select trip_id from payments p where held > 0 and not exists (select from trips where id = p.trip_id and ended_at is null and quoted_fare = p.held)`,
  'a sum neither charged, owed nor written off': `select trip_id from payments where charged + owed + written_off <> due`,
  'money that moved without its paper': `
    select trip_id from payments p where charged <> ${paperSum('invoice')} or refunded <> ${paperSum('credit_note')}`,
  'a debt that no alert names': `
    select trip_id from payments p where owed > 0 and not exists (select from alerts where trip_id = p.trip_id and kind = 'owed' and cause_gone_at is null)`,
};

async function assertNone({ db }, checks) {
  const found = Object.entries(checks).map(
    ([name, query]) => `(select '${name}' as problem, t::text as row from (${query}) t limit 1)`,
  );
  assert.deepEqual((await db.execute(sql.raw(found.join(' union all ')))).rows, []);
}

export const assertConsistent = (service) => assertNone(service, ALWAYS);

/** The ledger agrees with the gateway to the cent. */
export async function assertSettled(service) {
  await assertNone(service, { ...ALWAYS, ...AT_REST });
  const { rows } = await service.db.execute(sql`
    select coalesce(sum(held), 0)::int as held, coalesce(sum(charged), 0)::int as charged, coalesce(sum(refunded), 0)::int as refunded from payments`);
  assert.deepEqual(rows[0], await gatewayTotals(service));
}
