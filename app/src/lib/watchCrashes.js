import { saveCrash, sendSavedCrash } from './crashes';

/** Reports the errors that nothing catches, and the one that ended the last launch. */
export function watchCrashes() {
  const { ErrorUtils } = globalThis;
  const endApp = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await saveCrash(error);
    if (!isFatal) sendSavedCrash();
    endApp(error, isFatal);
  });
  sendSavedCrash();
}
