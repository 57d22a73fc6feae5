import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GOOD_CARD } from '../test/support/people.js';
import { COMBLOUX, GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import {
  BOOK,
  button,
  chooseChalet,
  euros,
  GENEVA_TILE,
  MORNING,
  openHome,
  seeFares,
  setClockField,
  upcomingOf,
  valueOf,
} from './support/booking.js';
import { dialogClosed, fill, see, tap, textOn } from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const iso = (time) => new Date(time).toISOString();

async function openBooked(scheduledFor) {
  await world.setClock(MORNING);
  const rider = await world.rider();
  const trip = await world.book(rider, { pickup: GENEVA_AIRPORT, drop: MEGEVE, scheduledFor });
  const page = await world.open(rider, { path: `/app/booked/${trip.id}` });
  await see(page, 'Booking confirmed');
  return { rider, trip, page, reread: () => rider.get(`/trips/${trip.id}`) };
}

test('a trip 20 minutes ahead is refused, as are one past 90 days and a time that never comes', async () => {
  const { page } = await openHome(world);
  await chooseChalet(page);
  await tap(page, 'Schedule', 'tab');
  for (const [clock, refusal] of [
    [{ time: '10:20' }, 'at least 30 minutes ahead'],
    [{ day: '2027-05-12' }, 'at most 90 days ahead'],
    [{ day: '2027-03-28', time: '02:30' }, 'the clocks go forward that night'],
  ]) {
    await setClockField(page, 'Pickup time', clock);
    await see(page, refusal);
    assert.ok(await button(page, 'Continue').isDisabled());
  }
  await setClockField(page, 'Pickup time', { day: '2027-02-10', time: '10:45' });
  await seeFares(page);
  await tap(page, 'Continue');
  await see(page, 'Half the fare is due, as the pickup is less than 2 hours away.');
});

test("a phone on London's time schedules in Alpine time, and says so", async () => {
  const { rider, page } = await openHome(world, { timezone: 'Europe/London' });
  await chooseChalet(page);
  await tap(page, 'Schedule', 'tab');
  await setClockField(page, 'Pickup time', { day: '2027-02-13', time: '22:00' });
  await see(page, 'Alpine time. That is 21:00 on your phone’s clock.');
  await seeFares(page);
  await tap(page, 'Continue');
  await see(page, /Until 2 hours before the pickup \(Sat 13 Feb, 20:00\)/);
  await tap(page, BOOK);
  await see(page, 'Booking confirmed');
  await see(page, 'Sat 13 Feb, 22:00 (Alpine time)');
  const [trip] = await upcomingOf(rider);
  assert.deepEqual([trip.scheduledFor, trip.night], [iso('2027-02-13T22:00+01:00'), true]);
  await tap(page, 'Done');
  await button(page, /Sat 13 Feb, 22:00 \(Alpine time\).*To Chamonix/).waitFor();
});

test('given the time to be at the airport, the pickup is proposed with its margins', async () => {
  const { rider, page } = await openHome(world);
  await tap(page, GENEVA_TILE);
  await fill(page, 'Flight number', 'LX1234');
  await tap(page, 'Schedule', 'tab');
  await tap(page, /^Plan around my flight/, 'switch');
  await setClockField(page, 'Be at the airport by', { time: '11:00' });
  await see(page, 'The earliest arrival is');
  await tap(page, /^Choose: Today/);
  await see(page, /^Pickup: Today, 10:35/);
  await setClockField(page, 'Be at the airport by', { day: '2027-02-13', time: '07:30' });
  await see(page, 'At that hour, the night rate applies.');
  await setClockField(page, 'Be at the airport by', { day: '2027-02-13', time: '12:00' });
  await see(page, /on the road.*for snow.*for the border.*for Saturday traffic/);
  const proposed = (await textOn(page, /^Pickup: Sat 13 Feb/).innerText()).slice(-5);
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'Booking confirmed');
  const [trip] = await upcomingOf(rider);
  assert.equal(trip.scheduledFor, iso(`2027-02-13T${proposed}+01:00`));
  const minutesAllowed = (new Date('2027-02-13T12:00+01:00') - new Date(trip.scheduledFor)) / 60000;
  assert.ok(minutesAllowed > trip.durationMin + 15);
});

