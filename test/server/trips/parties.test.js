import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceFare } from '#rules/fares.js';
import { after, MINUTE } from '#rules/time.js';
import { assertSettled } from '../../support/invariants.js';
import { DECLINING_CARD, GOOD_CARD } from '../../support/people.js';
import { refused, reread, useWorld } from '../../support/sharedWorld.js';
import {
  ANNECY,
  CHAMONIX,
  COMBLOUX,
  GENEVA_AIRPORT,
  LYON_AIRPORT,
  MEGEVE,
  PARIS,
} from '../../support/spots.js';

const world = useWorld();
const [HOUR, DAY] = [3600, 86_400];
const GUEST = { name: 'Ingrid Berg', phone: '+47 412 34 567' };

const stay = (place, stayMin) => ({ ...place, stayMin });
const ask = (client, more) =>
  client.try('POST', '/quotes', { pickup: MEGEVE, drop: CHAMONIX, ...more });
const quoted = async (client, more) => (await ask(client, more)).body;

async function bookAhead(seconds = DAY, options = {}) {
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: world.in(seconds), ...options });
  const requote = (more, client = rider) =>
    quoted(client, { scheduledFor: trip.scheduledFor, tripId: trip.id, ...more });
  const change = (body, client = rider) => client.patch(`/trips/${trip.id}`, body);
  return { rider, trip, requote, change };
}

test('a round trip with stops is priced over its whole way, with its stays', async () => {
  const rider = await world.rider();
  const stops = [stay(CHAMONIX, 180), stay(ANNECY, 60)];
  const tour = await quoted(rider, { drop: MEGEVE, stops });
  const legs = [
    await quoted(rider),
    await quoted(rider, { pickup: CHAMONIX, drop: ANNECY }),
    await quoted(rider, { pickup: ANNECY, drop: MEGEVE }),
  ];
  assert.ok(Math.abs(legs.reduce((km, leg) => km - leg.distanceKm, tour.distanceKm)) < 0.25);
  const durationMin = tour.durationMin + 240;
  const plain = priceFare({ vehicleClass: 'van', distanceKm: tour.distanceKm, durationMin });
  assert.equal(tour.fares.van.total, plain.total);
  assert.deepEqual(new Date(tour.arrivalAt), after(tour.pickupAt, durationMin * MINUTE));

  const trip = await world.book(rider, { quoteId: tour.id });
  assert.deepEqual(
    [trip.purpose, trip.stayMin, trip.stops],
    ['sightseeing', 240, stops.map((stop, i) => ({ ...stop, legMin: legs[i].durationMin }))],
  );
});

test('a wedding car may wait where it started', async () => {
  const stops = [stay(MEGEVE, 120)];
  const { fares } = await quoted(await world.rider(), { drop: MEGEVE, stops });
  assert.equal(fares.sedan.total, 800 + 120 * 40);
});

test('stops are limited to five and twelve hours', async () => {
  const rider = await world.rider();
  const codeFor = async (...stops) => (await quoted(rider, { stops })).code;
  const { durationMin } = await quoted(rider, { stops: [COMBLOUX] });
  assert.equal(await codeFor(stay(COMBLOUX, 720 - durationMin)), undefined);
  assert.equal(await codeFor(stay(COMBLOUX, 721 - durationMin)), 'outing_too_long');
  assert.equal(await codeFor(...Array(6).fill(COMBLOUX)), 'too_many_stops');
  assert.equal(await codeFor(stay(COMBLOUX, -1)), 'invalid_stay');
});

test('a refusal says which point it is about', async (t) => {
  const rider = await world.rider();
  const blamed = async (asked) => {
    const { code, end, stop } = await quoted(rider, asked);
    return [code, end, stop];
  };
  assert.deepEqual(await blamed({ stops: [COMBLOUX, PARIS] }), ['outside_area', 'stop', 1]);
  assert.deepEqual(await blamed({ pickup: PARIS }), ['outside_area', 'pickup', undefined]);
  assert.equal((await blamed({ pickup: GENEVA_AIRPORT, drop: GENEVA_AIRPORT }))[0], 'same_place');
  t.mock.method(world.service.region.roads, 'route', () => ({
    refusal: 'far_from_road',
    end: 'from',
  }));
  assert.deepEqual(await blamed({}), ['no_route', 'pickup', undefined]);
});

