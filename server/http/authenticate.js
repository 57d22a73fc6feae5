import Negotiator from 'negotiator';
import { findSessionUsers, hashSecret } from '../accounts/sessions.js';
import { batched } from '../db/batched.js';
import { Refusal } from '../base/refusal.js';

/** Visitors who ask for neither language are likelier to read English. */
export const askedLanguage = (request) => new Negotiator(request).language(['en', 'fr']) ?? 'en';

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];

/** A scraper has no account. Hashes are compared, so that the time taken tells nothing. */
const isMonitor = (request, { metricsToken }) =>
  metricsToken && hashSecret(bearerToken(request) ?? '') === hashSecret(metricsToken);

/** Closes every route: one that does not say who may call it stops the server from starting. */
export function requireAccess(app, service) {
  const userOf = batched((tokens) => findSessionUsers(service, tokens));
  app.decorateRequest('user', null);
  app.decorateRequest('language', {
    getter() {
      return this.user?.language ?? askedLanguage(this);
    },
  });

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access && method !== 'OPTIONS') throw new Error(`${url} declares no access`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    if (access.includes('monitor') && isMonitor(request, service.settings)) return;
    request.user = await userOf(bearerToken(request));
    if (!request.user) throw new Refusal('signed_out');
    if (!access.includes(request.user.role)) throw new Refusal('forbidden');
  });
}
