import { reportCrash, sendSavedCrash } from './crashes';

/** Reports the errors that nothing catches, and one that could not be sent on the last visit. */
export function watchCrashes() {
  window.addEventListener('error', ({ error }) => error && reportCrash(error));
  window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
  sendSavedCrash();
}