test('an arrival that cannot be met gives the earliest that can, also into a Saturday', async () => {
  const rider = await world.rider();
  for (const now of ['2027-01-13T10:02+01:00', '2027-01-15T22:10+01:00']) {
    await world.setClock(now);
    const arriving = (arriveBy) => quoted(rider, { drop: GENEVA_AIRPORT, arriveBy });
    const { code, message, earliestArrival } = await arriving(world.in(HOUR));
    assert.equal(code, 'too_soon');
    assert.match(message, /The earliest arrival is \w+ \d+ Jan, \d\d:\d[05]/);
    assert.ok((await arriving(earliestArrival)).id);
    assert.equal((await arriving(after(earliestArrival, -10 * MINUTE))).code, 'too_soon');
  }
});

test('the wait is read afresh while the price holds', async () => {
  const rider = await world.rider();
  const { id, fares } = await quoted(rider);
  assert.equal(fares.sedan.waitMin, null);
  await world.driver({ at: COMBLOUX });
  assert.ok((await rider.get(`/quotes/${id}/cars`)).sedan.waitMin > 0);
});

test('a family books its child seats, its flight as printed, and its landing', async () => {
  const childSeats = { infant: 1, booster: 2 };
  const landsAt = world.in(DAY - HOUR).toISOString();
  const family = {
    pickup: GENEVA_AIRPORT,
    passengers: 4,
    childSeats,
    flightNumber: 'EZY8467',
    landsAt,
  };
  const { trip } = await bookAhead(DAY, family);
  assert.deepEqual(
    [trip.childSeats, trip.flightNumber, trip.landsAt],
    [childSeats, 'U28467', landsAt],
  );
  await refused(bookAhead(DAY, { ...family, passengers: 2 }), 'too_many_child_seats');
  await refused(bookAhead(DAY, { childSeats: { baby: 1 } }), 'invalid_child_seats');
  await refused(bookAhead(HOUR, family), 'invalid_landing');
});

test('with a trip under way, a rider books for now only for another passenger', async () => {
  const rider = await world.rider();
  const forGuest = await world.book(rider, { passenger: { ...GUEST, email: '' } });
  assert.deepEqual(forGuest.passenger, { name: GUEST.name, phone: '+4741234567' });
  await world.book(rider);
  await world.book(rider, { passenger: { ...GUEST, name: 'Ola Berg' } });
  await refused(world.book(rider), 'trip_active');
  await refused(world.book(rider, { passenger: GUEST }), 'trip_active');
});

test('a large party gets a second car, also for now, but not a third', async () => {
  const rider = await world.rider();
  const first = await world.book(rider);
  const second = await world.book(rider, { secondCarOf: first.id });
  assert.deepEqual(
    [second.pairedTripId, (await reread(rider, first)).pairedTripId],
    [first.id, second.id],
  );
  await refused(world.book(rider, { secondCarOf: second.id }), 'already_paired');
  await refused(world.book(await world.rider(), { secondCarOf: first.id }), 'not_found');
});

test('a party that loses one of its two cars can book it again, once', async () => {
  const rider = await world.rider();
  const second = await world.book(rider, { secondCarOf: (await world.book(rider)).id });
  await refused(world.book(rider), 'trip_active');
  await rider.post(`/trips/${second.id}/cancel`);
  await world.book(rider);
  await refused(world.book(rider), 'trip_active');
});

