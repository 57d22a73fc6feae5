import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLUSES, GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import {
  assertAccessible,
  assertFits,
  dialogClosed,
  fill,
  see,
  shot,
  tap,
  textOn,
} from './support/browser.js';
import { tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const DESKTOP = { width: 1440, height: 900 };
const YEAR = new Date().getFullYear() + 1;

/** Two vans on shift, and a transfer that the first one holds. */
async function stageDay(day, names) {
  const at = (time) => `${YEAR}-02-${day}T${time}:00+01:00`;
  await world.setClock(at('05:00'));
  const operator = await world.operator();
  const drivers = [];
  for (const name of names) {
    const driver = await world.driver({ name, vehicle: { class: 'van' } });
    await driver.post('/shifts', { from: at('07:00'), to: at('19:00'), base: CLUSES });
    drivers.push(driver);
  }
  const rider = await world.rider({ name: 'Anaïs Müller' });
  const trip = await world.book(rider, {
    pickup: GENEVA_AIRPORT,
    drop: MEGEVE,
    vehicleClass: 'van',
    scheduledFor: at('12:00'),
  });
  await operator.post(`/trips/${trip.id}/assign`, { driverId: drivers[0].id });
  return { operator, rider, drivers, at, trip, reread: () => rider.get(`/trips/${trip.id}`) };
}

test('a trip is moved on the timeline, found by search after a reload, and changed for free', async () => {
  const { operator, drivers, trip, reread } = await stageDay('10', ['Luc Favre', 'Inès Perrin']);
  const desk = await world.open(operator, DESKTOP);
  await tap(desk, /^12:00.*Anaïs Müller/);
  await tap(desk, 'Give it to Inès Perrin');
  await see(desk, 'Luc Favre loses it');
  await tap(desk, 'Assign');
  await dialogClosed(desk);
  assert.equal((await reread()).driverId, drivers[1].id);
  await see(desk, 'Given to Inès Perrin');
  await assertAccessible(desk);
  await shot(desk, 'desk-day');

  await fill(desk, 'Search trips', 'geneve muller');
  await desk.waitForURL(/q=geneve/);
  await desk.reload();
  await desk.getByRole('button', { name: /Megève.*Anaïs Müller/ }).waitFor();
  await tap(desk, 'More actions');
  await tap(desk, 'Change the trip');
  await desk.getByLabel('Pickup time: time').fill('23:00');
  await see(desk, /^Save.*€/);
  await tap(desk, /Change for free/, 'switch');
  await tap(desk, 'Save');
  await see(desk, 'Changed for free');
  assert.equal((await reread()).quotedFare, trip.quotedFare);
});

test('on a phone, a Sedan with no car rings, and one tap leads to the Van that mends it', async () => {
  const { operator, rider, at } = await stageDay('17', ['Marc Joly']);
  const phone = await world.open(operator, { path: '/app/alerts' });
  await tap(phone, 'Open', 'tab');
  await phone.evaluate(
    () =>
      (OscillatorNode.prototype.start = OscillatorNode.prototype.stop = () => (window.rang = true)),
  );
  await world.book(rider, { scheduledFor: at('15:30') });
  await see(phone, 'No driver for a trip');
  await phone.waitForFunction(() => window.rang);
  await assertFits(phone);
  await phone
    .getByTestId('alert')
    .filter({ hasText: '15:30' })
    .getByRole('button', { name: 'Assign a driver' })
    .click();
  await tap(phone, /Marc Joly/, 'radio');
  await see(phone, 'at the Sedan’s price');
  await tap(phone, 'Assign');
  await phone.getByTestId('alert').filter({ hasText: '15:30' }).waitFor({ state: 'hidden' });
});

test('a low rating leads to the driver, who is suspended, and is closed with a note', async () => {
  const rider = await world.rider();
  const { trip, driver } = await tripDrivenTo(world, rider, 'completed', { name: 'Rude Driver' });
  await rider.post(`/trips/${trip.id}/rating`, { stars: 1 });
  const desk = await world.open(await world.operator(), { ...DESKTOP, path: '/app/alerts' });
  const remedy = (name) =>
    desk
      .getByTestId('alert')
      .filter({ hasText: 'Low rating' })
      .getByRole('button', { name })
      .click();
  await remedy('See the driver');
  await tap(desk, 'Record the dates');
  await fill(desk, 'Insurance: valid until', `31.3.${YEAR + 1}`);
  await tap(desk, 'Save');
  await see(desk, `31 Mar ${YEAR + 1}`);
  await tap(desk, 'Suspend');
  await tap(desk, 'Suspend');
  await dialogClosed(desk);
  assert.equal((await driver.get('/me')).driverStatus, 'suspended');

  await tap(desk, 'Back');
  await remedy('Close…');
  await fill(desk, 'Note', 'Suspended for now');
  await tap(desk, 'Close the alert');
  await textOn(desk, 'Low rating').waitFor({ state: 'hidden' });
  await tap(desk, 'Closed', 'tab');
  await see(desk, 'Suspended for now');
});
