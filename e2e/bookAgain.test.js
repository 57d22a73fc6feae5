import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GENEVA_AIRPORT } from '../test/support/spots.js';
import { BOOK, button, euros, MORNING, upcomingOf } from './support/booking.js';
import { see, tap } from './support/browser.js';
import { startRide } from './support/ride.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const BOOK_AGAIN = /^Book again · /;

const giveUp = (driver, { id }) => driver.post(`/trips/${id}/cancel`, { reason: 'Flat tyre' });

test('after a driver’s cancellation, one tap books the same trip at the price on the button', async () => {
  const { rider, driver, trip, watch } = await startRide(world, { drop: GENEVA_AIRPORT });
  const page = await watch();
  await see(page, 'Marc is on the way');
  await giveUp(driver, trip);
  const shown = await button(page, BOOK_AGAIN).innerText();
  await tap(page, BOOK_AGAIN);
  await see(page, 'Finding a driver');

  const [again] = await upcomingOf(rider);
  const termsOf = (one) => [one.pickupAddress, one.dropAddress, one.flightNumber, one.card.id];
  assert.deepEqual(termsOf(again), termsOf(trip));
  assert.equal(shown, `Book again · ${euros(again.payment.held)}`);
  await rider.post(`/trips/${again.id}/cancel`, {});
});

test('a trip cancelled ahead by the operator keeps its time, and can be looked over first', async () => {
  await world.setClock(MORNING);
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: '2027-02-11T09:00:00+01:00' });
  await (await world.operator()).post(`/trips/${trip.id}/cancel`, {});

  const page = await world.open(rider, { path: `/app/receipt/${trip.id}` });
  await button(page, BOOK_AGAIN).waitFor();
  await see(page, 'Tomorrow, 09:00');
  await tap(page, 'Change the details');
  await tap(page, BOOK);
  await see(page, 'Booking confirmed');
  assert.equal((await upcomingOf(rider))[0].scheduledFor, trip.scheduledFor);
});
