import { createMailer } from '../mail/mailer.js';
import { createClock } from '../base/clock.js';
import { openDatabase } from '../db/open.js';
import { createJobRunner } from '../jobs/runner.js';
import { createLog } from '../base/log.js';
import { fillMissingCompany } from '../trips/snapshot.js';
import { watchFailures } from '../monitoring/failingJobs.js';
import { createPlanner } from '../plan/planner.js';
import { CHORES, HANDLERS } from './jobs.js';
import { loadGateway, loadPushSender } from './plugIns.js';
import { REACTIONS } from './reactions.js';
import { createLive } from '../realtime/live.js';

/** Everything that the server's functions work with. They take it as their first argument. */
export async function createService(settings, { region, log = createLog(settings.logLevel) }) {
  const { close, ...database } = await openDatabase({
    url: settings.databaseUrl,
    folder: settings.dataDir,
    cacheDir: settings.cacheDir,
    log,
  });
  const closers = [close];
  const service = {
    settings,
    region,
    log,
    ...database,
    clock: createClock(),
    reactions: REACTIONS,
    live: createLive(settings),
    mailer: await createMailer(settings),
    /** What is registered last closes first. */
    onClose: (closer) => closers.unshift(closer),
    async close() {
      for (const closer of closers.splice(0)) await closer();
    },
  };
  service.gateway = await loadGateway(settings.paymentGateway, service);
  service.pushSender = await loadPushSender(settings.pushSender, service);
  // Jobs need roads. A one-off command, which loads none, leaves them to the running instances.
  if (region) {
    await fillMissingCompany(service);
    service.jobs = createJobRunner(service, {
      handlers: HANDLERS,
      chores: CHORES,
      onOutcome: watchFailures,
    });
    service.onClose(service.jobs.stop);
    service.planner = createPlanner();
    // Closed first, so that no job keeps the server waiting for a search.
    service.onClose(service.planner.close);
  }
  return service;
}
