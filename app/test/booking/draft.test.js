import {
  chooseEnd,
  leaveDraft,
  resetDraft,
  startDraft,
  updateDraft,
  useDraft,
} from '../../src/store/bookingDraft';
import {
  asRoundTrip,
  fareToBook,
  pinnedPlace,
  quoteRequestOf,
  swapped,
  withGuesses,
  withoutStop,
} from '../../src/utils/draft';
import { changesTo, draftFromTrip, draftOfChange } from '../../src/utils/draftFromTrip';
import { forAirport, pickupTimeOf, scheduledSoon, timeProblem } from '../../src/utils/draftTime';

const MEGEVE = { address: 'Megève', lat: 45.857, lng: 6.618 };
const GENEVA = { address: 'Geneva Airport', lat: 46.23, lng: 6.108 };
const now = Date.parse('2027-03-24T10:07:00+01:00');

const trip = (fields) => ({
  ...{ pickupAddress: GENEVA.address, pickupLat: GENEVA.lat, pickupLng: GENEVA.lng },
  ...{ dropAddress: MEGEVE.address, dropLat: MEGEVE.lat, dropLng: MEGEVE.lng },
  ...{ vehicleClass: 'van', passengers: 5, luggage: 6, skis: true, purpose: 'airport' },
  ...{
    flightNumber: 'LX1234',
    note: 'Child seat',
    card: { id: 'card' },
    airport: { end: 'pickup', code: 'GVA' },
  },
  durationMin: 70,
  scheduledFor: null,
  ...fields,
});

beforeEach(() => resetDraft());

describe('guesses', () => {
  const last = { vehicleClass: 'van', cardId: 'card', passengers: 3, luggage: 4, skis: true };

  test('the last booking fills what the rider has not chosen', () => {
    updateDraft({ luggage: 0, skis: false });
    expect(withGuesses(useDraft.getState(), { last, pickup: MEGEVE })).toMatchObject({
      ...last,
      pickup: MEGEVE,
      luggage: 0,
      skis: false,
    });
  });

  test('a fifth passenger takes the Van, and the Sedan returns with the fourth', () => {
    const classFor = (passengers) =>
      withGuesses({ vehicleClass: 'sedan', passengers }, {}).vehicleClass;
    expect([5, 4].map(classFor)).toEqual(['van', 'sedan']);
  });
});

describe('the draft', () => {
  test('the same destination finds the draft, and another starts afresh', () => {
    updateDraft({ pickup: MEGEVE });
    startDraft(GENEVA);
    updateDraft({ note: 'Child seat' });
    startDraft({ ...GENEVA });
    expect(useDraft.getState()).toMatchObject({ note: 'Child seat' });

    startDraft({ address: 'Flaine', lat: 46.007, lng: 6.69 });
    expect(useDraft.getState()).toMatchObject({ note: '', pickup: MEGEVE });
  });

  test('neither an arrival time nor a flight outlives its airport', () => {
    updateDraft({
      pickup: MEGEVE,
      drop: GENEVA,
      timing: 'arrive',
      time: 'noon',
      flightNumber: 'LX1',
    });
    expect(quoteRequestOf(useDraft.getState())).toMatchObject({ arriveBy: 'noon' });
    updateDraft(forAirport(useDraft.getState(), 'drop LYS'));
    expect(useDraft.getState().flightNumber).toBe('');
    expect(quoteRequestOf(useDraft.getState())).toMatchObject({ scheduledFor: 'noon' });
  });

  test('a pickup at an airport follows the landing, and skis make it later', () => {
    const booking = { timing: 'leave', time: '2027-03-27T14:00:00.000Z', luggage: 2 };
    const landing = { ...booking, ...forAirport(booking, 'pickup GVA') };
    expect([landing.timing, pickupTimeOf(landing)]).toEqual(['land', booking.time]);
    expect(pickupTimeOf({ ...landing, skis: true })).toBe('2027-03-27T14:15:00.000Z');
  });

  test.each([null, MEGEVE])('back on Home, a swap leaves the pickup as it was named', (named) => {
    chooseEnd('pickup', named);
    startDraft(GENEVA);
    updateDraft(swapped(withGuesses(useDraft.getState(), { pickup: MEGEVE })));
    leaveDraft();
    expect(useDraft.getState().pickup).toBe(named);
  });

  test('a round trip waits at the drop-off, and goes one way again without its stop', () => {
    const round = asRoundTrip({ pickup: MEGEVE, stops: [], drop: GENEVA });
    expect(round).toEqual({ pickup: MEGEVE, stops: [{ ...GENEVA, stayMin: 120 }], drop: MEGEVE });
    expect(withoutStop(round, 0)).toMatchObject({ stops: [], drop: GENEVA });
  });

  test('a party of nine pays for two Vans, or for the one that is not yet booked', () => {
    const party = withGuesses({ passengers: 9 }, {});
    const quote = { fares: { van: { total: 30000 } } };
    expect(fareToBook(party, quote)).toBe(60000);
    expect(fareToBook({ ...party, firstCarId: 'booked' }, quote)).toBe(30000);
  });

  test('the time first proposed is a round quarter that can be booked', () => {
    expect(scheduledSoon(now).time).toBe('2027-03-24T10:15:00.000Z');
    expect(timeProblem(scheduledSoon(now), now)).toBeNull();
    expect(timeProblem({ timing: 'leave', time: null }, now)).toBe('skipped_time');
  });

  test('a corrected pin keeps the house number, unless it leaves the street', () => {
    const rough = { ...MEGEVE, address: '12 Route du Jaillet', confirmPin: true };
    const near = { address: 'Route du Jaillet', lat: 45.858, lng: 6.618, served: true };
    expect(pinnedPlace(rough, near)).toMatchObject({ address: rough.address, lat: 45.858 });
    expect(pinnedPlace(rough, { ...near, lat: 45.9 }).address).toBe(near.address);
  });
});

