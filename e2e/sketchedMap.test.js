// A browser with no WebGL gets the same map as a phone with no Mapbox token.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '#rules/geo.js';
import { eventually } from '../test/support/eventually.js';
import { loseWebGl, see, shot, tap } from './support/browser.js';
import { drawnCar, startRide } from './support/ride.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const groundOn = (page) => page.getByTestId('map-ground').last();

test('without WebGL the base map lies under the trip, and yields to a drag', async () => {
  const page = await (await startRide(world)).watch();
  await loseWebGl(page);
  await page.reload();
  await see(page, /Pickup in \d+/);
  const town = groundOn(page).getByText('Megève', { exact: true }).last();
  const pin = page.getByTestId('map-pickup').last();
  const nameIsAtPin = async () => {
    const [a, b] = await Promise.all([town, pin].map((part) => part.boundingBox()));
    const gap = (start, length) => a[start] + a[length] / 2 - b[start] - b[length] / 2;
    return Math.hypot(gap('x', 'width'), gap('y', 'height')) < 30;
  };
  await eventually(nameIsAtPin);
  await see(page, /OpenStreetMap/);
  await shot(page, 'live-sketched');

  const before = await pin.boundingBox();
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(180, 240, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Recentre the map' }).waitFor();
  await eventually(async () => (await pin.boundingBox()).x > before.x + 60);
  await eventually(nameIsAtPin);
});

test('without WebGL a tap on the map still places a car', async () => {
  const driver = await world.driver();
  const page = await world.open(driver);
  await loseWebGl(page);
  await page.reload();
  await tap(page, 'Online', 'switch');
  await tap(page, 'Continue');
  await tap(page, 'Place my car on the map instead');
  await groundOn(page).waitFor();
  await page.getByTestId('map').click({ position: { x: 195, y: 200 } });
  await see(page, 'You are online');
  await eventually(async () => (await driver.get('/presence')).online);
  assert.ok(metresBetween(await driver.get('/presence'), await drawnCar(page)) < 10);
});
