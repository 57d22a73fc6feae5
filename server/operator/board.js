import { and, count, eq, exists, gt, inArray, or, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { PAGE_SIZE } from '#rules/limits.js';
import { hasEnded, NOT_ENDED, TRIP_STATUSES } from '#rules/tripStates.js';
import { users } from '../accounts/tables.js';
import { inTransaction } from '../db/transaction.js';
import { offers } from '../dispatch/tables.js';
import { readEntries } from '../payments/ledger.js';
import { payments } from '../payments/tables.js';
import { lockTrip } from '../trips/access.js';
import { readTrip } from '../views/answering.js';
import { pageOfTrips } from '../views/lists.js';
import { readEvents } from '../trips/events.js';
import { updateTrip } from '../trips/move.js';
import { tripIsOpen } from '../trips/open.js';
import { trips } from '../trips/tables.js';
import { viewTrips } from '../views/trips.js';
import { addFlags } from './flags.js';

/** Free text is matched against this many ended trips. An e-mail address finds all of a rider's. */
const TEXT_SEARCH_DEPTH = 2000;

const endedRecently = sql`${trips.endedAt} >= coalesce(
  (select ended_at from trips where ended_at is not null order by ended_at desc offset ${TEXT_SEARCH_DEPTH} limit 1),
  '-infinity')`;

/** Without case, accents, spaces or punctuation. */
const folded = (text) =>
  sql`regexp_replace(lower(normalize(${text}, nfd)), '[\u0300-\u036f''’ ,.-]', '', 'g')`;

function matching({ db }, text, ended) {
  if (text.includes('@')) {
    return eq(
      trips.riderId,
      db.select({ id: users.id }).from(users).where(eq(users.email, text.toLowerCase())),
    );
  }
  const contains = (column) => sql`strpos(${folded(column)}, nullif(${folded(text)}, '')) > 0`;
  const person = and(inArray(users.id, [trips.riderId, trips.driverId]), contains(users.name));
  return and(
    ended ? endedRecently : undefined,
    or(
      ...[trips.pickupAddress, trips.dropAddress, trips.flightNumber].map(contains),
      exists(db.select({ id: users.id }).from(users).where(person)),
    ),
  );
}

/** The flags of an ended trip are stored and indexed, so finding them does not read the history. */
const hasStoredFlag = ({ db }) =>
  inArray(
    trips.id,
    union(
      db.select({ id: trips.id }).from(trips).where(trips.needsReview),
      db.select({ id: payments.tripId }).from(payments).where(gt(payments.owed, 0)),
    ),
  );

async function countOpenTrips({ db }) {
  const rows = await db
    .select({ status: trips.status, total: count() })
    .from(trips)
    .where(tripIsOpen)
    .groupBy(trips.status);
  return Object.fromEntries(
    NOT_ENDED.map((status) => [status, rows.find((row) => row.status === status)?.total ?? 0]),
  );
}

export async function readBoard(service, operator, { status, vehicleClass, q, flagged, cursor }) {
  const isGroup = status === 'live' || status === 'ended';
  const ended = status === 'ended' || hasEnded(status);
  const filters = [
    !isGroup && eq(trips.status, status),
    vehicleClass && eq(trips.vehicleClass, vehicleClass),
    q && matching(service, q, ended),
    flagged && ended && hasStoredFlag(service),
  ].filter(Boolean);

  // The flags of an open trip are worked out as it is read, so a flagged page may take several reads.
  const listed = [];
  let next = cursor;
  do {
    const page = await pageOfTrips(service, { ended, cursor: next }, ...filters);
    const viewed = await addFlags(service, await viewTrips(service, operator, page.rows));
    listed.push(...viewed.filter((trip) => !flagged || trip.flags.length > 0));
    next = page.next;
  } while (next && listed.length < PAGE_SIZE);
  return { trips: listed, next, counts: await countOpenTrips(service) };
}

/** A trip with all that happened to it. */
export async function readTripFile(service, operator, id) {
  const { db } = service;
  const [trip] = await addFlags(service, [await readTrip(service, operator, id)]);
  const events = await readEvents(service, id);
  return {
    ...trip,
    events,
    history: events
      .filter(({ type }) => TRIP_STATUSES.includes(type))
      .map((move) => ({ ...move, status: move.type })),
    offers: await db
      .select({ driverName: users.name, sentAt: offers.sentAt, response: offers.response })
      .from(offers)
      .innerJoin(users, eq(users.id, offers.driverId))
      .where(eq(offers.tripId, id))
      .orderBy(offers.sentAt),
    ledger: await readEntries(service, id),
  };
}

export const acknowledgeReview = (service, by, id) =>
  inTransaction(
    service,
    async (tx) =>
      void (await updateTrip(tx, await lockTrip(tx, id), 'reviewed', { by, needsReview: false })),
  );
