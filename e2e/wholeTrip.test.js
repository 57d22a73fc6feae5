import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient, GOOD_CARD, overHttp } from '../test/support/people.js';
import { COMBLOUX, GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import {
  BOOK,
  euros,
  fareCard,
  GENEVA_TILE,
  MORNING,
  searchFor,
  seeFares,
  typeCard,
} from './support/booking.js';
import { fill, openFromMenu, see, signIn, tap } from './support/browser.js';
import { moveTo, offerCard, switchOn } from './support/driving.js';
import { seeCarAt } from './support/ride.js';
import { useWorld } from './support/world.js';

const world = useWorld();
/** The starter region draws the car on roads that are only sketched. */
const ROUGHLY = { withinM: 1000 };

test('a newcomer rides from Megève to Geneva airport, driven by a person in a second browser', async (t) => {
  t.diagnostic(`region: ${(await world.api.get('/health')).region}`);
  await world.setClock(MORNING);
  const cab = await world.open(await world.driver({ name: 'Marc Favre' }), { position: COMBLOUX });
  await switchOn(cab);

  const phone = await world.open(null);
  const { token } = await signIn(phone, world, 'newcomer@example.com');
  await see(phone, 'Location is off');
  await tap(phone, GENEVA_TILE);
  await searchFor(phone, 'Pickup', 'Megève', /^Megève/);
  await seeFares(phone);
  await fareCard(phone, 'Sedan').click();
  await fill(phone, 'Flight number', 'lx 1234');
  await tap(phone, 'Continue');
  await fill(phone, 'Full name', 'Alice Martin');
  await fill(phone, 'Phone number', '06 12 34 56 78');
  await typeCard(phone, GOOD_CARD.number);
  await tap(phone, BOOK);

  await offerCard(cab).waitFor();
  const rider = createClient(overHttp(world.url), token);
  const [{ id, quotedFare }] = (await rider.get('/trips?when=upcoming')).trips;
  await offerCard(cab).getByText(euros(quotedFare)).waitFor();
  await tap(cab, 'Accept');
  await see(cab, 'Alice Martin');
  await see(phone, 'Marc Favre');
  await seeCarAt(phone, COMBLOUX, ROUGHLY);

  await tap(cab, 'On my way');
  await see(phone, 'Marc is on the way');
  await moveTo(cab, MEGEVE);
  await seeCarAt(phone, MEGEVE, ROUGHLY);
  await tap(cab, 'Arrived');
  await see(phone, 'Your driver is here');
  await tap(cab, 'Start trip');
  await see(phone, 'On your way with Marc');
  await moveTo(cab, GENEVA_AIRPORT);
  await seeCarAt(phone, GENEVA_AIRPORT, ROUGHLY);
  await tap(cab, 'Complete');

  await see(phone, 'Paid by card');
  await see(phone, `${euros(quotedFare)}.00`);
  const { payment } = await rider.get(`/trips/${id}`);
  assert.deepEqual(payment, { held: 0, charged: quotedFare, refunded: 0, owed: 0 });

  await see(cab, 'You earned');
  await tap(cab, 'Back to home');
  await openFromMenu(cab, 'Earnings');
  await see(cab, '1 trip');
  await see(cab, euros(quotedFare));
});
