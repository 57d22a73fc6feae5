import { test } from 'node:test';
import { COMBLOUX, GENEVA_AIRPORT, MEGEVE } from '../test/support/spots.js';
import { MORNING } from './support/booking.js';
import { see, tap } from './support/browser.js';
import { check, moveTo } from './support/driving.js';
import { inHours, tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const SMALL_PHONE = { language: 'fr', width: 360, height: 700, largeText: true };
const CHALET = { ...MEGEVE, address: '70 Rue Monseigneur Conseil, 74120 Megève' };

test('the driver’s screens fit a small phone in French with large text, and are accessible', async () => {
  await world.setClock(MORNING);
  const operator = await world.operator();
  const rider = await world.rider({ name: 'Charlotte Vandenberghe-Smith' });
  const driver = await world.driver({ approved: false });
  const page = await world.open(driver, SMALL_PHONE);
  await check(page, 'pending', 'En attente de validation');

  await operator.post(`/drivers/${driver.id}/approval`, { approved: true });
  await check(page, 'home', 'Pas encore de course');
  await tap(page, 'En ligne', 'switch');
  await check(page, 'location', 'Partagez votre position');
  await page.context().grantPermissions(['geolocation']);
  await moveTo(page, COMBLOUX);
  await tap(page, 'Continuer');
  await check(page, 'online', 'Vous êtes en ligne');

  await world.book(rider, { pickup: CHALET, drop: GENEVA_AIRPORT, skis: true, note: 'Sonnez.' });
  await check(page, 'offer', 'Nouvelle offre de course');
  await tap(page, 'Accepter');
  await tap(page, 'Je suis en route');
  await check(page, 'en-route', /^Sur place dans \d/);
  await tap(page, 'Justificatif de réservation');
  await check(page, 'proof', 'Registre VTC');
  await tap(page, 'Fermer');
  await tap(page, 'Annuler la course');
  await check(page, 'cancel', 'Route bloquée');
  await tap(page, 'Garder la course');
  await tap(page, 'Je suis sur place');
  await tap(page, 'Oui, la position est fausse');
  await check(page, 'away', 'Nous ne vous voyons pas sur place');
  await tap(page, 'Démarrer la course');
  await tap(page, 'Oui, démarrer la course');
  await check(page, 'on-trip', /^Arrivée dans/);
  await tap(page, 'Terminer la course');
  await check(page, 'doubt', 'Le prix dépend de votre réponse');
  await tap(page, 'Le client est descendu ici');
  await check(page, 'completed', 'Votre gain');
});

test('earnings are listed by week, with their totals', async () => {
  await world.setClock(MORNING);
  const rider = await world.rider();
  const { driver, trip } = await tripDrivenTo(world, rider, 'completed');
  await world.setClock(await inHours(world, 7 * 24));
  let total = 0;
  for (const drop of [GENEVA_AIRPORT, COMBLOUX]) {
    await driver.ping();
    await world.book(rider, { pickup: CHALET, drop });
    total += (await driver.driveTo(await driver.accept())).finalFare;
    await world.advance(24 * 3600);
  }

  const page = await world.open(driver, { ...SMALL_PHONE, path: '/app/earnings' });
  await see(page, new RegExp(`Cette semaine${total / 100}\\s€2 courses`));
  await check(
    page,
    'earnings',
    new RegExp(`8 févr. – 14 févr. 2027${trip.finalFare / 100}\\s€1 course`),
  );
});
