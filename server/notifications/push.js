import { and, eq, isNotNull } from 'drizzle-orm';
import { hashSecret } from '../accounts/sessions.js';
import { sessions } from '../accounts/tables.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { notifications } from './tables.js';

const RETRIES = 3;

const forgetToken = ({ db }, token) =>
  db
    .update(sessions)
    .set({ pushToken: null, pushPlatform: null })
    .where(eq(sessions.pushToken, token));

/** A token belongs to the session that sent it last, and goes when that one signs out. */
export const savePushToken = (service, sessionToken, { pushToken, pushPlatform = null }) =>
  inTransaction(service, async (tx) => {
    if (pushToken) {
      await forgetToken(tx, pushToken);
      tx.afterCommit(({ pushSender, log }) => {
        pushSender
          .register(pushToken, { platform: pushPlatform })
          .catch((err) => log.warn({ err }, 'the push sender refused a token'));
      });
    }
    await tx.db
      .update(sessions)
      .set({ pushToken, pushPlatform })
      .where(eq(sessions.tokenHash, hashSecret(sessionToken)));
  });

/** A user with no token still counts as one device: a sender may know them by their id alone. */
async function devicesOf({ db }, userId) {
  const devices = await db
    .selectDistinct({ token: sessions.pushToken, platform: sessions.pushPlatform })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), isNotNull(sessions.pushToken)));
  return devices.length > 0 ? devices : [{ token: null, platform: null }];
}

/** The `push` job. A retry goes to every device again, with the same `data.id`. */
export async function deliverNotification(service, id, { failures }) {
  const [notification] = await rowsWith(service, notifications.id, id);
  if (!notification) return;
  const { userId, title, body, type, tripId, threadId } = notification;
  const data = { id, type, tripId, threadId };
  const sends = (await devicesOf(service, userId)).map(async ({ token, platform }) => {
    const answer = await service.pushSender.send(userId, title, body, data, token, { platform });
    if (answer?.deadToken && token) await forgetToken(service, token);
  });
  const failed = (await Promise.allSettled(sends)).find(({ status }) => status === 'rejected');
  if (failed && failures < RETRIES) throw failed.reason;
  if (failed) service.log.error({ err: failed.reason, notificationId: id }, 'a push was given up');
}
