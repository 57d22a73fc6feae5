import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANNECY, BONNEVAL, CLUSES, COMBLOUX, VAL_DISERE } from '../test/support/spots.js';
import { valueOf } from './support/booking.js';
import { assertAccessible, dialogClosed, fill, see, tap, textOn } from './support/browser.js';
import { inHours, tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const openDesk = async (path = '/?view=list') =>
  world.open(await world.operator(), { width: 1280, height: 860, path });
const gone = (page, text) => textOn(page, text).waitFor({ state: 'hidden' });

test('a new trip appears on the board, and is assigned by road time, reassigned and cancelled', async () => {
  const desk = await openDesk();
  await see(desk, 'No trips here');
  const rider = await world.rider({ name: 'Waiting Rider' });
  const trip = await world.book(rider);
  await tap(desk, /Waiting Rider/);

  await world.driver({ at: ANNECY, name: 'Far Driver' });
  const near = await world.driver({ at: COMBLOUX, name: 'Near Driver' });
  await tap(desk, 'Assign a driver');
  await see(desk, /from where the car is/);
  const listed = await desk.getByRole('radio').allInnerTexts();
  assert.deepEqual(
    listed.map((text) => /\w+ Driver/.exec(text)[0]),
    ['Near Driver', 'Far Driver'],
  );
  await tap(desk, /Far Driver/, 'radio');
  await tap(desk, 'Assign');
  await dialogClosed(desk);
  await see(desk, 'Given to Far Driver');

  await tap(desk, 'Reassign');
  await tap(desk, /Near Driver/, 'radio');
  await tap(desk, 'Assign');
  await dialogClosed(desk);
  await see(desk, 'Given to Near Driver');
  assert.equal((await rider.get(`/trips/${trip.id}`)).driverId, near.id);

  await tap(desk, 'Cancel trip');
  await fill(desk, 'Reason', 'Avalanche warning');
  await tap(desk, 'Cancel trip');
  await see(desk, 'No trips here');
  const { cancelledBy, cancelFee, cancelReason } = await rider.get(`/trips/${trip.id}`);
  assert.deepEqual([cancelledBy, cancelFee, cancelReason], ['operator', 0, 'Avalanche warning']);
});

test('a stuck trip is completed, then refunded in part and in full, never beyond its charge', async () => {
  const rider = await world.rider();
  const { trip } = await tripDrivenTo(world, rider, 'in_progress');
  const desk = await openDesk(`/app/board/${trip.id}`);
  await tap(desk, 'Complete the trip');
  await tap(desk, 'Complete the trip');

  await tap(desk, 'Refund');
  await fill(desk, 'Reason', 'Late pickup');
  await tap(desk, 'Cancel');
  await see(desk, 'Leave without saving?');
  await assertAccessible(desk);
  await tap(desk, 'Keep editing');
  assert.equal(await valueOf(desk, 'Reason'), 'Late pickup');
  await fill(desk, 'Amount in euros', '9000');
  await tap(desk, 'Refund €9,000.00');
  await see(desk, 'can still be refunded');
  await fill(desk, 'Amount in euros', '12,5');
  await tap(desk, 'Refund €12.50');
  await see(desk, '-€12.50');

  await tap(desk, 'Refund');
  await fill(desk, 'Reason', 'Second thoughts');
  await tap(desk, 'Close');
  await tap(desk, 'Leave');
  await tap(desk, 'Refund');
  assert.equal(await valueOf(desk, 'Reason'), '');
  await fill(desk, 'Reason', 'Goodwill');
  await tap(desk, /^Refund €/);
  await dialogClosed(desk);
  await see(desk, 'Goodwill');
  assert.equal((await rider.get(`/trips/${trip.id}`)).payment.refunded, trip.quotedFare);

  const receipt = await world.open(rider, { path: `/app/receipt/${trip.id}` });
  await see(receipt, '-€12.50');
  await gone(receipt, 'Late pickup');
});

test('the board filters by class, text and alert', async () => {
  // Nearer than 72 hours, a trip with no driver would have an alert.
  const scheduledFor = await inHours(world, 120);
  await world.book(await world.rider({ name: 'Sedan Rider' }), { scheduledFor });
  await world.book(await world.rider({ name: 'Van Rider' }), {
    scheduledFor,
    vehicleClass: 'van',
    drop: CLUSES,
  });
  const desk = await openDesk();
  await see(desk, 'Sedan Rider');
  await tap(desk, 'Van', 'checkbox');
  await gone(desk, 'Sedan Rider');
  await see(desk, 'Van Rider');

  await tap(desk, 'Van', 'checkbox');
  await fill(desk, 'Search trips', 'chamonix sedan');
  await gone(desk, 'Van Rider');
  await see(desk, 'Sedan Rider');
  await tap(desk, 'With an alert', 'checkbox');
  await see(desk, 'No trips here');
});

test('a trip driven after its cancellation is an alert that shows its trace until it is closed', async () => {
  const rider = await world.rider({ name: 'Cancelling Rider' });
  const { trip, driver } = await tripDrivenTo(world, rider, 'arrived');
  await rider.post(`/trips/${trip.id}/cancel`, { acceptedFee: 0 });
  await driver.try('POST', `/trips/${trip.id}/status`, { status: 'in_progress' });

  const desk = await openDesk('/app/alerts');
  const traceRead = desk.waitForResponse(
    (answer) => answer.url().endsWith('/trace') && answer.ok(),
  );
  await tap(desk, /Cancelling Rider/);
  await traceRead;
  await tap(desk, 'Close…');
  await fill(desk, 'Note', 'A slip of the thumb');
  await tap(desk, 'Close the alert');
  await gone(desk, 'taps came in after');
});

test('closing a pass flags the trips booked over it, and withdrawing the order clears them', async () => {
  await world.setClock(`${new Date().getFullYear() + 1}-07-15T08:00:00Z`);
  const rider = await world.rider({ name: 'Summer Rider' });
  await world.book(rider, {
    pickup: VAL_DISERE,
    drop: BONNEVAL,
    scheduledFor: await inHours(world, 5),
  });
  const desk = await openDesk('/app/closures');
  await fill(desk, 'Pass, tunnel or resort', 'l iseran');
  await tap(desk, /Iseran/);
  await fill(desk, 'Reason', 'Summer storm');
  await tap(desk, 'Close the road');
  await see(desk, 'Closed: Today, 10:00 – Tomorrow, 10:00');

  await tap(desk, 'Dispatch board');
  await tap(desk, 'List', 'tab');
  await see(desk, 'Road closed');
  await tap(desk, 'Road closures');
  await tap(desk, 'Withdraw');
  await gone(desk, 'Summer storm');
  await tap(desk, 'Dispatch board');
  await tap(desk, 'List', 'tab');
  await see(desk, 'Summer Rider');
  await gone(desk, 'Road closed');
});
