import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHAMONIX, MEGEVE } from '../test/support/spots.js';
import {
  BOOK,
  button,
  chooseChalet,
  euros,
  GENEVA_TILE,
  goToConfirm,
  MORNING,
  openHome,
  searchFor,
  seeFares,
  setClockField,
  upcomingOf,
} from './support/booking.js';
import { fill, holdBack, see, tap } from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const SWITCHES = [
  ['a failing server', { fail: true }, 'Something went wrong on our side'],
  ['a refusal', { refuse: true }, 'The server refused this request.'],
  ['a call slower than 10 s', { delayMs: 10_500 }, 'This is taking longer than it should.'],
];

async function assertOneTripAndOneHold(rider) {
  const trips = await upcomingOf(rider);
  assert.equal(trips.length, 1);
  const { ledger } = await (await world.operator()).get(`/board/${trips[0].id}`);
  assert.deepEqual(
    ledger.map(({ amount }) => amount),
    [trips[0].quotedFare],
  );
  return trips[0];
}

/** Lets the next booking reach the server, and drops its answer. */
const loseNextAnswer = (page) =>
  page.route(
    '**/trips',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

for (const [name, switches, message] of SWITCHES) {
  test(`${name} is shown at each step, from search to cancel, and each step recovers`, async () => {
    const { rider, page } = await openHome(world);
    async function breakThenRetry(act, retry = 'Try again') {
      await world.faults(switches);
      await act();
      await see(page, message);
      await page.getByRole('progressbar', { name: 'Loading…' }).last().waitFor({ state: 'hidden' });
      await world.faults({});
      await tap(page, retry);
    }

    await tap(page, 'Where to?');
    await breakThenRetry(() => fill(page, 'Drop-off', 'morzine'));
    const morzine = page.locator('[aria-busy=false]').getByRole('button', { name: /^Morzine/ });
    await morzine.first().waitFor();
    // The cards are fetched ahead with the quote. Kept from arriving, they are Confirm's to load.
    await page.route('**/cards', (route) =>
      route.fulfill({ status: 422, json: { code: 'refused' } }),
    );
    await breakThenRetry(() => morzine.first().click());
    await seeFares(page);
    await page.unroute('**/cards');
    await breakThenRetry(() => tap(page, 'Continue'));
    await see(page, '4242');
    await breakThenRetry(() => tap(page, BOOK), BOOK);
    await see(page, 'Finding a driver');
    const { id } = await assertOneTripAndOneHold(rider);

    await tap(page, 'Cancel trip');
    await world.faults(switches);
    await tap(page, 'Cancel for free');
    await see(page, message);
    await world.faults({});
    // A slow cancellation may have arrived by now, and then needs no second tap.
    const receipt = page.waitForURL(/receipt/);
    await Promise.race([receipt, tap(page, 'Cancel for free')]);
    await receipt;
    assert.equal((await rider.get(`/trips/${id}`)).status, 'cancelled');
  });
}

test('a slow server shows skeletons and spinners, never a blank screen', async () => {
  const { page } = await openHome(world);
  const suggest = await holdBack(page, /\/addresses\?/);
  const quote = await holdBack(page, '**/quotes');
  const book = await holdBack(page, '**/trips');
  await tap(page, 'Where to?');
  await fill(page, 'Drop-off', 'morzine');
  await page.getByRole('progressbar', { name: 'Loading…' }).waitFor();
  suggest();
  await page
    .getByRole('button', { name: /^Morzine/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Sedan, 4 seats', exact: true }).waitFor();
  await page.locator('[aria-busy=true]', { hasText: 'Continue' }).waitFor();
  quote();
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await page.locator('[aria-busy=true]', { hasText: 'Book' }).waitFor();
  book();
  await see(page, 'Finding a driver');
});

test('Home says when its shortcuts did not load, and loads them on retry', async () => {
  await world.setClock(MORNING);
  const page = await world.open(await world.rider(), { position: MEGEVE });
  await see(page, 'GVA');
  await world.faults({ fail: true });
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('cache:')) localStorage.removeItem(key);
  });
  await page.reload();
  await see(page, 'Something went wrong on our side');
  await world.faults({});
  await tap(page, 'Try again');
  await see(page, 'GVA');
});

test('a late suggestion never replaces a newer one', async () => {
  const { page } = await openHome(world);
  const late = new Promise((resolve) => page.route(/addresses\?q=annecy/, resolve));
  await tap(page, 'Where to?');
  await fill(page, 'Drop-off', 'annecy');
  const heldBack = await late;
  await fill(page, 'Drop-off', 'morzine');
  await button(page, /^Morzine/).waitFor();
  await heldBack.fulfill({ response: await heldBack.fetch() });
  await page.waitForTimeout(500);
  assert.equal(await page.getByRole('button', { name: /^Annecy/ }).count(), 0);
  assert.ok(await button(page, /^Morzine/).isVisible());
});

