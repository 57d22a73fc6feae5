import { createClock } from '#server/base/clock.js';
import { openDatabase } from '#server/db/open.js';
import { createLocalGateway } from '#server/payments/local/gateway.js';

/** An owner's gateway that behaves: the local one, on books of its own. */
export default async () =>
  createLocalGateway({ ...(await openDatabase({})), clock: createClock(), log: console });
