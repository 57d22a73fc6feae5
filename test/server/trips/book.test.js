import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECLINING_CARD } from '../../support/people.js';
import { dumpDatabase, refused, useWorld } from '../../support/sharedWorld.js';
import { GENEVA_AIRPORT } from '../../support/spots.js';
import { gatewayTotals } from '../../support/invariants.js';

const world = useWorld();
const key = (value) => ({ 'idempotency-key': value });
const held = async () => (await gatewayTotals(world.service)).held;

test('booking holds the quoted fare, and starts the search', async () => {
  const trip = await world.book(await world.rider());
  assert.equal(trip.status, 'searching');
  assert.deepEqual(trip.payment, { held: trip.quotedFare, charged: 0, refunded: 0, owed: 0 });
  assert.equal(await held(), trip.quotedFare);
});

test('an airport trip needs a valid flight number, and a Sedan at most four passengers', async () => {
  const rider = await world.rider();
  const toAirport = (flightNumber) => world.book(rider, { drop: GENEVA_AIRPORT, flightNumber });
  await refused(toAirport('ABCDE'), 'invalid_flight_number');
  await refused(toAirport(undefined), 'invalid_flight_number');
  await refused(world.book(rider, { passengers: 5 }), 'too_many_passengers');
  assert.equal(await held(), 0);
  assert.equal((await toAirport('lx 1234')).flightNumber, 'LX1234');
});

test('a declined card blocks the booking with the bank’s reason, and the quote can be used again', async () => {
  const rider = await world.rider();
  const booking = await world.bookingFor(rider);
  const cardId = (await rider.post('/cards', DECLINING_CARD)).id;
  const error = await refused(
    rider.post('/trips', { ...booking, cardId }, key('a')),
    'card_declined',
  );
  assert.match(error.message, /Insufficient funds/);
  assert.deepEqual((await rider.get('/trips?when=upcoming')).trips, []);
  assert.equal((await rider.post('/trips', booking, key('a'))).status, 'searching');
});

test('a French rider reads the bank’s reason in French', async () => {
  const rider = await world.rider({ card: DECLINING_CARD, language: 'fr' });
  const error = await refused(world.book(rider), 'card_declined');
  assert.match(error.message, /refusé la carte.: provision insuffisante/);
});

test('a card’s number and security code reach no table', async () => {
  const card = { number: '5555 5555 5555 4444', expMonth: 1, expYear: 2039, cvc: '7391' };
  const rider = await world.rider({ card });
  assert.deepEqual((await world.book(rider)).card, {
    id: rider.cardId,
    brand: 'mastercard',
    last4: '4444',
    expMonth: 1,
    expYear: 2039,
  });
  assert.deepEqual(
    (await dumpDatabase(world)).filter((row) => /5555 ?5555 ?5555|[(,"]7391[),"]/.test(row)),
    [],
  );
});

test('a repeated key gives the same trip and one hold, at once or after the quote has expired', async () => {
  const rider = await world.rider();
  const booking = await world.bookingFor(rider, { scheduledFor: world.in(86_400) });
  const taps = await Promise.all([1, 2, 3].map(() => rider.post('/trips', booking, key('tap'))));
  await world.advance(3600);
  taps.push(await rider.post('/trips', booking, key('tap')));
  assert.equal(new Set(taps.map(({ id }) => id)).size, 1);
  assert.equal(await held(), taps[0].quotedFare);
});

test('a key belongs to its rider, as a quote and a card do', async () => {
  const [ana, ben] = [await world.rider(), await world.rider()];
  const [hers, his] = [await world.bookingFor(ana), await world.bookingFor(ben)];
  await refused(ben.post('/trips', { ...his, quoteId: hers.quoteId }), 'not_found');
  await refused(ben.post('/trips', { ...his, cardId: hers.cardId }), 'not_found');
  assert.notEqual(
    (await ana.post('/trips', hers, key('k'))).id,
    (await ben.post('/trips', his, key('k'))).id,
  );
});

test('two bookings for now leave one trip and one hold, while scheduled trips may overlap', async () => {
  const rider = await world.rider();
  const booking = await world.bookingFor(rider);
  const answers = await Promise.all([1, 2].map(() => rider.try('POST', '/trips', booking)));
  assert.deepEqual(answers.map(({ body }) => body.code ?? body.status).sort(), [
    'searching',
    'trip_active',
  ]);
  assert.equal(await held(), answers.find(({ status }) => status === 200).body.quotedFare);

  const scheduledFor = world.in(86_400);
  await Promise.all([1, 2].map(() => world.book(rider, { scheduledFor, vehicleClass: 'van' })));
  assert.equal((await rider.get('/trips?when=upcoming')).trips.length, 3);
});

test('when the bank’s answer is lost, trying again uses the hold that it made', async () => {
  const rider = await world.rider();
  const booking = await world.bookingFor(rider);
  world.service.gateway.injectFaults(() => 'timeout');
  await refused(rider.post('/trips', booking, key('tap')), 'payment_unavailable');
  world.service.gateway.injectFaults();
  const trip = await rider.post('/trips', booking, key('tap'));
  assert.equal(await held(), trip.quotedFare);
});

test('a hold whose booking never came about is given back', async () => {
  const rider = await world.rider();
  world.service.gateway.injectFaults(() => 'timeout');
  await refused(world.book(rider), 'payment_unavailable');
  assert.ok((await held()) > 0);
  world.service.gateway.injectFaults();
  await world.advance(121);
  assert.equal(await held(), 0);
});

test('trips come in pages, with none missed or repeated', async () => {
  const rider = await world.rider();
  const booked = [];
  for (let n = 0; n < 23; n += 1)
    booked.push((await world.book(rider, { scheduledFor: world.in(86_400 + (n % 2)) })).id);
  const first = await rider.get('/trips?when=upcoming');
  const second = await rider.get(`/trips?when=upcoming&cursor=${first.next}`);
  assert.deepEqual([first.trips.length, second.next], [20, null]);
  assert.deepEqual([...first.trips, ...second.trips].map(({ id }) => id).sort(), booked.sort());
});
