import { lazy } from 'react';

const loadAreas = () => import('./areas');

export const lazyArea = (name) => lazy(async () => ({ default: (await loadAreas())[name] }));

// What fails here is asked for again when it is needed.
const ignore = () => {};

/** Puts the link to use while an e-mail address is being typed. */
export const preloadScreens = () => void loadAreas().catch(ignore);

/** Puts the link to use while the code is being fetched from the mailbox. */
export const preloadHome = () =>
  void loadAreas()
    .then(({ preloadMap }) => preloadMap())
    .catch(ignore);
