import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignedTrip, at, placeCar, stayOnlineUntil } from '../../support/incidents.js';
import { SEDAN, VAN } from '../../support/people.js';
import { recordRoutes } from '../../support/routeTable.js';
import { dumpDatabase, refused, reread, useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, FLAINE, GENEVA_AIRPORT, MEGEVE } from '../../support/spots.js';

const { routes, options } = recordRoutes();
const publicUrl = 'https://rides.example.com';
const world = useWorld({ ...options, settings: { ...options.settings, publicUrl } });

const SATURDAY = '2027-01-16T10:00:00+01:00';
const CHALET = { address: '12 chemin Secret, Megève', lat: 45.858765, lng: 6.619876 };
const GUEST = { name: 'Ingrid Secret', phone: '+4741234567', email: 'secret@example.no' };

async function lettersTo(email) {
  await world.service.jobs.drain();
  return world.service.mailer.sent.filter(
    ({ to, subject }) => to === email && /^(Trip|Course) \S+ ?:/.test(subject),
  );
}

function eventIn({ attachments }) {
  const lines = attachments[0].content.replaceAll('\r\n ', '').split('\r\n');
  return Object.fromEntries(lines.map((line) => line.split(/:(.*)/)));
}

const tokenIn = ({ text }) => text.match(/https:\/\/rides\.example\.com\/share\/(\S+)/)[1];

async function pastTrip(booking) {
  const [rider, driver] = [await world.rider(), await world.driver({ at: MEGEVE })];
  await world.book(rider, booking);
  const trip = await driver.driveTo(await driver.accept());
  await driver.goOffline();
  return { rider, driver, trip };
}

test('a scheduled trip is confirmed with a calendar file, which each change replaces', async () => {
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: SATURDAY });
  const act = async (call) => (await call) && lettersTo(rider.email);
  await lettersTo(rider.email);
  await act(rider.patch(`/trips/${trip.id}`, { note: 'Not worth a letter' }));
  const scheduledFor = '2027-01-16T15:00:00+01:00';
  const quote = await rider.post('/quotes', { pickup: MEGEVE, drop: CHAMONIX, scheduledFor });
  await act(rider.patch(`/trips/${trip.id}`, { quoteId: quote.id }));
  const letters = await act(rider.post(`/trips/${trip.id}/cancel`));

  assert.deepEqual(
    letters.map(({ subject }) => subject),
    ['booked: Sat 16 Jan, 10:00', 'changed: Sat 16 Jan, 15:00', 'cancelled: Sat 16 Jan, 15:00'].map(
      (news) => `Trip ${news}`,
    ),
  );
  assert.deepEqual(
    letters
      .map(eventIn)
      .map(({ UID, SEQUENCE, DTSTART, STATUS }) => [UID, SEQUENCE, DTSTART, STATUS]),
    [
      [trip.id, '0', '20270116T090000Z', 'CONFIRMED'],
      [trip.id, '1', '20270116T140000Z', 'CONFIRMED'],
      [trip.id, '2', '20270116T140000Z', 'CANCELLED'],
    ],
  );
  assert.match(letters[0].text, /Fare: €\d+\.00\nFree cancellation until: Sat 16 Jan, 08:00/);
});

test('an address stays text in the calendar file, and the letter is in the rider’s language', async () => {
  const rider = await world.rider({ language: 'fr' });
  const pickup = { ...MEGEVE, address: 'Chalet; A,\r\nATTENDEE:x\rURL:y' };
  await world.book(rider, { pickup, scheduledFor: SATURDAY });
  const [letter] = await lettersTo(rider.email);
  assert.match(letter.text, /^Votre course est réservée/);
  assert.doesNotMatch(letter.attachments[0].content, /[\r\n](ATTENDEE:x|URL:y)/);
});

test('a mail server that is down delays the letter, and one that refuses the address ends it', async (t) => {
  const rider = await world.rider();
  const send = t.mock.method(world.service.mailer, 'send');
  send.mock.mockImplementationOnce(() => Promise.reject(new Error('timeout')));
  await world.book(rider, { scheduledFor: SATURDAY });
  assert.equal((await lettersTo(rider.email)).length, 0);
  await world.advance(60);
  assert.equal((await lettersTo(rider.email)).length, 1);

  send.mock.mockImplementationOnce(() => Promise.reject({ command: 'RCPT TO', responseCode: 550 }));
  await world.book(rider, { scheduledFor: SATURDAY });
  await world.advance(600);
  assert.equal((await lettersTo(rider.email)).length, 1);
});

test('a passenger gets the meeting point and a link that needs no account, but no price', async () => {
  await world.book(await world.rider(), { pickup: GENEVA_AIRPORT, passenger: GUEST });
  const [letter, ...others] = await lettersTo(GUEST.email);
  assert.deepEqual(others, []);
  assert.match(letter.text, /Test Rider has booked[^]*Meeting point: [^]*vous a réservé/);
  assert.doesNotMatch(letter.text, /€/);
  assert.equal((await world.guest.get(`/shared/${tokenIn(letter)}`)).status, 'searching');
});

