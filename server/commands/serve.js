import { findSources } from '#region/sources.js';
import { createMailer } from '../mail/mailer.js';
import { openDatabase } from '../db/open.js';
import { loadGateway, loadPushSender } from '../wiring/plugIns.js';
import { readSettings, settingsError } from '../base/settings.js';
import { listen } from './listen.js';

/** Tries all that the settings point at before the slow start, so that one run names every fault. */
async function checkSurroundings(settings) {
  const outcomes = await Promise.allSettled([
    openDatabase({ url: settings.databaseUrl, log: console }).then((database) => database.close()),
    createMailer(settings).then((mailer) => mailer.verify()),
    findSources(settings.regionDir),
    loadGateway(settings.paymentGateway, { settings }),
    loadPushSender(settings.pushSender, {}),
  ]);
  const problems = outcomes.filter(({ reason }) => reason).map(({ reason }) => reason.message);
  if (problems.length > 0) throw settingsError(problems);
}

export async function run() {
  const settings = readSettings('production');
  await checkSurroundings(settings);
  const { service, url } = await listen(settings);
  service.log.info({ url }, 'ready');
  const { address, legalForm } = settings.company;
  if (!address || !legalForm)
    service.log.warn('Set COMPANY_ADDRESS and COMPANY_LEGAL_FORM: invoices must show them.');
}
