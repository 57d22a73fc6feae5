import { eq, inArray } from 'drizzle-orm';
import { hashSecret } from '../accounts/sessions.js';
import { users } from '../accounts/tables.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { isBadAddress } from '../mail/mailer.js';
import { shareTrip } from '../tracking/share.js';
import { shareLinks } from '../tracking/tables.js';
import { findTrip } from '../trips/access.js';
import { confirmationLetter, factsOf } from './letters.js';
import { confirmations } from './tables.js';

/** Far above real use. They keep a trip from becoming a way to flood somebody's inbox. */
const MAX_LETTERS_EACH = 20;
const MAX_ADDRESSES = 6;

/** Who should hold a confirmation of the trip as it stands. A rider who books for now is watching. */
function readersOf({ scheduledFor, passenger }, rider) {
  const readers = new Map();
  if (passenger?.email) readers.set(passenger.email, 'passenger');
  if (scheduledFor) readers.set(rider.email, 'rider');
  return readers;
}

/** The letter that an address is owed: `booked`, `changed`, `cancelled`, `withdrawn` or none. */
function newsFor(trip, reader, digest, told) {
  const expectsCar = told && !told.calledOff;
  if (trip.startedAt) return null;
  if (!reader || trip.endedAt) return expectsCar ? (reader ? 'cancelled' : 'withdrawn') : null;
  if (told?.letters >= MAX_LETTERS_EACH) return null;
  if (!expectsCar) return 'booked';
  return told.digest === digest ? null : 'changed';
}

/** The rider's opens the app. The passenger's needs no account. */
async function linkFor(service, trip, reader) {
  const { publicUrl } = service.settings;
  if (!publicUrl || !reader || trip.endedAt) return {};
  if (reader === 'rider') return { url: `${publicUrl}/app/booked/${trip.id}` };
  const { token, path } = await shareTrip(service, trip);
  return { url: publicUrl + path, hash: hashSecret(token) };
}

/** Nothing is kept of an account that was deleted while the letter was on its way. */
const remember = (service, riderId, row) =>
  inTransaction(service, async ({ db }) => {
    const [rider] = await db.select().from(users).where(eq(users.id, riderId)).for('share');
    if (rider.deletedAt) return;
    await db
      .insert(confirmations)
      .values(row)
      .onConflictDoUpdate({ target: [confirmations.tripId, confirmations.email], set: row });
  });

async function bringUpToDate(service, { trip, rider, email, reader, told }) {
  const digest = hashSecret(JSON.stringify(factsOf(service, trip, reader, 'en')));
  const news = newsFor(trip, reader, digest, told);
  if (!news) return;
  const { letters = 0, linkHashes = [] } = told ?? {};
  // A mistyped address must not go on showing a stranger the car.
  if (news === 'withdrawn')
    await service.db.delete(shareLinks).where(inArray(shareLinks.tokenHash, linkHashes));

  const { url, hash } = await linkFor(service, trip, reader);
  const letter = confirmationLetter(service, { trip, rider, reader, news, url, sequence: letters });
  try {
    await service.mailer.send({ to: email, ...letter });
  } catch (error) {
    if (!isBadAddress(error)) throw error;
  }
  await remember(service, rider.id, {
    tripId: trip.id,
    email,
    digest,
    calledOff: news === 'cancelled' || news === 'withdrawn',
    letters: letters + 1,
    linkHashes: linkHashes.concat(hash ?? []),
  });
}

/** The `confirmation` job: writes to whoever holds an outdated picture of the trip, or none. */
export async function sendConfirmations(service, tripId) {
  const trip = await findTrip(service, tripId);
  const [rider] = await rowsWith(service, users.id, trip.riderId);
  if (rider.deletedAt || rider.simulated) return;
  const readers = readersOf(trip, rider);
  const sent = await rowsWith(service, confirmations.tripId, tripId);
  const addresses = new Set([...sent.map(({ email }) => email), ...readers.keys()]);
  // One mailbox that fails must not hold up the letter to another.
  const outcomes = await Promise.allSettled(
    [...addresses].slice(0, MAX_ADDRESSES).map((email) => {
      const told = sent.find((row) => row.email === email);
      return bringUpToDate(service, { trip, rider, email, reader: readers.get(email), told });
    }),
  );
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

export async function confirmByMail(tx, trip) {
  if (trip.scheduledFor || trip.passenger?.email) await schedule(tx, 'confirmation', trip.id);
}