test('a passenger is written to when a road closes, the car is late, or the wait is ending', async () => {
  const { rider, driver, operator, tap } = await assignedTrip(world, {
    from: GENEVA_AIRPORT,
    drop: FLAINE,
    scheduledFor: at('10:40'),
    passenger: GUEST,
  });
  const lastLetter = async () => (await lettersTo(GUEST.email)).at(-1).text;
  const stretchId = 'flaine-road';
  await operator.post('/road-orders', {
    stretchId,
    state: 'closed',
    from: at('10:00'),
    until: at('18:00'),
  });
  assert.match(await lastLetter(), /no way round: Route de Flaine, until Wed 13 Jan, 18:00/);
  await operator.post('/road-openings', { stretchId });
  assert.doesNotMatch(await lastLetter(), /Road closed/);
  await tap('driver_en_route');
  assert.match(await lastLetter(), /late, and now expected: Wed 13 Jan, 11:/);

  await world.advance(5);
  await placeCar(driver, MEGEVE);
  await tap('arrived');
  await stayOnlineUntil(world, driver, at('10:51'));
  assert.match(await lastLetter(), /waits until: Wed 13 Jan, 10:55/);
  assert.equal((await lettersTo(rider.email)).length, 1);
});

test('a mistyped address loses its link, and learns nothing more', async () => {
  const rider = await world.rider();
  const passenger = { ...GUEST, email: 'stranger@example.no' };
  const trip = await world.book(rider, { scheduledFor: SATURDAY, passenger });
  const [first] = await lettersTo(passenger.email);
  await rider.patch(`/trips/${trip.id}`, { passenger: GUEST });
  const [, last] = await lettersTo(passenger.email);
  assert.doesNotMatch(JSON.stringify(last), /Megève|Ingrid/);
  await refused(world.guest.get(`/shared/${tokenIn(first)}`), 'not_found');
  await world.guest.get(`/shared/${tokenIn((await lettersTo(GUEST.email))[0])}`);
});

test('the passenger and the stops are deleted with the booker', async () => {
  const rider = await world.rider();
  const asked = { pickup: MEGEVE, stops: [CHALET], drop: CHAMONIX, scheduledFor: SATURDAY };
  const quoteId = (await rider.post('/quotes', asked)).id;
  const trip = await world.book(rider, { quoteId, passenger: GUEST });
  await lettersTo(GUEST.email);
  await rider.post(`/trips/${trip.id}/cancel`);
  await rider.delete('/me');
  await world.service.jobs.drain();
  const kept = (await dumpDatabase(world)).filter((row) => /secret|41234567|45\.8587/i.test(row));
  assert.deepEqual(kept, []);
});

test('the driver greets the passenger, and never sees their e-mail address', async () => {
  const [rider, driver] = [await world.rider(), await world.driver({ at: MEGEVE })];
  const trip = await world.book(rider, { passenger: GUEST });
  assert.equal((await reread(driver, trip)).passenger, null);
  assert.deepEqual((await driver.accept()).passenger, { name: GUEST.name, phone: GUEST.phone });
});

test('no call shows a driver, or a former one, the flight, address, route or comment of an ended trip', async () => {
  const secrets = { flightNumber: 'ZZ9876', note: 'Secret code', passenger: GUEST };
  const { rider, driver, trip } = await pastTrip({
    pickup: CHALET,
    drop: GENEVA_AIRPORT,
    ...secrets,
  });
  const rated = await rider.post(`/trips/${trip.id}/rating`, { stars: 4, comment: 'Secret' });
  const reads = [...routes.keys()].filter(
    (name) => name.startsWith('GET ') && !name.includes('openapi'),
  );
  async function callsShowingTrip(query) {
    let showingTrip = 0;
    for (const name of reads) {
      const { body } = await driver.try('GET', `${name.slice(4).replace(':id', trip.id)}?${query}`);
      const text = JSON.stringify(body) ?? '';
      assert.doesNotMatch(text, /Secret|ZZ9876|Test Rider|41234567|45\.8587/, name);
      assert.ok(!text.includes(rated.routePolyline.slice(0, 6)), name);
      if (text.includes(trip.id)) showingTrip += 1;
    }
    return showingTrip;
  }
  assert.ok((await callsShowingTrip('when=past')) >= 4);
  const { pickupAddress, rating } = await reread(driver, trip);
  assert.deepEqual([pickupAddress, rating.stars], ['Megève', 4]);

  await driver.post('/me/driver-application', { licenceNumber: 'VTC-2', vehicle: VAN });
  await driver.delete('/me/driver-application');
  assert.ok((await callsShowingTrip('when=past&as=driver')) >= 2);
});

test('a trip keeps the driver, car and company of its day', async (t) => {
  const { rider, driver, trip } = await pastTrip();
  const onTheDay = await reread(rider, trip);
  assert.deepEqual([onTheDay.driver.vehicle, onTheDay.vatPercent], [SEDAN, 10]);
  const { settings } = world.service;
  const { company } = settings;
  t.after(() => Object.assign(settings, { company }));
  settings.company = { ...company, name: 'New Owners' };
  await driver.patch('/me', { name: 'Another Name' });
  await driver.post('/me/driver-application', { licenceNumber: 'VTC-2', vehicle: VAN });
  await driver.delete('/me/driver-application');
  const today = await reread(rider, trip);
  assert.deepEqual([today.driver, today.company], [onTheDay.driver, onTheDay.company]);
});

test('a rider who applies to drive keeps their own trips, whole', async () => {
  const { rider, trip } = await pastTrip({ pickup: CHALET, note: 'Gate B' });
  await world.service.jobs.drain();
  const receipt = await reread(rider, trip);
  await rider.post('/me/driver-application', { licenceNumber: 'VTC-3', vehicle: SEDAN });
  const listed = async (as) => (await rider.get(`/trips?when=past&as=${as}`)).trips;
  assert.deepEqual(await reread(rider, trip), receipt);
  assert.deepEqual(
    [await listed(''), await listed('rider'), await listed('driver')],
    [[receipt], [receipt], []],
  );
  assert.equal((await rider.post(`/trips/${trip.id}/rating`, { stars: 5 })).rating.stars, 5);
});
