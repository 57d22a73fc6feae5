import { createClock } from '#server/base/clock.js';
import { readSettings } from '#server/base/settings.js';
import { openDatabase } from '#server/db/open.js';
import { createLocalGateway } from '#server/payments/local/gateway.js';

const { cacheDir } = readSettings('stand-in');

/** An owner's gateway that behaves: the local one, on books of its own. */
export default async () =>
  createLocalGateway({ ...(await openDatabase({ cacheDir })), clock: createClock(), log: console });
