import { and, between, ne, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { AIRPORTS } from '#region/area/airports.js';
import { flightNumber } from '#rules/schemas/trip.js';
import { nameWords, users } from '../accounts/tables.js';
import { idsOf } from '../db/rows.js';
import { startWords } from '../db/words.js';
import { trips, tripWords } from '../trips/tables.js';

const MAX_TERMS = 8;
/** A term that fits more accounts than this, such as "gmail", finds the latest of them. */
const MAX_PEOPLE = 2000;
const MIN_PART = 3;
const MIN_PHONE_DIGITS = 6;

/** A phone number with its spaces, or else anything up to a space. */
const TERM = /\(?\+?(?:\d[\s()./-]{0,3}){5,}\d(?!\S)|\S+/g;

const plain = (word) => word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** An address is stored in the language of whoever booked. */
const SYNONYMS = [
  ...AIRPORTS.map(({ code, city }) => [code, ...city].map(plain)),
  ['aeroport', 'airport'],
  ['gare', 'station'],
  ['saint', 'st'],
];

const isWritten = (...spellings) => startWords(spellings, tripWords(trips));

/** A trunk or international prefix is left out, so that any way of writing a number fits its end. */
function phoneDigits(term) {
  if (/\p{L}/u.test(term)) return null;
  const digits = term.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  return digits.length >= MIN_PHONE_DIGITS ? digits : null;
}

async function peopleKnownBy({ db }, term, digits) {
  const select = (condition) =>
    db
      .select({ id: users.id, createdAt: users.createdAt })
      .from(users)
      .where(condition ?? sql`false`);
  const inEmail = and(
    sql`strpos(${users.email}, ${term.toLowerCase()}) > 0`,
    // All the drivers of a firm may share a domain that names their valley.
    term.includes('@') ? undefined : ne(users.role, 'driver'),
  );
  const inContact = [
    term.length >= MIN_PART && inEmail,
    digits && sql`strpos(${users.phone}, ${digits}) > 0`,
  ];
  const found = await unionAll(
    select(startWords([term], nameWords(users))),
    select(or(...inContact.filter(Boolean))),
  )
    .orderBy(sql`created_at desc`)
    .limit(MAX_PEOPLE);
  return idsOf(found);
}

async function matchTerm(service, term) {
  const digits = phoneDigits(term);
  const people = await peopleKnownBy(service, term, digits);
  const isAmong = (column) => sql`${column} = any(${sql.param(people)})`;
  // A passenger's number is indexed backwards: see `tripWords`.
  const spellings = digits
    ? [term, [...digits].reverse().join('')]
    : (SYNONYMS.find((group) => group.includes(plain(term))) ?? [term]);
  return or(
    ...(people.length > 0 ? [trips.riderId, trips.driverId].map(isAmong) : []),
    isWritten(...spellings),
  );
}

/** A receipt's reference is the trip's id, of which people read out the start. */
function matchReference(text) {
  const start = plain(text).replace(/^ref(erence)?\b|[\s#:.-]/g, '');
  if (!/^[0-9a-f]{6,32}$/.test(start)) return undefined;
  return between(trips.id, start.padEnd(32, '0'), start.padEnd(32, 'f'));
}

/** The condition on trips for what an operator has typed: every term must fit, in any order. */
export async function matchText(service, text) {
  const terms = (text.match(TERM) ?? []).filter((term) => /[\p{L}\p{N}]/u.test(term));
  if (terms.length === 0) return sql`false`;
  const matches = [];
  for (const term of terms.slice(0, MAX_TERMS)) matches.push(await matchTerm(service, term));
  const { data: flight } = flightNumber.safeParse(text);
  return or(and(...matches), matchReference(text), flight ? isWritten(flight) : undefined);
}
