import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { users } from '../accounts/tables.js';
import { invoices } from '../invoices/tables.js';
import { payments } from '../payments/tables.js';
import { minutesLate } from '../trips/punctuality.js';
import { trips } from '../trips/tables.js';
import { COLUMNS } from './csvColumns.js';
import { isInPeriod, tripVat } from './period.js';

/** Few enough to be written between two other calls without their noticing. */
const BATCH = 100;
/** After each batch it rests this many times as long as the event loop was busy, up to a limit. */
const REST_FACTOR = 4;
const MAX_REST_MS = 100;
/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

const pick = (table, names) =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, table[name]]));

const FIELDS = {
  ...pick(
    trips,
    `id status pickupAt startedAt endedAt driverName vehicleClass pickupAddress dropAddress
    distanceKm drivenKm finalFare cancelFee`,
  ),
  ...pick(payments, 'charged refunded owed writtenOff'),
  riderName: users.name,
  plate: sql`${trips.vehicle} ->> 'plate'`,
  vat: tripVat,
  minutesLate,
  papers: sql`(select json_agg(json_build_object('kind', ${invoices.kind}, 'serial', ${invoices.serial})
    order by ${invoices.serial}) from ${invoices} where ${invoices.tripId} = ${trips.id})`,
};

function batchAfter({ db }, period, last) {
  const isAfterLast =
    last &&
    sql`(${trips.endedAt}, ${trips.id}) > (${last.endedAt.toISOString()}::timestamptz, ${last.id}::uuid)`;
  return db
    .select(FIELDS)
    .from(trips)
    .innerJoin(payments, eq(payments.tripId, trips.id))
    .innerJoin(users, eq(users.id, trips.riderId))
    .where(and(isInPeriod(trips.endedAt, period, last?.endedAt), isAfterLast))
    .orderBy(trips.endedAt, trips.id)
    .limit(BATCH);
}

const asLines = (rows) => `${Papa.unparse(rows, { delimiter: ';' })}\r\n`;

/** The trips that ended in the period, in pieces. It holds no connection while the reader is slow. */
export async function* tripsCsv(service, period, language) {
  yield BYTE_ORDER_MARK + asLines([COLUMNS.map(({ heading }) => heading[language])]);
  for (let last; ;) {
    const before = performance.eventLoopUtilization();
    const batch = await batchAfter(service, period, last);
    if (batch.length === 0) return;
    const lines = asLines(batch.map((trip) => COLUMNS.map(({ cell }) => cell(trip, language))));
    const { active } = performance.eventLoopUtilization(before);
    yield lines;
    await sleep(Math.min(active * REST_FACTOR, MAX_REST_MS));
    last = batch.at(-1);
  }
}
