import { HOUR, msBetween } from '#rules/time.js';
import { Refusal } from '../base/refusal.js';

/**
 * What a gateway answers, as docs/payments.md describes: yes, no, or not yet. With an `actionUrl`,
 * the verdict waits for the rider to go through that page.
 * @typedef {{ ok: true, id?: string, lapsesAt?: string }
 *   | { ok: false, reason: string }
 *   | { pending: true, id?: string, actionUrl?: string }} Answer
 */

/** The reasons for a refusal that the server acts on. */
export const RIDER_NEEDED = 'Authentication required';
export const PAGE_EXPIRED = 'Authentication expired';

export const RETURN_PATH = '/bank/return';

/** Gateways remember a key for 24 hours. */
const KEY_LIFE = 23 * HOUR;

export const returnUrl = ({ settings }) =>
  (settings.publicUrl ?? `http://localhost:${settings.port}`) + RETURN_PATH;

/** Sends the rider to the bank's page. Once that is done, the same call goes through. */
export const visitRefusal = (key, { id, actionUrl }) =>
  new Refusal(key, {}, { actionUrl, visitId: id });

/** The gateway's method for a ledger entry, and its request, which is the same on every try. */
function callFor(service, { id: key, kind, amount, cardToken, riderPresent }, parentId) {
  if (kind === 'capture') return ['capture', { key, amount, holdId: parentId }];
  if (kind === 'release') return ['release', { key, holdId: parentId }];
  if (kind === 'refund') return ['refund', { key, amount, chargeId: parentId }];
  return ['authorise', { key, amount, cardToken, riderPresent, returnUrl: returnUrl(service) }];
}

/**
 * Sends a pending entry's call. If the gateway has taken it already, or may have forgotten its key,
 * it is asked what happened instead, and gets the call only if it never had it.
 * @returns {Promise<Answer>}
 */
export async function askGateway(service, entry, parentId) {
  const { gateway, clock } = service;
  const [operation, request] = callFor(service, entry, parentId);
  const mustAsk = entry.deferred || msBetween(entry.createdAt, clock.now()) >= KEY_LIFE;
  const known = mustAsk && (await gateway.lookUp?.({ operation, id: entry.gatewayId, ...request }));
  if (entry.deferred && !known) throw new Error('The gateway has lost a call that it had taken');
  return known || gateway[operation](request);
}
