import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { hasEnded, nextDriverStep } from '#rules/tripStates.js';
import { createClient, createPeople } from './people.js';
import { COMBLOUX } from './spots.js';

const [RIDERS, DRIVERS] = [8, 12];
const PAUSE_MS = 400;
const MAX_TRIES = 300;
/** The clock is real, so drivers set off long before a booked time, and a rider with no car gives up. */
const LEADS_MIN = [45, 180, 320];

/** Riders and drivers who keep going as the app does: a call with no answer is sent again, anywhere. */
export async function startTraffic(instances, { pick, chance }) {
  const confirmed = new Set();
  let [booking, driving, retries] = [true, true, 0];

  async function send(request) {
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      const answer = await pick(instances)
        .send(request)
        .catch(() => null);
      if (answer?.status < 500) return answer;
      retries += 1;
      await sleep(100);
    }
    throw new Error(`No instance answers ${request.url}`);
  }
  const persistent = (person) => ({ ...person, ...createClient(send, person.token) });
  const { bookingFor } = createPeople(send);

  async function ride(rider) {
    while (booking) {
      const scheduledFor = chance(0.4) ? after(Date.now(), pick(LEADS_MIN) * MINUTE) : undefined;
      let trip = await rider.post('/trips', await bookingFor(rider, { scheduledFor }), {
        'idempotency-key': randomUUID(),
      });
      confirmed.add(trip.id);
      while (!hasEnded(trip.status)) {
        await sleep(PAUSE_MS);
        if (chance(trip.standing?.startsWith('no_') ? 0.3 : 0.03))
          await rider.try('POST', `/trips/${trip.id}/cancel`);
        trip = await rider.get(`/trips/${trip.id}`);
      }
    }
  }

  async function renewShift(driver) {
    for (const { id } of (await driver.get('/shifts')).shifts)
      await driver.try('DELETE', `/shifts/${id}`);
    const shift = { from: new Date(), to: after(Date.now(), 12 * HOUR), base: COMBLOUX };
    await driver.try('POST', '/shifts', shift, { 'idempotency-key': randomUUID() });
  }

  async function answerReservations(driver) {
    for (const { id, status } of (await driver.get('/reservations')).reservations) {
      if (status === 'proposed')
        await driver.try('POST', `/reservations/${id}/${chance(0.8) ? 'confirm' : 'decline'}`);
    }
  }

  async function drive(driver) {
    await renewShift(driver);
    while (driving) {
      if (chance(0.02)) await renewShift(driver);
      await sleep(PAUSE_MS);
      const { offers } = await driver.post('/presence', {
        online: true,
        lat: COMBLOUX.lat,
        lng: COMBLOUX.lng,
        heading: 0,
      });
      if (offers[0])
        await driver.try('POST', `/offers/${offers[0].id}/${chance(0.9) ? 'accept' : 'decline'}`);
      if (chance(0.5)) await answerReservations(driver);
      const { trips } = await driver.get('/trips?when=upcoming');
      const trip = trips.find(({ status }) => status !== 'scheduled') ?? (chance(0.3) && trips[0]);
      if (trip)
        await driver.try('POST', `/trips/${trip.id}/status`, {
          status: nextDriverStep(trip.status),
        });
    }
  }

  const cast = (count, make) =>
    Promise.all(Array.from({ length: count }, () => make().then(persistent)));
  const [riders, drivers] = await Promise.all([
    cast(RIDERS, instances[0].rider),
    cast(DRIVERS, instances[0].driver),
  ]);
  const [riding, working] = [Promise.all(riders.map(ride)), Promise.all(drivers.map(drive))];
  return {
    confirmed,
    retries: () => retries,
    stopBooking() {
      booking = false;
      return riding;
    },
    stop() {
      driving = false;
      return working;
    },
  };
}
