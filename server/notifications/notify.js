import { desc, eq, lt } from 'drizzle-orm';
import { after, DAY } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { schedule } from '../jobs/queue.js';
import { timeText } from '../base/wording.js';
import { notificationReply } from './replies.js';
import { notifications } from './tables.js';
import { NOTIFICATION_TEXTS } from './texts/index.js';
import { mailUnlessSeen } from './unseenMail.js';

const LISTED = 100;
const KEPT_FOR = 120 * DAY;

/**
 * Records a notification about a `trip` or a `threadId`, to be sent once the transaction commits.
 * `key` is its type, or `type.variant` for another wording. `details` fills in the text, and may be a
 * function of the reader's language.
 */
export async function notify(tx, userId, key, { trip, threadId, details }) {
  const [{ language, deletedAt }] = await tx.db.select().from(users).where(eq(users.id, userId));
  if (deletedAt) return;
  const { urgent, fleeting, ...texts } = NOTIFICATION_TEXTS[key];
  const words = {
    when: trip && timeText(trip.pickupAt, language),
    ...(typeof details === 'function' ? details(language) : details),
  };
  const [title, body] = texts[language].map((text) =>
    text.replace(/\{(\w+)\}/g, (mark, name) => words[name]),
  );
  const [notification] = await tx.db
    .insert(notifications)
    .values({
      userId,
      type: key.split('.')[0],
      tripId: trip?.id,
      threadId,
      title,
      body,
      seen: Boolean(fleeting),
      urgent: Boolean(urgent),
      createdAt: tx.clock.now(),
    })
    .returning();
  tx.afterCommit(({ live }) =>
    live.toUser(userId, 'notification', notificationReply.parse(notification)),
  );
  await schedule(tx, 'push', notification.id);
  if (urgent) await mailUnlessSeen(tx, userId);
}

export const listNotifications = ({ db }, userId) =>
  db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.number))
    .limit(LISTED);

export const forgetOldNotifications = ({ db, clock }) =>
  db.delete(notifications).where(lt(notifications.createdAt, after(clock.now(), -KEPT_FOR)));
