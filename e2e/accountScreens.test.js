import { test } from 'node:test';
import { GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import { assertAccessible, assertFits, see, shot } from './support/browser.js';
import { inHours, tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const LOOKS = [
  ['en', { language: 'en', width: 360, height: 740 }],
  ['fr-large', { language: 'fr', width: 360, height: 740, largeText: true }],
];
const CHALET = { ...MEGEVE, address: '1245 Route du Mont d’Arbois, Megève' };

async function busyRider() {
  const rider = await world.rider({ name: 'Anne-Charlotte de Montmélian' });
  const journey = { pickup: CHALET, drop: GENEVA_AIRPORT, skis: true };
  const { trip } = await tripDrivenTo(world, rider, 'completed', journey);
  const upcoming = await world.book(rider, { ...journey, scheduledFor: await inHours(world, 20) });
  await rider.post('/places', { label: 'Chalet', ...CHALET });
  const thread = await rider.post('/threads', {
    subject: 'Ski boots left in the car',
    body: 'A black bag, probably in the boot.',
    tripId: trip.id,
  });
  const operator = await world.operator();
  await operator.post(`/threads/${thread.id}/messages`, { body: 'The driver has them.' });
  return { rider, operator, trip, upcoming, thread };
}

/** Opens each `[name, path, text]`, waits for the text, and checks and photographs the screen. */
async function tour(person, [look, options], stops) {
  const page = await world.open(person, { ...options, path: stops[0][1] });
  for (const [name, path, text] of stops) {
    // The app follows the browser's address, which is quicker than loading it again.
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await see(page, text);
    await shot(page, `${name}-${look}`);
    await assertFits(page);
    await assertAccessible(page);
  }
}

for (const look of LOOKS) {
  test(`the rider's account screens fit 360 px and are accessible (${look[0]})`, async () => {
    const { rider, trip, thread } = await busyRider();
    await tour(null, look, [['welcome', '/', 'Mountain Ride']]);
    await tour(rider, look, [
      ['trips', '/app/trips', 'Geneva airport'],
      ['receipt', `/app/receipt/${trip.id}`, 'Total'],
      ['places', '/app/places', 'Chalet'],
      ['support', '/app/support', 'Ski boots'],
      ['thread', `/app/support/${thread.id}`, 'A black bag'],
      ['new-thread', '/app/write', /Which trip|De quelle course/],
      ['profile', '/app/profile', rider.email],
      ['about', '/app/about', 'OpenMapTiles, BANO'],
    ]);
  });
}

for (const look of [...LOOKS, ['desktop', { width: 1280, height: 800 }]]) {
  test(`the operator's screens fit and are accessible (${look[0]})`, async () => {
    const { operator, upcoming } = await busyRider();
    await world.driver({ approved: false, name: 'Jean-Baptiste Dupraz' });
    await tour(operator, look, [
      ['board', '/?view=list', 'Anne-Charlotte'],
      ['board-trip', `/app/board/${upcoming.id}`, 'LX1234'],
      ['inbox', '/app/inbox', 'Ski boots'],
      ['approvals', '/app/approvals', 'VTC-0001'],
      ['closures', '/app/closures', /Usually|en temps normal|habituelle/],
    ]);
  });
}