describe('booking from an earlier trip', () => {
  test('a retry keeps everything', () => {
    expect(draftFromTrip(trip({ status: 'no_driver' }), { now })).toMatchObject({
      ...{ pickup: GENEVA, drop: MEGEVE, timing: 'now', passengers: 5, cardId: 'card' },
      ...{ flightNumber: 'LX1234', note: 'Child seat' },
    });
  });

  test('a completed trip is booked again without its flight', () => {
    expect(draftFromTrip(trip({ status: 'completed' }), { now }).flightNumber).toBeUndefined();
  });

  test.each([
    ['2027-03-25T08:00:00.000Z', 'leave'],
    ['2027-03-24T09:20:00.000Z', 'now'],
  ])('a trip cancelled for %s is booked again as "%s"', (scheduledFor, timing) => {
    expect(draftFromTrip(trip({ status: 'cancelled', scheduledFor }), { now }).timing).toBe(timing);
  });

  test.each([
    ['from the airport', { end: 'pickup' }, '03-27T22:30+01:00', '04-03T10:00+02:00'],
    ['to the airport', { end: 'drop' }, '03-27T04:50+01:00', '04-03T14:00+02:00'],
    ['to the slopes', null, '03-26T08:00+01:00', '03-26T17:00+01:00'],
    ['to dinner', null, '03-26T17:50+01:00', '03-26T23:00+01:00'],
  ])('the return of a trip %s is at a sensible hour', (name, airport, out, home) => {
    const upcoming = trip({ status: 'scheduled', airport, pickupAt: `2027-${out}` });
    const back = draftFromTrip(upcoming, { reverse: true, now });
    expect(back).toMatchObject({ pickup: MEGEVE, drop: GENEVA, flightNumber: '' });
    expect(new Date(back.time)).toEqual(new Date(`2027-${home}`));
  });

  test('a change sends only what differs, and may keep a time that has come near', () => {
    const booked = draftOfChange(trip({ scheduledFor: '2027-03-24T09:27:00.000Z' }));
    expect(timeProblem(booked, now)).toBeNull();
    expect(changesTo(booked, { ...booked, passengers: 6 }, {})).toEqual({
      journey: false,
      fields: { passengers: 6 },
    });
    expect(changesTo(booked, { ...booked, drop: GENEVA }, {}).journey).toBe(true);
  });
});