test('when the answer to Book is lost, trying again gives the same trip and one hold', async () => {
  const { rider, page } = await openHome(world);
  await goToConfirm(page);
  await holdBack(page, '**/requests/*');
  await loseNextAnswer(page);
  await tap(page, BOOK);
  await see(page, 'It is safe to try again');
  const booked = await assertOneTripAndOneHold(rider);
  await tap(page, BOOK);
  await page.waitForURL(new RegExp(booked.id));
  await assertOneTripAndOneHold(rider);
});

test('a change made after a lost answer books no second trip, and the rider is told', async () => {
  const { rider, page } = await openHome(world);
  await chooseChalet(page);
  await tap(page, 'Schedule', 'tab');
  await tap(page, 'Continue');
  const answerLookUps = await holdBack(page, '**/requests/*');
  await loseNextAnswer(page);
  await tap(page, BOOK);
  await see(page, 'It is safe to try again');
  await tap(page, 'Back');
  await tap(page, /^Van/, 'radio');
  await tap(page, 'Continue');
  await tap(page, BOOK);
  answerLookUps();
  await see(page, 'Your first try had gone through');
  assert.equal((await assertOneTripAndOneHold(rider)).vehicleClass, 'sedan');
});

test('an expired quote is renewed unseen when the price is the same', async () => {
  const { rider, page } = await openHome(world);
  await goToConfirm(page);
  await world.advance(11 * 60);
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  await assertOneTripAndOneHold(rider);
});

test('a price that changed on expiry is shown before anything is held', async () => {
  const { rider, page } = await openHome(world, { at: '2027-02-10T21:55:00+01:00' });
  await goToConfirm(page);
  const byDay = await button(page, BOOK).innerText();
  await world.advance(11 * 60);
  await tap(page, BOOK);
  await see(page, 'The price has changed');
  assert.deepEqual(await upcomingOf(rider), []);
  const byNight = await button(page, BOOK).innerText();
  assert.notEqual(byNight, byDay);
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  assert.equal(byNight, `Book · ${euros((await assertOneTripAndOneHold(rider)).quotedFare)}`);
});

test('a pickup time that changed on expiry is shown before anything is booked', async () => {
  const { rider, page } = await openHome(world);
  await tap(page, GENEVA_TILE);
  await fill(page, 'Flight number', 'LX1234');
  await tap(page, 'Schedule', 'tab');
  await tap(page, /^Plan around my flight/, 'switch');
  await setClockField(page, 'Be at the airport by', { day: '2027-02-11', time: '15:00' });
  await tap(page, 'Continue');
  await see(page, '4242');
  // A longer way to the airport would change the price too, so the renewal is asked for earlier.
  await page.route('**/quotes', (route) =>
    route.continue({
      postData: { ...route.request().postDataJSON(), arriveBy: '2027-02-11T14:00:00+01:00' },
    }),
  );
  await world.advance(11 * 60);
  await tap(page, BOOK);
  await see(page, 'The pickup time has changed');
  assert.deepEqual(await upcomingOf(rider), []);
});

test('offline shows the banner, disables booking and keeps the next trip on Home', async () => {
  const { rider, page } = await openHome(world);
  await world.book(rider, { scheduledFor: '2027-02-13T09:00:00+01:00' });
  await see(page, 'Sat 13 Feb, 09:00');
  await goToConfirm(page);
  await page.context().setOffline(true);
  await see(page, 'No connection. Reconnecting');
  assert.ok(await button(page, BOOK).isDisabled());
  await tap(page, 'Back');
  assert.ok(await button(page, 'Continue').isDisabled());
  await tap(page, 'Back');
  await see(page, 'Sat 13 Feb, 09:00');

  await page.context().setOffline(false);
  await goToConfirm(page);
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
});

test('a route that is refused says why, and leads back to the search', async () => {
  const { page } = await openHome(world, { position: CHAMONIX });
  await tap(page, 'Chalet');
  await see(page, 'The pickup and the drop-off are the same place.');
  assert.ok(await button(page, 'Continue').isDisabled());
  await tap(page, 'Change the drop-off');
  await searchFor(page, 'Drop-off', 'megeve', /^Megève/);
  await seeFares(page);
});

test('a second trip for now is refused, with a way to the first', async () => {
  const { rider, page } = await openHome(world);
  await goToConfirm(page);
  const { id } = await world.book(rider);
  await tap(page, BOOK);
  await see(page, 'You already have a trip under way.');
  await tap(page, 'Open that trip');
  await page.waitForURL(new RegExp(id));
});
