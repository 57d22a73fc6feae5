import { randomUUID } from 'node:crypto';
import { DRIVER_STEPS } from '#rules/tripStates.js';
import { CHAMONIX, MEGEVE } from './spots.js';

export const GOOD_CARD = { number: '4242 4242 4242 4242', expMonth: 12, expYear: 2040, cvc: '123' };
export const DECLINING_CARD = { ...GOOD_CARD, number: '4000 0000 0000 0002' };
export const SEDAN = {
  make: 'Mercedes',
  model: 'E 220',
  plate: 'AB-123-CD',
  class: 'sedan',
  seats: 4,
  winterEquipped: true,
};
export const VAN = { ...SEDAN, model: 'V 250', class: 'van', seats: 7 };

/** `send` for a server that listens at `baseUrl`. */
export const overHttp =
  (baseUrl) =>
  async ({ method, url, body, headers }) => {
    const response = await fetch(baseUrl + url, {
      method,
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  };

/** `try` answers `{ status, body }`. The others answer the body, and throw on a refusal. */
export function createClient(send, token) {
  const attempt = (method, url, body, headers) =>
    send({
      method,
      url,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
  const expecting = (method) => async (url, body, headers) => {
    const answer = await attempt(method, url, body, headers);
    if (answer.status < 400) return answer.body;
    throw Object.assign(new Error(`${method} ${url}: ${answer.status} ${answer.body?.message}`), {
      status: answer.status,
      code: answer.body?.code,
    });
  };
  return {
    token,
    try: attempt,
    get: expecting('GET'),
    post: expecting('POST'),
    patch: expecting('PATCH'),
    delete: expecting('DELETE'),
  };
}

/**
 * Accounts and bookings made through the public API. `send` carries a request to a stand-in; for any
 * other server, give `codeFor(email)` and `grantOperator(email)`.
 */
export function createPeople(send, access = {}) {
  const guest = createClient(send);
  const {
    codeFor = async (email) =>
      (await guest.get(`/stand-in/code?email=${encodeURIComponent(email)}`)).code,
    grantOperator = (email) => guest.post('/stand-in/operator', { email }),
  } = access;
  let staff;

  async function signIn(email = `${randomUUID()}@example.com`) {
    await guest.post('/auth/code', { email });
    const { token, user } = await guest.post('/auth/verify', { email, code: await codeFor(email) });
    return { ...createClient(send, token), id: user.id, email };
  }

  async function operator() {
    const client = await signIn();
    await grantOperator(client.email);
    return client;
  }

  async function rider({ email, card = GOOD_CARD, ...profile } = {}) {
    const client = await signIn(email);
    await client.patch('/me', { name: 'Test Rider', phone: '06 12 34 56 78', ...profile });
    return { ...client, cardId: (await client.post('/cards', card)).id };
  }

  /** Online at `at`, when that is given. `ping(point?)` posts a position, and answers the offers. */
  async function driver({ at, vehicle, approved = true, name = 'Test Driver', email } = {}) {
    const client = await signIn(email);
    await client.patch('/me', { name });
    const base = vehicle?.class === 'van' ? VAN : SEDAN;
    await client.post('/me/driver-application', {
      licenceNumber: 'VTC-0001',
      vehicle: { ...base, ...vehicle },
    });
    if (approved)
      await (await (staff ??= operator())).post(`/drivers/${client.id}/approval`, { approved });
    let position = at;
    const post = (online) =>
      client.post('/presence', { online, lat: position.lat, lng: position.lng, heading: 0 });
    const person = {
      ...client,
      async ping(point = position) {
        position = point;
        return (await post(true)).offers;
      },
      goOffline: () => post(false),
      offer: async () => (await client.get('/offers')).offers[0],
      accept: async () => client.post(`/offers/${(await person.offer()).id}/accept`),
      /** Taps every status from "On my way" up to `last`, and answers the trip. */
      async driveTo(trip, last = 'completed') {
        let answer;
        for (const status of DRIVER_STEPS.slice(0, DRIVER_STEPS.indexOf(last) + 1)) {
          answer = await client.post(`/trips/${trip.id}/status`, { status });
        }
        return answer;
      },
    };
    if (at) await person.ping();
    return person;
  }

  /** The body of `POST /trips` for a fresh quote. */
  async function bookingFor(
    client,
    { pickup = MEGEVE, drop = CHAMONIX, stops, scheduledFor, ...options } = {},
  ) {
    const quote = await client.post('/quotes', { pickup, drop, stops, scheduledFor });
    return {
      quoteId: quote.id,
      vehicleClass: 'sedan',
      cardId: client.cardId,
      passengers: 2,
      luggage: 1,
      skis: false,
      ...(quote.airport && { flightNumber: 'LX1234' }),
      ...options,
    };
  }

  const book = async (client, options) => client.post('/trips', await bookingFor(client, options));

  return { guest, signIn, operator, rider, driver, bookingFor, book };
}
