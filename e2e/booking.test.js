import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECLINING_CARD, GOOD_CARD } from '../test/support/people.js';
import { ANNECY, CHAMONIX, COMBLOUX, MEGEVE, PARIS } from '../test/support/spots.js';
import {
  BOOK,
  button,
  chooseChalet,
  euros,
  fareCard,
  GENEVA_TILE,
  goToConfirm,
  MORNING,
  openHome,
  searchFor,
  seeFares,
  typeCard,
  upcomingOf,
  valueOf,
} from './support/booking.js';
import { dragMapNorth, fill, openFromMenu, see, signIn, tap } from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();

/** Counts what the page itself receives, whatever the test's helpers do. */
async function countGestures(page) {
  await page.evaluate(() => {
    window.gestures = { taps: 0, typedIn: [] };
    addEventListener('pointerdown', () => window.gestures.taps++, true);
    addEventListener('input', ({ target }) => window.gestures.typedIn.push(target.ariaLabel), true);
  });
  return () => page.evaluate(() => window.gestures);
}

test('a new install signs in with a code, opens the home map and has no trips yet', async () => {
  const page = await world.open(null, { position: MEGEVE });
  await signIn(page, world, 'newcomer@example.com');
  await see(page, 'Where to?');
  await page.getByTestId('map-user').waitFor();
  for (const code of ['GVA', 'LYS', 'GNB', 'CMF']) await see(page, code);
  await openFromMenu(page, /trips/i);
  await see(page, 'No trips yet');
});

test('Megève to Geneva airport, Sedan, now: a quote appears, above the minimum fare', async () => {
  await world.setClock(MORNING);
  await world.driver({ at: COMBLOUX });
  const { page } = await openHome(world);
  const answer = page.waitForResponse(
    (response) => response.url().endsWith('/quotes') && response.request().method() === 'POST',
  );
  await tap(page, GENEVA_TILE);
  const quote = await (await answer).json();
  const { sedan, van } = quote.fares;
  assert.ok(sedan.total >= 3000);

  const card = fareCard(page, 'Sedan');
  assert.equal(await card.getAttribute('aria-checked'), 'true');
  assert.equal(
    await card.getAttribute('aria-label'),
    `Sedan, 4 seats, ${sedan.waitMin}\u00A0min away, ${euros(sedan.total)}`,
  );
  assert.match(
    await fareCard(page, 'Van').getAttribute('aria-label'),
    new RegExp(`No driver near, ${euros(van.total)}$`),
  );
  await see(page, new RegExp(`${quote.distanceKm}\\skm.*Arrive \\d\\d:\\d\\d`));
  assert.equal(
    await page.getByText('Distances are approximate').count(),
    Number(quote.approximate),
  );

  await tap(page, 'Fare breakdown');
  await see(page, 'Base fare');
  await see(page, `${euros(sedan.total)}.00`);
});

test('a drop-off in Paris is outside our service area, and booking is disabled', async () => {
  const { page } = await openHome(world);
  await tap(page, 'Where to?');
  await fill(page, 'Drop-off', 'Paris');
  await see(page, 'Outside our service area');
  await page.keyboard.press('Enter');
  assert.ok(await button(page, 'See fares').isDisabled());
  assert.equal(await valueOf(page, 'Drop-off'), 'Paris');
});

test('the flight ABCDE is rejected, and with LX1234 the booking goes through', async () => {
  const { rider, page } = await openHome(world);
  await tap(page, GENEVA_TILE);
  await seeFares(page);
  await tap(page, 'Continue');
  await see(page, 'An airport trip needs a flight number');
  await page.keyboard.type('ABCDE');
  await see(page, 'A flight number is 2 letters or digits');
  await tap(page, 'Continue');
  await fill(page, 'Flight number', 'XYZ1234');
  await see(page, 'LX1234 for SWR1234');
  await fill(page, 'Flight number', 'LX1234');
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  const [trip] = await upcomingOf(rider);
  assert.deepEqual([trip.flightNumber, trip.purpose], ['LX1234', 'airport']);
});

