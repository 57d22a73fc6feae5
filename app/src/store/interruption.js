import { create } from 'zustand';

/**
 * True while something that cannot wait covers the screen. A dialog lies above every view, and iOS
 * shows no second one beside it, so dialogs step aside until it is over.
 */
export const useInterrupted = create(() => false);

/** Returns the undo. */
export function interrupt() {
  useInterrupted.setState(true, true);
  return () => useInterrupted.setState(false, true);
}
