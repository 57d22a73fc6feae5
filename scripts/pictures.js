// Retakes the README's pictures from the demo, on a Saturday morning in February. Needs Chromium.
import { fileURLToPath } from 'node:url';
import { greatest } from 'd3-array';
import { openSession } from '#server/accounts/sessions.js';
import { DEMO_OPERATOR } from '#server/simulated/demo/cast.js';
import { stageDemo } from '#server/simulated/demo/index.js';
import { GENEVA_TILE, seeFares } from '../e2e/support/booking.js';
import { launchBrowser, openPhone, see, tap } from '../e2e/support/browser.js';
import { createClient } from '../test/support/people.js';
import { MEGEVE } from '../test/support/spots.js';
import { createWorld } from '../test/support/world.js';
import { buildWebIfNeeded } from './buildWeb.js';

const DATE = '2027-02-13';
const NOW = new Date(`${DATE}T11:20:00+01:00`);
const PHONE = { width: 390, height: 800 };
const DESKTOP = { width: 1440, height: 900 };
const SCALE = 1.25;
const GAP = 16;
/** For the map's tiles to be drawn. */
const SETTLING_MS = 4000;

buildWebIfNeeded();
const world = await createWorld({ settings: { simulatedDrivers: true } });
const [baseUrl, browser] = await Promise.all([world.listen(), launchBrowser()]);

async function signIn(userId) {
  const client = createClient(world.send, await openSession(world.service, userId));
  return { ...client, user: await client.patch('/me', { language: 'en' }) };
}

/** A picture of the app at `path` as one person sees it, once `prepare(page)` is done. */
async function capture({ token, user }, path, prepare, device = PHONE) {
  const stored = Object.entries({ sessionToken: token, user: JSON.stringify(user) });
  const localStorage = stored.map(([name, value]) => ({ name, value }));
  const storage = { origin: baseUrl, localStorage };
  const context = await openPhone(browser, storage, { ...device, scale: SCALE });
  const page = await context.newPage();
  await page.clock.setSystemTime(NOW);
  await page.goto(baseUrl + path);
  await prepare(page);
  await page.waitForTimeout(SETTLING_MS);
  const png = await page.screenshot({ animations: 'disabled' });
  await context.close();
  return `<img width="${device.width}" src="data:image/png;base64,${png.toString('base64')}">`;
}

async function saveSideBySide(name, images) {
  const page = await browser.newPage({ deviceScaleFactor: SCALE });
  const style = `display: flex; width: max-content; gap: ${GAP}px; padding: ${GAP}px; background: #e5e7eb`;
  await page.setContent(`<main style="${style}">${images.join('')}</main>`);
  const path = fileURLToPath(new URL(`../docs/images/${name}.png`, import.meta.url));
  await page.locator('main').screenshot({ path });
}

const showing = (text) => (page) => see(page, text);

async function askForFares(page) {
  await page.getByRole('button', { name: /^Pickup .*Megève/i }).waitFor();
  await tap(page, GENEVA_TILE);
  await seeFares(page);
}

async function pictureRiders(desk, drivers) {
  const lines = drivers.flatMap(({ legs }) => legs.map(({ trip }) => trip));
  async function ofTrip(screen, isWanted, text) {
    const latest = greatest(lines.filter(isWanted), ({ pickupAt }) => pickupAt);
    const trip = await desk.get(`/trips/${latest.id}`);
    return capture(await signIn(trip.riderId), `/app/${screen}/${trip.id}`, showing(text));
  }
  const transferThatIs = (wanted) => (trip) =>
    trip.status === wanted && trip.flightNumber && trip.vehicleClass === 'van';
  const newcomer = await signIn((await world.rider({ name: 'Demo rider' })).id);
  await saveSideBySide('rider', [
    await capture(newcomer, '/', askForFares, { ...PHONE, position: MEGEVE }),
    await ofTrip('booked', transferThatIs('scheduled'), /^SIM-/),
    await ofTrip('live', transferThatIs('in_progress'), /^SIM-/),
    await ofTrip('receipt', transferThatIs('completed'), 'Trip completed'),
  ]);
}

async function pictureStaff(desk, drivers) {
  const tripsToCome = ({ legs }) => legs.filter(({ status }) => status === 'confirmed').length;
  const driver = await signIn(greatest(drivers, tripsToCome).id);
  await saveSideBySide('staff', [
    await capture(driver, '/app/days', showing(/^Leave at/), { ...PHONE, height: DESKTOP.height }),
    await capture(desk, '/', showing(driver.user.name), DESKTOP),
  ]);
}

try {
  await stageDemo({ service: world.service, baseUrl }, NOW);
  const desk = await signIn((await world.signIn(DEMO_OPERATOR)).id);
  const { drivers } = await desk.get(`/timeline?date=${DATE}`);
  await pictureStaff(desk, drivers);
  await pictureRiders(desk, drivers);
} finally {
  await browser.close();
  await world.close();
}