test('a returning rider books a saved place in three taps, with the last class and card', async () => {
  await world.setClock(MORNING);
  const rider = await world.rider();
  const last = await world.book(rider, { drop: ANNECY, vehicleClass: 'van' });
  await rider.post(`/trips/${last.id}/cancel`, {});
  await rider.post('/cards', { ...GOOD_CARD, number: '5555 5555 5555 4444' });
  await rider.post('/places', { label: 'Chalet', ...CHAMONIX });
  const page = await world.open(rider, { position: MEGEVE });
  await see(page, 'Annecy');
  const gestures = await countGestures(page);

  await chooseChalet(page);
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Finding a driver');

  assert.deepEqual(await gestures(), { taps: 3, typedIn: [] });
  const [trip] = await upcomingOf(rider);
  assert.deepEqual(
    [trip.dropAddress, trip.vehicleClass, trip.card.last4, trip.purpose, trip.payment.held],
    ['Chamonix', 'van', '4242', 'resort', trip.quotedFare],
  );
});

test('an airport adds only the flight number to the three taps', async () => {
  const { rider, page } = await openHome(world);
  const gestures = await countGestures(page);
  await tap(page, GENEVA_TILE);
  await fill(page, 'Flight number', 'lx 1234');
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  assert.deepEqual(await gestures(), { taps: 3, typedIn: ['Flight number'] });
  assert.equal((await upcomingOf(rider))[0].flightNumber, 'LX1234');
});

test('with location denied the pickup is typed, and a first booking asks for name, phone and card', async () => {
  const rider = await world.signIn();
  const page = await world.open(rider);
  await see(page, 'Location is off. Type your pickup address.');
  await tap(page, 'Where to?');
  assert.equal(await valueOf(page, 'Pickup'), '');
  await searchFor(page, 'Drop-off', 'chamonix', /^Chamonix/);
  await searchFor(page, 'Pickup', 'megeve', /^Megève/);
  await seeFares(page);
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Please fill this in.');
  await fill(page, 'Full name', 'Zoé Blanc');
  await fill(page, 'Phone number', '06.12.34.56.78');
  await typeCard(page, '4242424242424242');

  await tap(page, 'Back');
  await tap(page, 'Continue');
  assert.equal(await valueOf(page, 'Full name'), 'Zoé Blanc');
  assert.equal(await valueOf(page, 'Card number'), '4242 4242 4242 4242');
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  const { name, phone } = await rider.get('/me');
  assert.deepEqual([name, phone], ['Zoé Blanc', '+33612345678']);
  assert.match((await upcomingOf(rider))[0].pickupAddress, /Megève/);
});

test('a fifth passenger moves the choice to the Van, and skis only suggest it', async () => {
  const { rider, page } = await openHome(world);
  await chooseChalet(page);
  await tap(page, 'Ski equipment', 'switch');
  await see(page, 'Skis travel better in the Van.');
  assert.equal(await fareCard(page, 'Sedan').getAttribute('aria-checked'), 'true');
  for (let count = 1; count < 5; count++) await tap(page, 'Passengers: more');
  await see(page, 'A Sedan takes up to 4 passengers');
  assert.equal(await fareCard(page, 'Van').getAttribute('aria-checked'), 'true');

  await fill(page, 'Note for the driver', 'x'.repeat(301));
  await see(page, 'Keep it to 300 characters. 301/300');
  await fill(page, 'Note for the driver', '<b>Gate</b> 12');
  await tap(page, 'Sightseeing', 'radio');
  await tap(page, 'Continue');
  await see(page, 'Note: <b>Gate</b> 12');
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  const [trip] = await upcomingOf(rider);
  assert.deepEqual(
    [trip.vehicleClass, trip.passengers, trip.skis, trip.purpose, trip.note],
    ['van', 5, true, 'sightseeing', '<b>Gate</b> 12'],
  );
});

