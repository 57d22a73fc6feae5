import { create } from 'zustand';

/** The `{ name, params }` of the screen on show, for what stands outside the navigator. */
export const useCurrentRoute = create(() => ({}));
export const setCurrentRoute = (route) => useCurrentRoute.setState(route ?? {}, true);
