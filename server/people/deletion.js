import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.js';
import { lockUser, selectUsers, withVehicle } from '../accounts/users.js';
import { found } from '../base/refusal.js';
import { inTransaction } from '../db/transaction.js';
import { refuseIfTripOpen } from '../trips/open.js';
import { SUBJECTS } from './personalData.js';

export const deleteAccount = (service, userId) =>
  inTransaction(service, async (tx) => {
    const user = await lockUser(tx, userId);
    await refuseIfTripOpen(tx, userId);
    for (const { erase } of SUBJECTS) await erase(tx, user);
    const erased = withVehicle(found(await selectUsers(tx).where(eq(users.id, userId))));
    return { ...erased, pushToken: null };
  });
