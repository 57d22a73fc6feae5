import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { decodePath, pointAt } from '#rules/path.js';
import { GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import { assertAccessible, fill, loseWebGl, see, shot, tap, textOn } from './support/browser.js';
import { carOn, drawnCar, seeCarAt, startRide } from './support/ride.js';
import { useWorld } from './support/world.js';

const world = useWorld();

/** From 12 m/s. A moving car is drawn this far beyond its last fix. */
const BRAKING_M = 36;

const lineOn = (page) => page.getByTestId('map-route').last().locator('path').first();

test('the marker moves, goes stale and recovers', async () => {
  const ride = await startRide(world);
  const page = await ride.watch();
  await see(page, 'Marc is on the way');
  await see(page, /Pickup in \d+/);
  for (const detail of ['Marc Favre', 'Mercedes E 220', 'AB-123-CD', 'Winter-ready']) {
    await see(page, detail);
  }
  await seeCarAt(page, await ride.drive(15));
  await seeCarAt(page, await ride.drive(15));
  await assertAccessible(page);
  await shot(page, 'live-coming');

  await world.advance(61);
  await see(page, 'Position updating…');
  await see(page, /Last heard from the car 1.min ago/);
  assert.ok(await carOn(page).isVisible());
  await shot(page, 'live-stale');

  await world.advance(44 * 60);
  await page.reload();
  await see(page, 'No news from the car');
  await see(page, /Last heard from the car 45.min ago/);
  assert.equal(await textOn(page, /Pickup in/).count(), 0);
  await shot(page, 'live-silent');

  await seeCarAt(page, await ride.drive(30));
  await see(page, 'Marc is on the way');
  assert.equal(await textOn(page, 'Position updating…').count(), 0);
});

test('the car glides between two fixes, and the line starts under it', async () => {
  const ride = await startRide(world);
  const page = await ride.watch({ motion: true });
  await seeCarAt(page, await ride.drive());
  await carOn(page).evaluate((car) => {
    globalThis.drawn = new Set();
    new globalThis.MutationObserver(() => globalThis.drawn.add(car.dataset.lat)).observe(car, {
      attributes: true,
    });
  });
  await ride.drive(14);
  const { routePolyline, alongM } = await ride.rider.get(`/trips/${ride.trip.id}/driver`);
  await seeCarAt(page, pointAt(decodePath(routePolyline), alongM + BRAKING_M), { withinM: 15 });
  assert.ok((await page.evaluate(() => globalThis.drawn.size)) >= 5, 'the car jumped');

  const gapPx = await lineOn(page).evaluate((line) => {
    const car = line.closest('svg').parentElement.querySelector('[data-testid=map-car]');
    const { e: x, f: y } = new globalThis.DOMMatrix(car.style.transform);
    const start = line.getPointAtLength(0);
    return Math.hypot(start.x - x, start.y - y);
  });
  assert.ok(gapPx < 1, `the line starts ${gapPx} px from the car`);
});

test('with the socket down, polling moves the car and ends the trip', async () => {
  const ride = await startRide(world);
  const page = await ride.watch();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await see(page, 'Marc is on the way');
  await seeCarAt(page, await ride.drive(20));

  for (const status of ['arrived', 'in_progress', 'completed']) await ride.tapStatus(status);
  await page.waitForURL(/receipt/);
});

test('without tiles or without WebGL, the markers, the line and the ETA stay', async () => {
  const ride = await startRide(world);
  const page = await ride.watch();
  const breakages = {
    tiles: () => page.route(/\/map\//, (route) => route.abort()),
    webgl: () => loseWebGl(page),
  };
  for (const [name, breakIt] of Object.entries(breakages)) {
    await breakIt();
    await page.reload();
    await see(page, /Pickup in \d+/);
    await seeCarAt(page, await ride.drive(20));
    assert.equal(await textOn(page, /Reconnecting/).count(), 0);
    assert.ok(await page.getByTestId('map-pickup').last().isVisible());
    assert.match(await lineOn(page).getAttribute('d'), /^M.+L/);
    await shot(page, `live-without-${name}`);
  }
});

test('the camera yields to a pan, and the button brings the car back above the sheet', async () => {
  const ride = await startRide(world);
  const page = await ride.watch();
  await see(page, /Pickup in \d+/);
  await page.locator('canvas').last().waitFor();
  const pin = page.getByTestId('map-pickup').last();
  await page.mouse.move(60, 120);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 4 });
  await page.mouse.up();
  const recentre = page.getByRole('button', { name: 'Recentre the map' });
  await recentre.waitFor();

  // The map takes the last steps of a drag at its next frame.
  await (await pin.elementHandle()).waitForElementState('stable');
  const left = await pin.boundingBox();
  await seeCarAt(page, await ride.drive(60));
  assert.deepEqual(await pin.boundingBox(), left);

  await recentre.click();
  await recentre.waitFor({ state: 'detached' });
  const sheet = await textOn(page, /Pickup in/).boundingBox();
  for (const marker of [pin, carOn(page)]) {
    const { x, y, width, height } = await marker.boundingBox();
    const [across, down] = [x + width / 2, y + height / 2];
    assert.ok(across > 0 && across < 390 && down > 56 && down < sheet.y, `${across}, ${down}`);
  }
});

