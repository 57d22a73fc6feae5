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

/** Few enough rows to be written between two other calls without their noticing. */
const PIECE = 100;
const REST = { leastMs: 2, mostMs: 100, perBusyMs: 6 };
/** A database server reads beside us, whereas the embedded one holds up the event loop. */
const batchSize = ({ pool }) => (pool ? 10 * PIECE : PIECE);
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

/** One JSON value a row, since Drizzle's mapping of each column costs more than writing the line. */
const ROW = sql`json_build_object(${sql.join(
  Object.entries(FIELDS).map(([name, field]) => sql`${sql.raw(`'${name}'`)}, ${field}`),
  sql`, `,
)})`;

async function batchAfter(service, period, last) {
  const isAfterLast =
    last && sql`(${trips.endedAt}, ${trips.id}) > (${last.endedAt}::timestamptz, ${last.id}::uuid)`;
  const rows = await service.db
    .select({ trip: ROW })
    .from(trips)
    .innerJoin(payments, eq(payments.tripId, trips.id))
    .innerJoin(users, eq(users.id, trips.riderId))
    .where(and(isInPeriod(trips.endedAt, period, last && new Date(last.endedAt)), isAfterLast))
    .orderBy(trips.endedAt, trips.id)
    .limit(batchSize(service));
  return rows.map(({ trip }) => trip);
}

const asLines = (rows) => `${Papa.unparse(rows, { delimiter: ';' })}\r\n`;

/** A short rest shows whether other calls want the event loop. The more they do, the longer it lasts. */
async function giveWay() {
  const before = performance.eventLoopUtilization();
  await sleep(REST.leastMs);
  const { active } = performance.eventLoopUtilization(before);
  await sleep(Math.min(active * REST.perBusyMs, REST.mostMs));
}

/** The trips that ended in the period, in pieces. It holds no connection while the reader is slow. */
export async function* tripsCsv(service, period, language) {
  yield BYTE_ORDER_MARK + asLines([COLUMNS.map(({ heading }) => heading[language])]);
  const cellsOf = (trip) => COLUMNS.map(({ cell }) => cell(trip, language));
  let batch = await batchAfter(service, period);
  while (batch.length > 0) {
    for (let start = 0; start < batch.length; start += PIECE) {
      yield asLines(batch.slice(start, start + PIECE).map(cellsOf));
      await giveWay();
    }
    batch = await batchAfter(service, period, batch.at(-1));
  }
}
