import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '#rules/limits.js';
import { eventually } from '../test/support/eventually.js';
import { fill, openFromMenu, see, tap, textOn } from './support/browser.js';
import { inHours, tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const euros = (cents) => `€${(cents / 100).toFixed(2)}`;

test('acceptance 9: a completed trip is rated 5 stars, and shows under Past with its receipt', async () => {
  const rider = await world.rider();
  const { trip, driver } = await tripDrivenTo(world, rider, 'in_progress');
  const page = await world.open(rider);
  await see(page, 'Test Driver');
  await driver.post(`/trips/${trip.id}/status`, { status: 'completed' });

  await tap(page, '5 stars', 'radio');
  await fill(page, 'Comment', 'Smooth on the hairpins');
  await tap(page, 'Send rating');
  await see(page, 'Your rating');
  await tap(page, 'Done');

  await openFromMenu(page, 'Trips');
  await tap(page, 'Past', 'tab');
  await tap(page, /Completed/);
  await page.getByRole('img', { name: '5 stars' }).waitFor();
  await see(page, 'Smooth on the hairpins');
  await see(page, euros(trip.quotedFare));
  await see(page, euros(Math.round(trip.quotedFare / 11)));
  assert.equal((await rider.get(`/trips/${trip.id}`)).rating.stars, 5);
});

test('an upcoming trip is cancelled from the list, with its fee shown before and after', async () => {
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: await inHours(world, 1.5) });
  const page = await world.open(rider, { path: '/app/trips' });
  await tap(page, 'Cancel trip');
  await tap(page, `Cancel and pay ${euros(trip.quotedFare / 2)}`);
  await see(page, 'No upcoming trips');
  await tap(page, 'Past', 'tab');
  await tap(page, /Cancelled/);
  await see(page, 'Half the fare is due');
  assert.equal((await rider.get(`/trips/${trip.id}`)).payment.charged, trip.quotedFare / 2);
});

test('a long list of trips is read page by page', async () => {
  const rider = await world.rider();
  for (let day = 1; day <= PAGE_SIZE + 2; day += 1) {
    await world.book(rider, { scheduledFor: await inHours(world, 24 * day) });
  }
  const page = await world.open(rider, { path: '/app/trips' });
  const cards = page.getByRole('button', { name: 'Cancel trip' });
  await cards.first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return (await cards.count()) === PAGE_SIZE + 2;
  });
  await textOn(page, 'Show more').waitFor({ state: 'hidden' });
});

test('with the server out of reach, the app opens on the saved trips under a banner', async () => {
  const rider = await world.rider();
  await tripDrivenTo(world, rider, 'completed');
  const page = await world.open(rider, { path: '/app/trips' });
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('finalFare'));

  const cutApi = (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue();
  await page.route(`${world.url}/**`, cutApi);
  await page.reload();
  await see(page, 'No connection. Reconnecting');
  await tap(page, 'Past', 'tab');
  await tap(page, /Completed/);
  await see(page, 'Base fare');

  await page.unroute(`${world.url}/**`, cutApi);
  await textOn(page, 'No connection. Reconnecting').waitFor({ state: 'hidden' });
});

test('a list that fails to load says so, and loads on a retry', async () => {
  const page = await world.open(await world.rider());
  await tap(page, 'Menu');
  await world.faults({ fail: true });
  await tap(page, 'Support');
  await see(page, 'We could not load this');
  await world.faults({});
  await tap(page, 'Try again');
  await see(page, 'How can we help?');
});