test('one change sets every field, and the hold follows the fare and the card', async () => {
  const { rider, requote, change } = await bookAhead();
  const quote = await requote({ pickup: GENEVA_AIRPORT, stops: [stay(ANNECY, 30)] });
  const card = await rider.post('/cards', GOOD_CARD);
  const fields = {
    vehicleClass: 'van',
    passengers: 6,
    luggage: 5,
    skis: true,
    childSeats: { child: 2 },
    passenger: { name: 'Ola Berg', phone: '+4741234567' },
    flightNumber: 'SK2617',
    landsAt: world.in(DAY - HOUR).toISOString(),
    note: 'Red jackets',
    purpose: 'event',
  };
  const changed = await change({ ...fields, quoteId: quote.id, cardId: card.id });
  assert.deepEqual(changed, { ...changed, ...fields, stops: quote.stops });
  assert.deepEqual(
    [changed.pickupAddress, changed.quotedFare, changed.payment.held, changed.card.id],
    [GENEVA_AIRPORT.address, quote.fares.van.total, quote.fares.van.total, card.id],
  );
  await assertSettled(world.service);
});

test('a change is made or refused, and never ignored', async () => {
  const { rider, trip, requote, change } = await bookAhead(DAY, { childSeats: { child: 2 } });
  await refused(change({ passengers: 6 }), 'too_many_passengers');
  await refused(change({ passengers: 1 }), 'too_many_child_seats');
  await refused(change({ scheduledFor: world.in(2 * DAY) }), 'not_changeable');
  await refused(change({ vehicleClass: 'van', free: true }), 'forbidden');
  await refused(
    change({ cardId: (await rider.post('/cards', DECLINING_CARD)).id }),
    'card_declined',
  );
  assert.deepEqual(await reread(rider, trip), trip);
  assert.equal((await change({ passengers: 4 })).passengers, 4);
  const { payment } = await change({ vehicleClass: 'van' });
  assert.equal(payment.held, (await requote()).fares.van.total);
});

test('another airport needs its own flight, and no airport keeps none', async () => {
  const { requote, change } = await bookAhead(DAY, { drop: GENEVA_AIRPORT });
  const moveTo = async (asked) => change({ quoteId: (await requote(asked)).id });
  assert.equal((await moveTo({ pickup: COMBLOUX, drop: GENEVA_AIRPORT })).flightNumber, 'LX1234');
  await refused(moveTo({ drop: LYON_AIRPORT }), 'invalid_flight_number');
  await refused(moveTo({ pickup: GENEVA_AIRPORT }), 'invalid_flight_number');
  const { flightNumber, purpose } = await moveTo({});
  assert.deepEqual([flightNumber, purpose], [null, 'resort']);
});

test('a trip made cheaper twenty minutes ahead keeps the fee that it had', async () => {
  const { rider, trip, requote, change } = await bookAhead(HOUR, { vehicleClass: 'van' });
  await world.advance(40 * 60);
  const changed = await change({
    quoteId: (await requote({ drop: COMBLOUX })).id,
    vehicleClass: 'sedan',
  });
  assert.ok(changed.quotedFare < trip.quotedFare / 2);
  const { payment } = await rider.post(`/trips/${trip.id}/cancel`);
  assert.deepEqual([payment.charged, payment.owed], [trip.quotedFare / 2, 0]);
});

test('an operator changes a trip under the rider’s rules, or for free', async () => {
  const operator = await world.operator();
  for (const free of [false, true]) {
    const { trip, requote, change } = await bookAhead(HOUR);
    const quote = await requote({ drop: ANNECY, scheduledFor: world.in(DAY) }, operator);
    const { quotedFare, keptFee, payment } = await change({ quoteId: quote.id, free }, operator);
    assert.deepEqual(
      [quotedFare, keptFee],
      free ? [trip.quotedFare, 0] : [quote.fares.sedan.total, trip.quotedFare / 2],
    );
    assert.equal(payment.held, quotedFare);
  }
});

test('two changes at once leave the fare, the class and the hold in step', async () => {
  const { rider, trip, requote, change } = await bookAhead();
  const quoteId = (await requote({ drop: ANNECY })).id;
  await Promise.allSettled([change({ quoteId }), change({ vehicleClass: 'van' })]);
  const now = await reread(rider, trip);
  assert.deepEqual([now.quotedFare, now.payment.held], Array(2).fill(priceFare(now).total));
});