test('an airport pickup shows its meeting point, then the way to the drop-off', async () => {
  const ends = { pickup: GENEVA_AIRPORT, drop: MEGEVE, from: GENEVA_AIRPORT };
  const ride = await startRide(world, { ...ends, status: 'arrived' });
  const page = await ride.watch();
  await see(page, 'Your driver is here');
  await see(page, /arrivals hall/);
  await shot(page, 'live-arrived');

  await ride.tapStatus('in_progress');
  await see(page, /Arriving in/);
  await page.getByTestId('map-drop').last().waitFor();
  assert.equal(await page.getByRole('button', { name: 'Cancel trip' }).count(), 0);
  await seeCarAt(page, await ride.drive(600));
  await page.waitForFunction(
    () => globalThis.document.querySelector('[aria-valuenow]').getAttribute('aria-valuenow') > 0,
  );
  assert.ok(metresBetween(await drawnCar(page), GENEVA_AIRPORT) > 1000);
  await shot(page, 'live-on-trip');
});

test('reopening the app returns to the live trip, with the car’s last position even without signal', async () => {
  const ride = await startRide(world);
  const page = await world.open(ride.rider);
  await see(page, 'Marc is on the way');
  const last = await ride.drive(60);
  await page.waitForFunction((lat) => JSON.stringify(localStorage).includes(lat), last.lat);

  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.fallback(),
  );
  await page.goto(world.webUrl);
  await seeCarAt(page, last);
  assert.match(await lineOn(page).getAttribute('d'), /^M.+L/);
});

test('rider and driver chat, each reading quick replies in their own language', async () => {
  const ride = await startRide(world);
  const page = await ride.watch();
  const cab = await world.open(ride.driver, { language: 'fr', path: `/app/chat/${ride.trip.id}` });
  await see(page, 'Marc is on the way');
  await tap(cab, 'Je suis devant');
  await see(page, 'I’m outside');
  await shot(page, 'live-unread');

  await tap(page, 'Chat, 1 unread message');
  await tap(page, 'I’m coming out');
  await fill(page, 'Message', 'Chalet <b>Les Cimes</b>, blue door');
  await tap(page, 'Send');
  await see(cab, 'Je sors tout de suite');
  await see(cab, 'Chalet <b>Les Cimes</b>, blue door');
  await assertAccessible(page);
  await shot(page, 'chat');

  await tap(page, 'Back');
  await page.getByRole('button', { name: 'Chat', exact: true }).waitFor();
});

test('cancelling after 4 minutes en route costs €10, shown first and on the receipt', async () => {
  const ride = await startRide(world);
  await ride.drive(240);
  const page = await ride.watch();
  await tap(page, 'Cancel trip');
  await see(page, 'Cancellation fee: €10.00');
  await shot(page, 'live-cancel');
  // The socket can bring the receipt before the fee is captured, but the answer waits for that.
  await Promise.all([page.waitForResponse(/\/cancel$/), tap(page, 'Cancel and pay €10.00')]);
  await page.waitForURL(/receipt/);
  await see(page, /€10/);
  const { cancelFee, payment } = await ride.rider.get(`/trips/${ride.trip.id}`);
  assert.deepEqual([cancelFee, payment.charged], [1000, 1000]);
});

test('when the driver cancels, the rider learns why, pays nothing and books again', async () => {
  const ride = await startRide(world);
  const page = await ride.watch();
  await see(page, 'Marc is on the way');
  await ride.driver.post(`/trips/${ride.trip.id}/cancel`, { reason: 'Flat tyre' });
  await see(page, 'Your driver had to cancel');
  await see(page, /Flat tyre/);
  await see(page, /You pay nothing/);
  await shot(page, 'live-called-off');

  await tap(page, /^Book again · €/);
  await see(page, 'Finding a driver');
});
