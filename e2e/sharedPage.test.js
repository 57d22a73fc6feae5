import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import { GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import { assertAccessible, assertFits, see, shot, tap, textOn } from './support/browser.js';
import { carOn, seeCarAt, startRide } from './support/ride.js';
import { useWorld } from './support/world.js';

/** It leaves most of 60 kB to the line of a long trip. */
const PAGE_BUDGET_BYTES = 25_000;

const world = useWorld();
const built = { skip: process.env.WEB_URL && 'Metro does not serve the shared page' };

/** Answers once the server has admitted a socket that the page has yet to open. */
const socketAdmitted = (page) =>
  new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve()),
    ),
  );

const sizesUpToFirstRead = (page) =>
  page.evaluate(() => {
    const loads = performance.getEntries().filter(({ transferSize }) => transferSize);
    const read = loads.find(({ name }) => name.includes('/shared/'));
    return loads
      .filter((load) => load.startTime < read.responseEnd)
      .map((load) => load.transferSize);
  });

test(
  'a link shows the car and nothing of the rider, until sharing stops or the trip ends',
  built,
  async () => {
    const ride = await startRide(world);
    const page = await ride.watch();
    const linkOnShow = () => textOn(page, /\/share\//).textContent();
    await tap(page, 'Share my trip');
    const link = await linkOnShow();
    await shot(page, 'live-share');

    const guest = await world.open(null, { path: '/share/unknown' });
    await see(guest, 'This trip is no longer shared');
    await Promise.all([
      socketAdmitted(guest),
      guest.waitForResponse(/\/map\/tiles\//),
      guest.goto(link),
    ]);
    for (const text of [/Pickup in \d+/, 'Marc Favre', 'AB-123-CD']) await see(guest, text);
    // With its reads refused, only the socket can move the car.
    await guest.route(/\/shared\//, (route) => route.abort());
    await seeCarAt(guest, await ride.drive(20));
    await guest.unrouteAll();
    assert.doesNotMatch(await guest.locator('body').innerText(), /Alice|Martin/);
    await assertAccessible(guest);
    await shot(guest, 'shared');

    await tap(page, 'Stop sharing');
    await see(guest, 'This trip is no longer shared');
    assert.equal(await carOn(guest).count(), 0);
    await shot(guest, 'shared-ended');
    await tap(page, 'Share a new link');
    assert.notEqual(await linkOnShow(), link);
    await guest.goto(await linkOnShow());

    // The car is still kilometres from the pickup.
    await ride.tapStatus('arrived');
    await guest.reload();
    await see(guest, /Pickup in \d+/);
    await see(page, 'Marc is on the way');
    await ride.tapStatus('in_progress');
    for (const reader of [page, guest]) await see(reader, 'Trip started far from the pickup');
    await ride.tapStatus('completed');
    await see(guest, 'This trip is no longer shared');
  },
);

test(
  'a passenger abroad sees the Alpine time and the meeting point ahead, then the car',
  built,
  async () => {
    await world.setClock('2027-02-10T10:00:00+01:00');
    const rider = await world.rider();
    const trip = await world.book(rider, {
      pickup: GENEVA_AIRPORT,
      drop: MEGEVE,
      scheduledFor: '2027-02-10T11:30:00+01:00',
      passenger: { name: 'Anaïs Müller', phone: '06 11 22 33 44' },
    });
    const { path } = await rider.post(`/trips/${trip.id}/share`);
    const guest = await world.open(null, { path, timezone: 'America/New_York', width: 360 });
    for (const text of ['Pickup at 11:30', /10 February · Alpine time/, /arrivals hall/])
      await see(guest, text);
    const bytes = sum(await sizesUpToFirstRead(guest));
    assert.ok(bytes < PAGE_BUDGET_BYTES, `${bytes} bytes`);

    const driver = await world.driver({ name: 'Marc Favre', at: MEGEVE });
    await (await world.operator()).post(`/trips/${trip.id}/assign`, { driverId: driver.id });
    await see(guest, 'AB-123-CD');
    assert.equal(await carOn(guest).count(), 0);
    await shot(guest, 'shared-ahead');

    await driver.driveTo(trip, 'driver_en_route');
    await seeCarAt(guest, MEGEVE, { withinM: 200 });
    await tap(guest, 'Français');
    for (const text of ['Prise en charge à 11:30', /^À l’heure/]) await see(guest, text);
    await assertFits(guest);
    await shot(guest, 'shared-coming-fr');
  },
);
