import { eventually } from '../../test/support/eventually.js';
import { COMBLOUX } from '../../test/support/spots.js';
import { MORNING } from './booking.js';
import { assertAccessible, assertFits, see, shot, tap } from './browser.js';

export const offerCard = (page) => page.getByRole('dialog', { name: 'New trip offer' });

export const moveTo = (page, { lat, lng }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng });

/** Moves the phone, and waits until the page has been told. */
export async function driveTo(page, point) {
  await page.evaluate(() =>
    navigator.geolocation.watchPosition(({ coords }) => (window.latitude = coords.latitude)),
  );
  await moveTo(page, point);
  await page.waitForFunction((lat) => window.latitude === lat, point.lat);
}

export async function check(page, name, text) {
  await see(page, text);
  await shot(page, `driver-${name}`);
  await assertAccessible(page);
  await assertFits(page);
}

/** Taps the switch, and waits until the server knows where the car is. */
export async function switchOn(page) {
  const posted = page.waitForResponse(
    (response) => response.url().endsWith('/presence') && response.request().method() === 'POST',
  );
  await page.getByRole('switch').click();
  await posted;
}

/** A person online in Combloux, and a rider who has not booked yet. */
export async function openOnline(world, phone) {
  await world.setClock(MORNING);
  const rider = await world.rider({ name: 'Alice Martin' });
  const driver = await world.driver({ name: 'Marc Favre' });
  const page = await world.open(driver, { position: COMBLOUX, ...phone });
  await switchOn(page);
  return { rider, driver, page };
}

/** The same, on the way to a pickup. */
export async function openEnRoute(world, booking) {
  const people = await openOnline(world);
  const { id } = await world.book(people.rider, booking);
  const readTrip = () => people.rider.get(`/trips/${id}`);
  const reaches = (status) => eventually(async () => (await readTrip()).status === status);
  await tap(people.page, 'Accept');
  await tap(people.page, 'On my way');
  await reaches('driver_en_route');
  await see(people.page, /Pickup in \d+/);
  return { ...people, id, readTrip, reaches };
}

/** Cuts the app off from the API, while its page can still be loaded. Answers the way back. */
export async function loseSignal(page) {
  const cut = (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.fallback();
  await page.route('**', cut);
  return () => page.unroute('**', cut);
}
