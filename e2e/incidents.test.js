import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, MINUTE } from '#rules/time.js';
import { assignedTrip } from '../test/support/incidents.js';
import { CLUSES, FLAINE, GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import {
  assertAccessible,
  assertFits,
  dialogClosed,
  fill,
  see,
  shot,
  tap,
} from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();

/** Sets the clock to 10:00 in the Alps on a day of next January, and answers `minutes => instant`. */
async function startOn(day) {
  const { now } = await world.setClock(`${new Date().getFullYear() + 1}-01-${day}T09:00:00Z`);
  return (minutes) => after(now, minutes * MINUTE);
}

const openDesk = (operator, path) => world.open(operator, { width: 1280, height: 860, path });

async function inspect(page, name) {
  await shot(page, `incidents-${name}`);
  await assertFits(page);
  await assertAccessible(page);
}

test('a late flight takes two taps, moves the whole flight, and a rider who never comes is a no-show', async () => {
  const inMinutes = await startOn(10);
  const arrival = { pickup: GENEVA_AIRPORT, drop: MEGEVE, scheduledFor: inMinutes(60) };
  const { rider, driver, operator, trip, url } = await assignedTrip(world, arrival);
  const neighbour = await world.book(await world.rider(), arrival);
  const page = await world.open(rider, { path: `/app/booked/${trip.id}` });
  await tap(page, /Flight late/);
  await inspect(page, 'landing');
  await tap(page, /^10:45/);
  await see(page, 'Pickup moved from 11:00 to 11:30');

  const desk = await openDesk(operator, '/app/alerts');
  await tap(desk, /delay/i);
  await see(desk, '2 trips on this flight');
  await inspect(desk, 'flight');
  await tap(desk, /Move all by 30/);
  await dialogClosed(desk);
  assert.equal(
    (await operator.get(`/trips/${neighbour.id}`)).scheduledFor,
    inMinutes(90).toISOString(),
  );

  await driver.driveTo(trip, 'arrived');
  await world.setClock(inMinutes(138));
  await page.reload();
  await see(page, 'Free waiting until 12:30');
  await inspect(page, 'waiting');
  await world.setClock(inMinutes(151));
  await driver.post(`${url}/no-show`);
  await see(page, /Your driver waited at the pickup from 10:00 to 12:31/);
  await inspect(page, 'no-show');
});

test('a closure is previewed, the rider moves the trip for free, and the road is opened again', async () => {
  const inMinutes = await startOn(12);
  const rider = await world.rider();
  const trip = await world.book(rider, {
    pickup: CLUSES,
    drop: FLAINE,
    scheduledFor: inMinutes(90),
  });
  const page = await world.open(rider, { path: `/app/booked/${trip.id}`, language: 'fr' });
  const desk = await openDesk(await world.operator(), '/app/closures');
  await fill(desk, 'Pass, tunnel or resort', 'megeve');
  await see(desk, "Gorges de l'Arly");
  await fill(desk, 'Pass, tunnel or resort', 'flaine');
  await tap(desk, /Route de Flaine/);
  await see(desk, '1 booked trip is affected');
  await inspect(desk, 'preview');
  await tap(desk, 'Close the road');

  await see(page, /Route fermée.: Route de Flaine/);
  await inspect(page, 'closure');
  await tap(page, 'Déplacer sans frais');
  await inspect(page, 'move');
  await tap(page, /Après la réouverture/i);
  await dialogClosed(page);
  await see(page, 'Demain, 10:30');

  await tap(desk, /Route de Flaine/);
  await tap(desk, 'Open the road');
  await dialogClosed(desk);
  await rider.post('/quotes', { pickup: CLUSES, drop: FLAINE });
});

test('a late car shows the booked and the expected time, and cancels for free', async () => {
  const inMinutes = await startOn(15);
  const { rider, driver, trip } = await assignedTrip(world, {
    from: GENEVA_AIRPORT,
    scheduledFor: inMinutes(35),
  });
  await driver.driveTo(trip, 'driver_en_route');
  await driver.ping();
  const page = await world.open(rider, { path: `/app/live/${trip.id}` });
  await see(page, /Your car is \d+.min late/);
  await see(page, /Booked for 10:35, expected at 11:/);
  await inspect(page, 'late');
  await tap(page, 'Cancel for free');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel for free' }).click();
  await see(page, /The car was more than 15 minutes late/);
});

test('the operator records a ride that was driven without signal', async () => {
  const inMinutes = await startOn(17);
  const { rider, driver, operator, trip, url } = await assignedTrip(world, {
    from: MEGEVE,
    scheduledFor: inMinutes(180),
  });
  await world.setClock(inMinutes(240));
  for (const [status, minutes] of [
    ['in_progress', 180],
    ['completed', 220],
  ])
    await driver.try('POST', `${url}/status`, { status, at: inMinutes(minutes) });
  const desk = await openDesk(operator, `/app/board/${trip.id}`);
  await tap(desk, /Record.* driven/);
  await see(desk, 'Today, 13:00');
  await inspect(desk, 'driven');
  await tap(desk, /Record at €/);
  await dialogClosed(desk);
  assert.equal((await rider.get(url)).payment.charged, trip.quotedFare);
});
