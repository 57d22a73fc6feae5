import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, msBetween } from '#rules/time.js';
import { MEGEVE } from '../test/support/spots.js';
import { MORNING } from './support/booking.js';
import { see, tap, textOn } from './support/browser.js';
import { driveTo, loseSignal, openEnRoute, openOnline } from './support/driving.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const readOnBoard = async (id) => (await world.operator()).get(`/board/${id}`);

const savedOnPhone = (page, words) =>
  page.waitForFunction(
    (wanted) =>
      Object.values(localStorage).some((saved) => wanted.every((word) => saved.includes(word))),
    words,
  );

test('taps made offline survive a restart, and arrive once, in order, with their own times', async () => {
  const { page, id, readTrip, reaches } = await openEnRoute(world);
  await savedOnPhone(page, ['Alice Martin', 'registerNumber']);
  const regainSignal = await loseSignal(page);
  await driveTo(page, MEGEVE);
  await tap(page, 'Arrived');
  await tap(page, 'Start trip');
  await see(page, '2 steps saved on this phone');

  await page.goto(world.webUrl);
  await see(page, 'Rider on board');
  await tap(page, 'Complete');
  await tap(page, 'At the drop-off: the position is wrong');
  await see(page, '3 steps saved on this phone');
  assert.equal((await readTrip()).status, 'driver_en_route');

  await world.advance(30 * 60);
  await regainSignal();
  await reaches('completed');
  await see(page, 'You earned');
  const { history, payment, quotedFare } = await readOnBoard(id);
  const taps = history.slice(-4);
  assert.deepEqual(
    taps.map(({ status }) => status),
    ['driver_en_route', 'arrived', 'in_progress', 'completed'],
  );
  for (const { status, at } of taps)
    assert.ok(msBetween(MORNING, at) < 5 * MINUTE, `${status} ${at}`);
  assert.equal(payment.charged, quotedFare);
});

test('the proof of booking opens with no signal, after a restart', async () => {
  const { rider, page } = await openEnRoute(world);
  await savedOnPhone(page, ['Alice Martin', 'registerNumber']);
  await loseSignal(page);
  await page.reload();
  await tap(page, 'Proof of booking');

  const { company } = await rider.get('/service');
  const proof = await page.getByRole('dialog', { name: 'Proof of booking' }).innerText();
  const { name, contact, registerNumber, siren } = company;
  const facts = [
    name,
    contact,
    registerNumber,
    siren,
    'Alice Martin',
    '+33 6 12 34 56 78',
    'Megève',
  ];
  for (const fact of facts) assert.ok(proof.includes(fact), fact);
  assert.match(proof, /Booked on\s+10 Feb 2027, 10:00\s+Pickup time\s+10 Feb 2027, 10:0\d/);
});

test('a trip cancelled meanwhile: the driver is told, the operator sees it, and the queue moves on', async () => {
  const { rider, page, id } = await openEnRoute(world);
  const regainSignal = await loseSignal(page);
  await driveTo(page, MEGEVE);
  await tap(page, 'Arrived');
  await tap(page, 'Start trip');
  await see(page, '2 steps saved on this phone');
  await rider.post(`/trips/${id}/cancel`, {});

  await regainSignal();
  await see(page, 'our team has been told');
  await tap(page, 'Understood');
  assert.equal((await readOnBoard(id)).hasUnrecordedRide, true);
  await see(page, 'Finish the ride as usual');
  await tap(page, 'Complete');
  await tap(page, 'The rider got out here');
  await see(page, 'Our team has your ride');

  await tap(page, 'Back to home');
  const next = await world.book(rider);
  await tap(page, 'Accept');
  const answered = page.waitForResponse(
    (response) => response.url().endsWith(`${next.id}/status`) && response.status() === 200,
  );
  await tap(page, 'On my way');
  await answered;
});

test('a driver is warned when no position has gone out lately, until one does', async () => {
  const { page } = await openOnline(world);
  await see(page, 'only while this page stays open');
  const regainSignal = await loseSignal(page);
  // Positions go one at a time, so none is still on its way once one has failed.
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/presence'));
  await page.clock.setSystemTime(Date.now() + MINUTE);
  await see(page, 'Your position is not getting through');
  await regainSignal();
  await textOn(page, 'Your position is not getting through').waitFor({ state: 'hidden' });
});
