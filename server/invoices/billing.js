import { lockUser } from '../accounts/users.js';
import { deleteRowsWith, rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { billingProfiles } from './tables.js';

export async function readBilling(service, id) {
  const [row] = await rowsWith(service, billingProfiles.userId, id);
  if (!row) return null;
  const { userId, ...details } = row;
  return details;
}

export const saveBilling = (service, userId, details) =>
  inTransaction(service, async (tx) => {
    await lockUser(tx, userId);
    await tx.db
      .insert(billingProfiles)
      .values({ userId, ...details })
      .onConflictDoUpdate({ target: billingProfiles.userId, set: details });
    return details;
  });

export const removeBilling = async (service, userId) =>
  void (await deleteRowsWith(service, billingProfiles.userId, userId));
