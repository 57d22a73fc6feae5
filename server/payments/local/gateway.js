import { eq } from 'drizzle-orm';
import { after, DAY, HOUR, MINUTE } from '#rules/time.js';
import { rowsWith } from '../../db/rows.js';
import { inTransaction } from '../../db/transaction.js';
import { PAGE_EXPIRED, RIDER_NEEDED } from '../gateway.js';
import { localAnswers } from '../tables.js';
import { CHALLENGED_CARD, isTokenOf, OPERATIONS, refuse, tokenise } from './operations.js';

export const LOCAL_PAGES = '/local-bank';

const KEY_LIFE = DAY;
const PAGE_LIFE = 10 * MINUTE;
const LATE_VERDICT = HOUR;
const DECLINED = 'Do not honour';

/** An answer that is put off until `decidesAt`. It is then `refusal`, or else the operation is done. */
const putOff = ({ clock }, wait, refusal, details) => ({
  answer: { pending: true, ...details },
  decidesAt: after(clock.now(), wait),
  refusal,
});

const openPage = (tx, { key }) =>
  putOff(tx, PAGE_LIFE, PAGE_EXPIRED, { actionUrl: `${LOCAL_PAGES}/${key}` });

async function firstAnswer(tx, operation, request, fault) {
  if (fault === 'decline') return { answer: refuse(DECLINED) };
  if (fault === 'late') return putOff(tx, LATE_VERDICT, null);
  if (fault === 'late_decline') return putOff(tx, LATE_VERDICT, DECLINED);
  if (operation === 'openCardPage') return openPage(tx, request);
  if (isTokenOf(CHALLENGED_CARD, request.cardToken))
    return request.riderPresent ? openPage(tx, request) : { answer: refuse(RIDER_NEEDED) };
  return { answer: await OPERATIONS[operation](tx, request) };
}

async function keep({ db }, key, changes) {
  // A request names a card's token, so it is kept only until it is carried out.
  await db
    .update(localAnswers)
    .set({ ...changes, ...(!changes.answer.pending && { request: null }) })
    .where(eq(localAnswers.key, key));
  return changes.answer;
}

const carryOut = (tx, { operation, request }) => OPERATIONS[operation](tx, request);

async function currentAnswer(tx, call) {
  if (!call.answer.pending || call.decidesAt > tx.clock.now()) return call.answer;
  const answer = call.refusal ? refuse(call.refusal) : await carryOut(tx, call);
  return keep(tx, call.key, { answer });
}

async function lockCall(tx, key) {
  const [call] = await rowsWith(tx, localAnswers.key, key).for('update');
  return call && { ...call, answer: await currentAnswer(tx, call) };
}

/** For a day, a repeated key gets the first call's answer, even while that call is still running. */
async function oncePerKey(tx, operation, request, fault) {
  const [{ key }, now] = [request, tx.clock.now()];
  const [call] = await tx.db
    .insert(localAnswers)
    .values({ key, operation, request, forgottenAt: after(now, KEY_LIFE) })
    .onConflictDoUpdate({ target: localAnswers.key, set: { key } })
    .returning();
  const isForgotten = call.forgottenAt && call.forgottenAt <= now;
  if (call.answer && !isForgotten) return currentAnswer(tx, call);
  return keep(tx, key, await firstAnswer(tx, operation, request, fault));
}

/**
 * A PaymentGateway that moves no money but behaves like one that does. Its books are in the
 * database, so they outlive a restart and every instance sees the same.
 */
export function createLocalGateway({ db, clock, log }) {
  const onBooks = (work) => inTransaction({ db, clock, log }, work);
  let chooseFault = () => null;

  function reach(name, request) {
    const fault = chooseFault(name, request);
    if (fault === 'fail') throw new Error('The gateway is unreachable');
    return fault;
  }

  const call = (name) => async (request) => {
    const fault = reach(name, request);
    const answer = await onBooks((tx) => oncePerKey(tx, name, request, fault));
    if (fault === 'timeout') throw new Error('The gateway timed out');
    return fault === 'hang' ? new Promise(() => {}) : answer;
  };

  const closePage = (key, decide) =>
    onBooks(async (tx) => {
      const open = await lockCall(tx, key);
      if (open?.answer.actionUrl) await keep(tx, key, { answer: await decide(tx, open) });
    });

  return {
    saveCard: async (card) => tokenise(card),
    openCardPage: call('openCardPage'),
    authorise: call('authorise'),
    capture: call('capture'),
    release: call('release'),
    refund: call('refund'),
    async lookUp(request) {
      reach('lookUp', request);
      return (await onBooks((tx) => lockCall(tx, request.key)))?.answer ?? null;
    },

    // What its own pages do.
    readCall: (key) => onBooks((tx) => lockCall(tx, key)),
    approvePage: (key) => closePage(key, carryOut),
    refusePage: (key) => closePage(key, () => refuse('Authentication failed')),
    fillCardPage: (key, { number, expMonth, expYear }) =>
      closePage(key, () => ({
        ...tokenise({ number }),
        last4: number.slice(-4),
        expMonth,
        expYear,
      })),

    /**
     * `choose(operation, request)` answers 'fail' (nothing happens), 'timeout' or 'hang' (it
     * succeeds, and the answer is lost), 'decline', 'late' or 'late_decline' (the verdict takes an
     * hour), or nothing.
     */
    injectFaults(choose = () => null) {
      chooseFault = choose;
    },
  };
}