test('a trip moved into the night shows its new fare first, and the hold follows it', async () => {
  const { trip, page, reread } = await openBooked('2027-02-11T21:30:00+01:00');
  await see(page, 'Where your driver meets you');
  await tap(page, /^Change the trip/);
  await setClockField(page, 'Pickup time', { time: '22:30' });
  await see(page, 'The night rate applies');
  await fill(page, 'Flight number', 'ba 738');
  assert.equal((await reread()).payment.held, trip.quotedFare);
  const shown = await button(page, /^Save · /).innerText();
  await tap(page, /^Save · /);
  await see(page, 'Your trip has been changed');
  await see(page, 'Tomorrow, 22:30');
  const moved = await reread();
  assert.ok(moved.quotedFare > trip.quotedFare);
  assert.equal(shown, `Save · ${euros(moved.quotedFare)}`);
  assert.deepEqual([moved.flightNumber, moved.payment.held], ['BA738', moved.quotedFare]);
});

test('a trip moved in its last two hours warns that it keeps the fee, and cancels with it', async () => {
  const { trip, page, reread } = await openBooked('2027-02-10T11:00:00+01:00');
  const fee = euros(trip.quotedFare / 2).replace('.5', '.50');
  await tap(page, /^Change the trip/);
  await setClockField(page, 'Pickup time', { time: '16:00' });
  await see(page, `keeps its cancellation fee of ${fee}`);
  await tap(page, 'Save');
  await see(page, 'Today, 16:00');
  await see(page, `Cancelling costs ${fee}`);
  await tap(page, 'Cancel trip');
  await tap(page, /^Cancel and pay/);
  await page.waitForURL(/receipt/);
  assert.equal((await reread()).cancelFee, trip.quotedFare / 2);
});

test('the return of an airport transfer is proposed a week later, with a new flight', async () => {
  const { rider, page } = await openBooked('2027-02-13T15:00:00+01:00');
  await tap(page, 'Book the return');
  await see(page, 'Sat 20 Feb');
  assert.equal(await valueOf(page, 'Flight number'), '');
  await fill(page, 'Flight number', 'LX4321');
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await see(page, 'LX4321');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  const [, back] = await upcomingOf(rider);
  assert.deepEqual([back.pickupAddress, back.dropAddress], ['Megève', 'Geneva airport']);
  assert.equal(back.scheduledFor, iso('2027-02-20T10:00+01:00'));
});

test('a driver assigned ahead shows on the booked trip', async () => {
  const { trip, page } = await openBooked('2027-02-10T18:00:00+01:00');
  const driver = await world.driver({ name: 'Marc Favre', at: COMBLOUX });
  await (await world.operator()).post(`/trips/${trip.id}/assign`, { driverId: driver.id });
  await see(page, 'Your driver has confirmed');
  await see(page, 'Marc Favre');
  await see(page, 'AB-123-CD');
});

test('a trip whose hold was not renewed asks for another card', async () => {
  const { rider, trip, page, reread } = await openBooked('2027-02-12T09:00:00+01:00');
  await rider.post('/cards', { ...GOOD_CARD, number: '5555 5555 5555 4444' });
  // The stand-in's bank never declines a renewal, so the trip's flag is raised on its way here.
  await page.route(`**/trips/${trip.id}`, async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, needsCard: json.card.last4 === '4242' } });
  });
  await page.reload();
  await see(page, 'This trip needs another card');
  await tap(page, 'Choose a card');
  await tap(page, /^Mastercard/, 'radio');
  await tap(page, `Hold ${euros(trip.quotedFare)}`);
  await dialogClosed(page);
  await page.getByText('This trip needs another card').last().waitFor({ state: 'hidden' });
  const { card, payment } = await reread();
  assert.deepEqual([card.last4, payment.held], ['4444', trip.quotedFare]);
});
