import ical from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';
import { isKnownLate } from '#rules/arrival.js';
import { freeUntil, isInLateWindow } from '#rules/cancellation.js';
import { carExpectedAt } from '#rules/lateness.js';
import { LANGUAGES } from '#rules/limits.js';
import { bookedMinutes } from '#rules/stops.js';
import { after, MINUTE } from '#rules/time.js';
import { waitingOf } from '#rules/waiting.js';
import { moneyText, timeText } from '../base/wording.js';
import { closureWords } from '../roads/wording.js';
import { airportOf } from '../trips/journey.js';
import { LETTER_TEXTS } from './letterTexts.js';

function partyText({ passengers, luggage, skis, childSeats }, texts) {
  const party = { passengers, luggage, ...childSeats };
  const counted = Object.entries(texts.counts)
    .filter(([name]) => party[name] > 0)
    .map(([name, word]) => word(party[name]));
  return counted.concat(skis ? texts.skis : []).join(', ');
}

/** What has gone wrong. The rider hears of it in the app, and a passenger has only these letters. */
function troubleFacts(trip, atAirport, now, language) {
  const texts = LETTER_TEXTS[language];
  const waiting = waitingOf(trip, atAirport);
  const isLate = !waiting && !trip.cutOff && isKnownLate(trip, now);
  return [
    [
      trip.cutOff ? 'cutOff' : 'detour',
      trip.closure && texts.closed(closureWords(trip.closure, language)),
    ],
    ['expected', isLate && timeText(carExpectedAt(trip, now), language)],
    ['waitsUntil', waiting && timeText(waiting.until, language)],
  ];
}

/** What a letter says of the trip, as `[label, value]` rows. A passenger is shown no money. */
export function factsOf({ region, clock }, trip, reader, language) {
  const texts = LETTER_TEXTS[language];
  const airport = airportOf(region, trip, language);
  const atAirport = airport?.end === 'pickup';
  return [
    ['when', trip.scheduledFor ? texts.inAlps(timeText(trip.pickupAt, language)) : texts.now],
    ...(reader === 'passenger' ? troubleFacts(trip, atAirport, clock.now(), language) : []),
    ['pickup', trip.pickupAddress],
    ['meetingPoint', atAirport && airport.meetingPoint],
    ...trip.stops.map(({ address, stayMin }) => ['stop', `${address} (${stayMin} min)`]),
    ['drop', trip.dropAddress],
    ['flight', trip.flightNumber],
    ['passenger', trip.passenger?.name],
    ['car', texts.classes[trip.vehicleClass]],
    ['party', partyText(trip, texts)],
    ['fare', reader === 'rider' && !trip.endedAt && moneyText(trip.quotedFare, language)],
  ].filter(([, value]) => value);
}

function feeFacts(trip, now, language) {
  if (trip.endedAt) return [['fee', moneyText(trip.cancelFee, language)]];
  const isFree = trip.keptFee === 0 && !isInLateWindow(trip, now);
  return isFree ? [['freeUntil', timeText(freeUntil(trip), language)]] : [];
}

function bodyIn(language, service, { trip, rider, reader, news, url }) {
  const texts = LETTER_TEXTS[language];
  const facts = [
    ...(reader ? factsOf(service, trip, reader, language) : []),
    ...(reader === 'rider' ? feeFacts(trip, service.clock.now(), language) : []),
  ];
  return [
    texts[reader ?? 'passenger'][news](rider.name || texts.somebody),
    facts.map(([label, value]) => texts.pair(texts.labels[label], value)).join('\n'),
    url && texts.pair(texts.link[reader], url),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The same `id` with a higher `sequence` replaces the event in the reader's calendar. */
function calendarFile({ settings, clock }, { trip, reader, url, sequence }, description) {
  const isOff = !reader || Boolean(trip.endedAt);
  const method = isOff ? 'CANCEL' : 'PUBLISH';
  const { name } = settings.company;
  const calendar = ical({ method, prodId: { company: 'Mountain Ride', product: 'Trips' } });
  calendar.createEvent({
    id: trip.id,
    sequence,
    stamp: clock.now(),
    start: trip.pickupAt,
    end: after(trip.pickupAt, Math.max(1, bookedMinutes(trip)) * MINUTE),
    status: isOff ? 'CANCELLED' : 'CONFIRMED',
    organizer: { name, email: parseAddresses(settings.mailFrom)[0].address },
    summary: reader ? `${name}: ${trip.pickupAddress} → ${trip.dropAddress}` : name,
    location: reader ? trip.pickupAddress : null,
    description,
    url,
  });
  return {
    filename: 'trip.ics',
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content: calendar.toString(),
  };
}

/**
 * The letter that brings `news` of a trip to a `reader`: its rider, its passenger, or none for a
 * passenger who has been replaced. A passenger's language is unknown, so they get both.
 */
export function confirmationLetter(service, about) {
  const { trip, rider, reader, news } = about;
  const texts = LETTER_TEXTS[rider.language];
  const languages = new Set([rider.language, ...(reader === 'rider' ? [] : LANGUAGES)]);
  const bodies = [...languages].map((language) => bodyIn(language, service, about));
  const { name, contact } = service.settings.company;
  return {
    subject: texts.pair(texts.subject[news], timeText(trip.pickupAt, rider.language)),
    text: `${bodies.join('\n\n* * *\n\n')}\n\n${name}\n${contact}\n`,
    attachments: trip.scheduledFor ? [calendarFile(service, about, bodies[0])] : [],
  };
}
