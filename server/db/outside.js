import pTimeout from 'p-timeout';
import { SECOND } from '#rules/time.js';
import { isInTransaction } from './transaction.js';

/** Shorter than a job's lease, and than the app's own patience. */
const CALL_LIMIT = 4 * SECOND;

/**
 * Wraps the gateway, the push sender or the mailer. Each call is bounded in time, and fails inside a
 * transaction, where it would hold locks while it waits and could not be rolled back.
 */
export function asOutside(system, { names = Object.keys(system), milliseconds = CALL_LIMIT } = {}) {
  const guarded =
    (name) =>
    async (...args) => {
      if (isInTransaction()) throw new Error(`${name} was called inside a transaction`);
      return pTimeout(Promise.resolve(system[name](...args)), { milliseconds });
    };
  return Object.fromEntries(
    names.map((name) => [name, typeof system[name] === 'function' ? guarded(name) : system[name]]),
  );
}
