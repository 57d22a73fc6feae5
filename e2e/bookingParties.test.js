import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import {
  BOOK,
  button,
  chooseChalet,
  euros,
  fareCard,
  GENEVA_TILE,
  openHome,
  searchFor,
  seeFares,
  setClockField,
  upcomingOf,
  valueOf,
} from './support/booking.js';
import { assertAccessible, assertFits, fill, holdBack, see, shot, tap } from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const iso = (time) => new Date(time).toISOString();

async function inspect(page, name) {
  await shot(page, `parties-${name}`);
  await assertFits(page);
}

test('a couple books a day out with two stops, then changes its car and its route', async () => {
  const { rider, page } = await openHome(world);
  await chooseChalet(page);
  await inspect(page, 'simple');
  await tap(page, 'Wait and bring me back');
  await tap(page, 'Longer stay at Chalet');
  await tap(page, 'Add a stop');
  await inspect(page, 'stop-search');
  await searchFor(page, 'Stop', 'annecy', /^Annecy/);
  await button(page, 'Longer stay at Annecy').scrollIntoViewIfNeeded();
  await inspect(page, 'stops');
  await assertAccessible(page);
  await tap(page, 'Fare breakdown');
  await see(page, /^Stays, 165\smin × €0.40/);
  await tap(page, 'Close');
  await tap(page, 'Continue');
  await see(page, '4242');
  await tap(page, 'Schedule instead');
  await setClockField(page, 'Pickup time', { day: '2027-02-16', time: '09:00' });
  await seeFares(page);
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Booking confirmed');
  await inspect(page, 'booked');

  await tap(page, /^Change the trip/);
  await fareCard(page, 'Van').click();
  await tap(page, /^Stop 2, Annecy/);
  await searchFor(page, 'Stop', 'morzine', /^Morzine/);
  await button(page, /^Stop 2, Morzine/).waitFor();
  const shown = await button(page, /^Save · /).innerText();
  await inspect(page, 'change');
  await tap(page, shown);
  await see(page, 'Your trip has been changed');
  const [{ stops, dropAddress, pickupAddress, vehicleClass, payment }] = await upcomingOf(rider);
  assert.deepEqual(
    stops.map(({ address, stayMin }) => `${address.split(',')[0]} ${stayMin}`),
    ['Chamonix 150', 'Morzine 15'],
  );
  assert.deepEqual([dropAddress, vehicleClass], [pickupAddress, 'van']);
  assert.equal(shown, `Save · ${euros(payment.held)}`);
});

test('a concierge books two Vans from the airport for a family, and a refused second car is not lost', async () => {
  const { rider, page } = await openHome(world);
  await tap(page, GENEVA_TILE);
  await tap(page, 'Swap the two ends');
  await see(page, 'Where your driver meets you');
  await tap(page, 'Schedule', 'tab');
  await setClockField(page, 'The flight lands at', { day: '2027-02-13', time: '14:05' });
  await see(page, 'Pickup: Sat 13 Feb, 14:50');
  await inspect(page, 'landing');
  await fill(page, 'Flight number', 'EZY8467');
  for (let count = 1; count < 9; count++) await tap(page, 'Passengers: more');
  await tap(page, 'Ski equipment', 'switch');
  await tap(page, 'Child seats');
  await tap(page, 'Infant seat: more');
  await tap(page, 'Booster: more');
  await inspect(page, 'child-seats');
  await tap(page, 'Done');
  await tap(page, 'For somebody else');
  await fill(page, 'Passenger’s name', 'Ingrid Berg');
  await fill(page, 'Passenger’s phone', '+47 412 34 567');
  await inspect(page, 'guest');
  await tap(page, 'Done');
  await see(page, '5 passengers in one, and 4 in the other');
  await inspect(page, 'party');
  await tap(page, 'Continue');
  const shown = await button(page, BOOK).innerText();

  await page.route('**/trips', (route) =>
    route.request().postDataJSON()?.secondCarOf
      ? route.fulfill({ status: 402, json: { code: 'card_declined', message: 'Over the limit' } })
      : route.fallback(),
  );
  await tap(page, BOOK);
  await see(page, 'Only the first Van is booked');
  await inspect(page, 'half');
  await page.unroute('**/trips');
  await tap(page, BOOK);
  await tap(page, /^Send the link to Ingrid Berg/);
  await see(page, /\/share\//);

  const trips = (await upcomingOf(rider)).sort((a, b) => b.passengers - a.passengers);
  assert.equal(shown, `Book · ${euros(trips[0].quotedFare + trips[1].quotedFare)}`);
  assert.deepEqual(
    trips.map((trip) => [trip.passengers, trip.childSeats, trip.passenger.name, trip.flightNumber]),
    [
      [5, { infant: 1 }, 'Ingrid Berg', 'U28467'],
      [4, { booster: 1 }, 'Ingrid Berg', 'U28467'],
    ],
  );
  assert.deepEqual(
    [trips[1].landsAt, trips[1].scheduledFor],
    ['14:05', '15:05'].map((time) => iso(`2027-02-13T${time}+01:00`)),
  );
});

test('a flight, a list of places and a swap do not outlive what they were for', async () => {
  const { page } = await openHome(world);
  await tap(page, GENEVA_TILE);
  await fill(page, 'Flight number', 'LX1234');
  await tap(page, /^Drop-off, /);
  await fill(page, 'Drop-off', 'morzine');
  const morzine = page
    .locator('[aria-busy]')
    .getByRole('button', { name: /^Morzine/ })
    .first();
  await morzine.waitFor();
  const release = await holdBack(page, /addresses\?/);
  await fill(page, 'Drop-off', 'LYS');
  await morzine.waitFor({ state: 'hidden' });
  release();
  await searchFor(page, 'Drop-off', 'LYS', /^Lyon/);
  await seeFares(page);
  assert.equal(await valueOf(page, 'Flight number'), '');
  await tap(page, 'Swap the two ends');
  await tap(page, 'Back');
  await button(page, /^Pickup .*Megève/i).waitFor();
});

test('with the only car taken, the fares offer the nearest time, and Booked says that a car is set aside', async () => {
  const { page } = await openHome(world);
  const [from, scheduledFor, to] = ['06', '10', '18'].map((hour) => `2027-02-20T${hour}:00+01:00`);
  await (await world.driver()).post('/shifts', { from, to, base: MEGEVE });
  await world.book(await world.rider(), { drop: GENEVA_AIRPORT, scheduledFor });
  await chooseChalet(page);
  await tap(page, 'Schedule', 'tab');
  await setClockField(page, 'Pickup time', { day: '2027-02-20', time: '10:00' });
  await see(page, 'No car is free at that time');
  await button(page, /^Car free: /).scrollIntoViewIfNeeded();
  await inspect(page, 'no-car');
  await tap(page, /^Car free: /);
  await page.getByRole('radio', { name: /^Sedan.*Available/ }).waitFor();
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'A car is set aside for you');
});
