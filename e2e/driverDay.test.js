import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { eventually } from '../test/support/eventually.js';
import { CHAMONIX, COMBLOUX, GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import { MORNING } from './support/booking.js';
import { dialogClosed, fill, openFromMenu, see, tap } from './support/browser.js';
import { check, driveTo, offerCard, openOnline, switchOn } from './support/driving.js';
import { tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const PAPERS = { licence: '2031-05-01', professionalCard: '2030-01-31', insurance: '2028-01-01' };
const thursday = (clock) => new Date(`2027-02-11T${clock}+01:00`).toISOString();
const setTime = (page, label, time) => page.getByLabel(label, { exact: true }).fill(time);

test('a day out: the offer covers a dialog, and its stops are driven on a link that answers 500', async () => {
  const { rider, page } = await openOnline(world);
  await tap(page, 'Enter the dates');
  await fill(page, 'Insurance: valid until', '1/3/27');
  const first = await world.book(rider);
  await tap(page, 'Decline');
  await rider.post(`/trips/${first.id}/cancel`, {});
  await tap(page, 'Save');
  await dialogClosed(page);

  const { id } = await world.book(rider, {
    pickup: COMBLOUX,
    drop: COMBLOUX,
    stops: [{ ...MEGEVE, stayMin: 90 }],
    passengers: 3,
    childSeats: { infant: 1, booster: 1 },
    note: 'Ring twice.',
  });
  for (const fact of ['Bring 1 infant seat, 1 booster', 'Ring twice.', /^Megève · 1\sh\s30$/])
    await offerCard(page).getByText(fact).waitFor();
  await tap(page, 'Accept');
  await check(page, 'before-leaving', 'Ring twice.');

  const fail = (route) => route.fulfill({ status: 500, json: { code: 'server_error' } });
  await page.route(/\/(status|stops|presence)$/, fail);
  for (const step of ['On my way', 'Arrived', 'Start trip']) await tap(page, step);
  await check(page, 'unsent', '3 steps saved on this phone');
  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await tap(page, 'Open in navigation app');
  const link = new URL(await (await page.waitForFunction(() => window.opened)).jsonValue());
  assert.equal(link.searchParams.get('destination'), `${MEGEVE.lat},${MEGEVE.lng}`);
  await driveTo(page, MEGEVE);
  await tap(page, 'Arrived at stop 1');
  await see(page, /^Wait until 11:3\d$/);
  await tap(page, 'Leave stop 1');
  await driveTo(page, COMBLOUX);
  await tap(page, 'Complete');
  await see(page, 'Completed, but not sent yet');

  await tap(page, 'Back to home');
  await page.clock.setSystemTime(Date.now() + MINUTE);
  await see(page, 'This phone cannot reach us');
  await see(page, 'Insurance: last day 1 Mar 2027');
  await openFromMenu(page, 'Profile');
  await tap(page, 'Sign out');
  await check(page, 'sign-out', '6 steps have not reached us');
  await page.unrouteAll();
  await eventually(async () => (await rider.get(`/trips/${id}`)).status === 'completed');
  assert.ok((await rider.get(`/trips/${id}`)).stops[0].leftAt);
});

test('an applicant keeps their receipts and is asked before withdrawing, and a suspension shows', async () => {
  await world.setClock(MORNING);
  const rider = await world.rider();
  const { driver } = await tripDrivenTo(world, rider, 'completed');
  await rider.post('/threads', { subject: 'A lost glove', body: 'On the back seat.' });
  const { vehicle } = await driver.get('/me');
  await rider.post('/me/driver-application', { licenceNumber: 'VTC-2', vehicle, papers: PAPERS });
  const page = await world.open(rider);
  await tap(page, 'Withdraw and book rides instead');
  await see(page, 'Withdraw your application?');
  await tap(page, 'Cancel');
  await page.goto(`${world.webUrl}/app/support`);
  await see(page, 'A lost glove');
  await page.goto(`${world.webUrl}/app/trips`);
  await tap(page, /Megève/);
  await see(page, 'VAT');

  const operator = await world.operator();
  await operator.post(`/drivers/${rider.id}/approval`, { approved: true });
  await page.goto(`${world.webUrl}/app/profile`);
  await tap(page, 'Licence and vehicle');
  await check(page, 'application', 'You stay approved');
  await tap(page, 'Send application');
  await see(page, 'Start receiving offers');
  await operator.post(`/drivers/${rider.id}/suspension`, { suspended: true });
  await check(page, 'suspended', 'You get no trips for now');
});

test('a driver enters a week, confirms a day, is kept from losing it, and meets a late flight', async () => {
  await world.setClock(MORNING);
  const rider = await world.rider({ name: 'Hôtel du Mont-Blanc' });
  const driver = await world.driver();
  await driver.patch('/me/papers', PAPERS);
  const page = await world.open(driver, { position: MEGEVE });
  await openFromMenu(page, 'Shifts');
  await tap(page, 'Set the usual week');
  await tap(page, /^Choose the base/);
  await fill(page, 'Address, hotel or resort', 'megeve');
  await page
    .getByRole('button', { name: /^Megève/ })
    .first()
    .click();
  for (const day of ['Wednesday', 'Thursday', 'Saturday']) await tap(page, day, 'checkbox');
  await setTime(page, 'Hours: from', '21:00');
  await see(page, /A shift lasts at most 13\sh/);
  await setTime(page, 'Hours: until', '10:00');
  await check(page, 'week', 'into the next day');
  await tap(page, 'Save');
  await tap(page, /^Sat,? 13 Feb/);
  await tap(page, 'Save');
  await dialogClosed(page);
  await check(page, 'shifts', 'Day off');

  const landing = await world.book(rider, {
    pickup: GENEVA_AIRPORT,
    drop: MEGEVE,
    scheduledFor: thursday('00:30'),
    flightNumber: 'LX1234',
    passengers: 3,
    childSeats: { child: 1 },
    passenger: { name: 'Anna Lindqvist', phone: '+46701234567' },
  });
  const early = await world.book(rider, { scheduledFor: thursday('06:00') });
  await world.book(rider, { pickup: CHAMONIX, drop: MEGEVE, scheduledFor: thursday('08:00') });
  await world.advance(20 * 60);
  await tap(page, /^Today/);
  await check(page, 'day-off', '3 trips would go to another driver');
  await tap(page, 'Cancel');
  await tap(page, 'Close');
  await tap(page, /^3 trips to confirm/);
  await check(page, 'days', /^Leave at 2\d:\d\d, the evening before · .* empty$/);
  await tap(page, 'Decline the 08:00 trip');
  await tap(page, 'Decline the trip');
  await tap(page, 'Confirm 2 trips');
  await see(page, 'Confirmed');
  await tap(page, 'Close');

  const { onlineBy, leaveAt } = (await driver.get('/me/days')).next;
  await world.setClock(new Date(Date.parse(onlineBy) - 5 * MINUTE));
  await page.reload();
  await check(page, 'next', /^Go online by 2\d:\d\d$/);
  await see(page, 'Today, the evening before');
  await switchOn(page);
  await tap(page, 'Online', 'switch');
  await see(page, 'Go offline, and lose your 00:30 trip?');
  await tap(page, 'Stay online');

  await page.goto(`${world.webUrl}/app/drive/${early.id}`);
  await tap(page, 'Give up the trip');
  await tap(page, 'Vehicle problem', 'radio');
  await tap(page, 'Give up the trip');
  await see(page, 'This trip is no longer yours');
  assert.equal((await rider.get(`/trips/${early.id}`)).status, 'scheduled');
  await tap(page, 'Back to home');

  await page.getByTestId('next-departure').click();
  await check(page, 'reserved', 'Bring 1 child seat');
  await tap(page, 'On my way');
  await see(page, /^Pickup in/);
  await world.setClock(leaveAt);
  await rider.post(`/trips/${landing.id}/delay`, { scheduledFor: thursday('01:15') });
  await check(page, 'delayed', 'The flight is late: carry on');
  await world.setClock(thursday('01:20'));
  await driveTo(page, GENEVA_AIRPORT);
  await eventually(async () => (await driver.get('/presence')).lat === GENEVA_AIRPORT.lat);
  await tap(page, 'Arrived');
  await check(page, 'waiting', /^Free waiting until 02:2\d$/);
  await see(page, 'Booked pickup: Today, 01:15');
  await tap(page, 'Show the name sign');
  await page.getByRole('heading', { name: 'Anna Lindqvist' }).waitFor();
  await check(page, 'sign', 'Lindqvist');
  await tap(page, 'Close');

  await world.advance(65 * 60);
  await tap(page, 'The rider has not come');
  await tap(page, 'Declare a no-show');
  await see(page, 'The rider did not come');
});
