import { create } from 'zustand';
import { isRoundTrip, samePoint, withStopAt } from '../utils/draft';
import { onSignOut } from './session';

/** Only what the rider has chosen is kept here. `useBooking` fills the rest with guesses. */
const emptyDraft = () => ({
  pickup: null,
  stops: [],
  drop: null,
  /** The place that the rider named as the pickup, which a swap does not change. */
  namedPickup: null,
  /** A roughly placed address, which counts only once its pin is confirmed. */
  unsurePlace: null,
  /** `now`, or what `time` stands for: `leave` (the pickup), `arrive` or `land` (the flight). */
  timing: 'now',
  time: null,
  vehicleClass: null,
  passengers: null,
  luggage: null,
  skis: null,
  childSeats: {},
  passenger: null,
  cardId: null,
  purpose: null,
  flightNumber: '',
  /** The `airportKey` that the flight number and the timing are for. */
  flightAt: null,
  note: '',
  /** Of a party's two cars, the trip that is booked while the other is not yet. */
  firstCarId: null,
  /** `{ id, scheduledFor }` of the trip that this draft changes. */
  changing: null,
  /** Copied from an earlier trip, whose pickup must not linger on Home. */
  copied: false,
  /** Half-filled forms, by name, so that a step back loses nothing. Never written to disk. */
  typed: {},
});

export const useDraft = create(emptyDraft);
export const updateDraft = (changes) => useDraft.setState(changes);
export const resetDraft = (choices) => useDraft.setState({ ...emptyDraft(), ...choices });

/** Begins a trip from Home. Choosing the same destination again finds the draft as it was left. */
export function startDraft(drop) {
  const { pickup, namedPickup, typed, ...draft } = useDraft.getState();
  if (!samePoint(draft.drop, drop)) resetDraft({ pickup, namedPickup, typed, drop });
}

/** Back on Home, the pickup is again the one that the rider named, or where they stand. */
export function leaveDraft() {
  const { copied, firstCarId, pickup, namedPickup, typed } = useDraft.getState();
  if (copied || firstCarId) resetDraft();
  else if (pickup !== namedPickup) resetDraft({ pickup: namedPickup, namedPickup, typed });
}

/** `end` is `pickup`, `drop`, or `stop` with its `index`. */
export const chooseEnd = (end, place, index) =>
  updateDraft((draft) => {
    if (end === 'stop') return { stops: withStopAt(draft.stops, index, place) };
    if (end === 'drop') return { drop: place };
    const comesBack = place && draft.stops.length > 0 && isRoundTrip(draft);
    return { pickup: place, namedPickup: place, ...(comesBack && { drop: place }) };
  });

export const keepTyped = (form, values) =>
  useDraft.setState(({ typed }) => ({ typed: { ...typed, [form]: values } }));

onSignOut(() => resetDraft());
