import { pushLog } from './tables.js';

/**
 * The local PushSender, which writes to a log table. An open app hears of the same notification
 * over its socket; reaching a closed one needs the owner's own sender.
 */
export const createLocalSender = ({ db, clock }) => ({
  // There is no outside service to tell: the token is already saved with the account.
  async register() {},

  async send(userId, title, body, data) {
    await db
      .insert(pushLog)
      .values({ notificationId: data.id, userId, title, body, data, sentAt: clock.now() })
      .onConflictDoNothing();
  },
});
