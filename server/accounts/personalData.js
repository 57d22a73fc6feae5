import { eq } from 'drizzle-orm';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { userRoom } from '../realtime/live.js';
import { codeLetters, sessions, users, vehicles } from './tables.js';
import { readUser } from './users.js';

export async function collect(service, { id }) {
  const user = await readUser(service, id);
  const letters = await rowsWith(service, codeLetters.email, user.email);
  return {
    user,
    sessions: (await rowsWith(service, sessions.userId, id)).map(({ tokenHash, ...rest }) => rest),
    signInCodes: letters.map(({ sentAt, source, misses }) => ({ sentAt, source, misses })),
  };
}

export async function erase(tx, { id, email }) {
  await deleteRowsWith(tx, sessions.userId, id);
  await deleteRowsWith(tx, vehicles.driverId, id);
  await deleteRowsWith(tx, codeLetters.email, email);
  tx.afterCommit(({ live }) => live.disconnect(userRoom(id)));
  await tx.db
    .update(users)
    .set({
      email: null,
      name: '',
      phone: '',
      driverStatus: null,
      licenceNumber: null,
      papers: {},
      paymentCustomerId: null,
      deletedAt: tx.clock.now(),
    })
    .where(eq(users.id, id));
}
