import { AsyncLocalStorage } from 'node:async_hooks';

const ATTEMPTS = 4;

const transactions = new AsyncLocalStorage();

export const isInTransaction = () => Boolean(transactions.getStore());

export const isDeadlock = (error) => error.cause?.code === '40P01';

/**
 * Runs `work` with a service whose `db` is one transaction. Inside a transaction, it joins it.
 * What it hands to `afterCommit(effect, key?)` happens only once that has committed, once for each
 * key, and is given the outer service.
 */
export async function inTransaction(service, work, attempt = 1) {
  if (service.afterCommit) return work(service);
  const effects = new Map();
  const afterCommit = (effect, key = effect) => void effects.set(key, effect);
  let result;
  try {
    result = await service.db.transaction((db) =>
      transactions.run(true, work, { ...service, db, afterCommit }),
    );
  } catch (error) {
    if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
    return inTransaction(service, work, attempt + 1);
  }
  // The work is done whatever happens now, and the jobs table repeats what matters.
  const started = [...effects.values()].map(async (effect) => effect(service));
  for (const outcome of await Promise.allSettled(started)) {
    if (outcome.reason) service.log.error({ err: outcome.reason }, 'failed after a commit');
  }
  return result;
}
