import { create } from 'zustand';
import { samePoint } from '../utils/draft';
import { onSignOut } from './session';

/** Only what the rider has chosen is kept here. `useBooking` fills the rest with guesses. */
const emptyDraft = () => ({
  pickup: null,
  drop: null,
  /** `now`, or what `time` stands for: `leave` (the pickup) or `arrive` (the drop-off). */
  timing: 'now',
  time: null,
  vehicleClass: null,
  passengers: null,
  luggage: null,
  skis: null,
  cardId: null,
  purpose: null,
  flightNumber: '',
  note: '',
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
  const draft = useDraft.getState();
  if (!samePoint(draft.drop, drop)) resetDraft({ pickup: draft.pickup, typed: draft.typed, drop });
}

export function dropCopiedDraft() {
  if (useDraft.getState().copied) resetDraft();
}

/** An arrival time was for the airport that was the drop-off. */
export const chooseEnd = (end, place) =>
  useDraft.setState(({ timing }) => ({
    [end]: place,
    timing: end === 'drop' && timing === 'arrive' ? 'leave' : timing,
  }));

export const keepTyped = (form, values) =>
  useDraft.setState(({ typed }) => ({ typed: { ...typed, [form]: values } }));

onSignOut(() => resetDraft());
