import {
  chooseEnd,
  resetDraft,
  startDraft,
  updateDraft,
  useDraft,
} from '../../src/store/bookingDraft';
import {
  draftFromTrip,
  pinnedPlace,
  quoteRequestOf,
  scheduledSoon,
  timeProblem,
  withGuesses,
} from '../../src/utils/draft';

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
    airport: { end: 'pickup' },
  },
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

  test('an arrival time does not outlive its airport', () => {
    updateDraft({ pickup: MEGEVE, drop: GENEVA, timing: 'arrive', time: 'noon' });
    expect(quoteRequestOf(useDraft.getState())).toMatchObject({ arriveBy: 'noon' });
    chooseEnd('drop', MEGEVE);
    expect(quoteRequestOf(useDraft.getState())).toMatchObject({ scheduledFor: 'noon' });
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

  test('the return is a week later at the same Alpine hour, across the change of clocks', () => {
    const upcoming = trip({ status: 'scheduled', pickupAt: '2027-03-27T15:00:00+01:00' });
    const back = draftFromTrip(upcoming, { reverse: true, now });
    expect(back).toMatchObject({ pickup: MEGEVE, drop: GENEVA, flightNumber: '' });
    expect(new Date(back.time)).toEqual(new Date('2027-04-03T15:00:00+02:00'));
  });
});
