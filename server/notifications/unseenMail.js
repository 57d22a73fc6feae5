import { and, eq, gt, inArray, isNull, max, not } from 'drizzle-orm';
import { latestOf } from '#rules/lateness.js';
import { after, HOUR, MINUTE } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { idsOf, rowsWith } from '../db/rows.js';
import { schedule } from '../jobs/queue.js';
import { isBadAddress } from '../mail/mailer.js';
import { notifications } from './tables.js';

const TIME_TO_SEE = 2 * MINUTE;
const BETWEEN_LETTERS = 10 * MINUTE;
/** News that the mail server has refused for this long would only mislead. */
const STALE_AFTER = 6 * HOUR;
const MOST_QUOTED = 10;

const WORDS = {
  en: { more: (count) => `and ${count} more`, open: 'Open Mountain Ride for the latest.' },
  fr: {
    more: (count) => `et ${count} de plus`,
    open: 'Ouvrez Mountain Ride pour les dernières nouvelles.',
  },
};

/** One letter for all the news, oldest first. The same words twice are said once. */
function letterOf(news, { email, language }, publicUrl) {
  const { more, open } = WORDS[language];
  const items = [...new Set(news.map(({ title, body }) => `${title}\n${body}`))];
  const { title } = news.at(-1);
  const paragraphs = [
    ...items.slice(-MOST_QUOTED),
    items.length > MOST_QUOTED && `… ${more(items.length - MOST_QUOTED)}`,
    open,
    publicUrl,
  ];
  return {
    to: email,
    subject: items.length > 1 ? `${title} (${more(items.length - 1)})` : title,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export const mailUnlessSeen = (tx, userId) =>
  schedule(tx, 'unseenMail', userId, after(tx.clock.now(), TIME_TO_SEE));

/** The `unseenMail` job: e-mails a user the urgent news that they have not seen in the app. */
export async function mailUnseenNews(service, userId) {
  const { db, clock, mailer, settings, log } = service;
  const now = clock.now();
  const isTheirs = eq(notifications.userId, userId);
  const news = await db
    .select()
    .from(notifications)
    .where(
      and(
        isTheirs,
        notifications.urgent,
        not(notifications.seen),
        isNull(notifications.mailedAt),
        gt(notifications.createdAt, after(now, -STALE_AFTER)),
      ),
    )
    .orderBy(notifications.number);
  if (news.length === 0) return;
  const [user] = await rowsWith(service, users.id, userId);
  if (user.simulated || user.deletedAt) return;

  const [last] = await db
    .select({ at: max(notifications.mailedAt) })
    .from(notifications)
    .where(isTheirs);
  const dueAt = latestOf(
    after(news[0].createdAt, TIME_TO_SEE),
    last.at && after(last.at, BETWEEN_LETTERS),
  );
  if (dueAt > now) return dueAt;
  try {
    await mailer.send(letterOf(news, user, settings.publicUrl));
  } catch (err) {
    if (!isBadAddress(err)) throw err;
    log.warn({ userId }, 'the mail server refuses this address');
  }
  await db
    .update(notifications)
    .set({ mailedAt: now })
    .where(inArray(notifications.id, idsOf(news)));
}