test('the ends can be swapped, and the pin moved', async () => {
  const { rider, page } = await openHome(world);
  await chooseChalet(page);
  await tap(page, 'Swap the two ends');
  await tap(page, /^Drop-off, .*Megève/);
  await tap(page, 'Set on the map');
  await see(page, 'Move the map to your drop-off');
  await dragMapNorth(page);
  await tap(page, 'Confirm');
  await seeFares(page);
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  const [trip] = await upcomingOf(rider);
  assert.equal(trip.pickupAddress, 'Chamonix');
  assert.ok(trip.dropLat > MEGEVE.lat && trip.dropLat < MEGEVE.lat + 0.02, String(trip.dropLat));
});

test('a rider who is outside the area is told so, and gets the last pickup', async () => {
  const rider = await world.rider();
  await rider.post(`/trips/${(await world.book(rider)).id}/cancel`, {});
  const page = await world.open(rider, { position: PARIS });
  await see(page, 'You are outside our service area. Please check the pickup.');
  await button(page, /^Pickup Megève$/i).waitFor();
});

test("a declined card shows the bank's reason and keeps the draft", async () => {
  const { rider, page } = await openHome(world, { profile: { card: DECLINING_CARD } });
  await chooseChalet(page);
  await fill(page, 'Note for the driver', 'Child seat');
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Your bank declined the card: Insufficient funds');
  assert.deepEqual(await upcomingOf(rider), []);
  await tap(page, 'Use another card');
  await typeCard(page, GOOD_CARD.number);
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  const [trip] = await upcomingOf(rider);
  assert.deepEqual([trip.note, trip.card.last4], ['Child seat', '4242']);
});

test('waiting shows which driver is being asked, survives a restart, and cancels for free', async () => {
  const { rider, page } = await openHome(world);
  // Ends the searches of earlier tests, which would take these drivers.
  await world.advance(300);
  const nearest = await world.driver({ at: COMBLOUX });
  await world.driver({ at: CHAMONIX });
  await goToConfirm(page);
  await see(page, 'Until your driver has been on the way for 3 minutes, then €10.');
  await tap(page, BOOK);
  await see(page, 'Asking driver 1 of 5');
  await nearest.post(`/offers/${(await nearest.offer()).id}/decline`);
  await see(page, 'Asking driver 2 of 5');
  const [{ id }] = await upcomingOf(rider);

  await page.goto(world.webUrl);
  await tap(page, 'Cancel trip');
  await tap(page, 'Cancel for free');
  await page.waitForURL(/receipt/);
  const { status, payment } = await rider.get(`/trips/${id}`);
  assert.deepEqual([status, payment.charged], ['cancelled', 0]);
});

test('with no driver for 5 minutes the hold is released, and retry and schedule are filled in', async () => {
  const { rider, page } = await openHome(world);
  await tap(page, GENEVA_TILE);
  await fill(page, 'Flight number', 'LX1234');
  await fill(page, 'Note for the driver', 'Child seat');
  await tap(page, 'Continue');
  await see(page, 'Confirm your trip');
  await button(page, 'Schedule instead').waitFor();
  await tap(page, BOOK);
  await see(page, 'Looking for a driver nearby');
  const [first] = await upcomingOf(rider);
  await world.advance(300);
  await see(page, 'No driver available');
  assert.equal((await rider.get(`/trips/${first.id}`)).payment.held, 0);

  await tap(page, 'Schedule for later');
  await seeFares(page);
  assert.equal(await page.getByRole('tab', { selected: true }).innerText(), 'Schedule');
  assert.equal(await valueOf(page, 'Flight number'), 'LX1234');
  await tap(page, 'Back');

  await tap(page, 'Try again');
  await tap(page, BOOK);
  await see(page, 'Looking for a driver nearby');
  const [second] = await upcomingOf(rider);
  assert.notEqual(second.id, first.id);
  assert.deepEqual(
    [second.flightNumber, second.note, second.scheduledFor, second.payment.held],
    ['LX1234', 'Child seat', null, second.quotedFare],
  );
});
