import { Refusal } from '../base/refusal.js';

const { compare } = new Intl.Collator('en', { numeric: true });

/** Asks an installed app that is too old to update. Other clients send no version, and pass. */
export function refuseOldApps(app, { minAppVersion }) {
  if (!minAppVersion) return;
  app.addHook('onRequest', async ({ headers }) => {
    const version = headers['x-app-version'];
    if (version && compare(version, minAppVersion) < 0) throw new Refusal('update_required');
  });
}
