import { SECOND } from '#rules/time.js';
import { i18n } from '../i18n';
import { api, ApiError } from './api';
import { openBankPage } from './bankPage';

const ASK_EVERY_MS = 1.5 * SECOND;

const pause = () => new Promise((resolve) => setTimeout(resolve, ASK_EVERY_MS));

/** With no signal, or no word from the gateway, the page is taken for still open. */
const isDone = (visitId) =>
  api.get(`/bank-visits/${visitId}`).then(
    ({ done }) => done,
    ({ refused }) => refused,
  );

/** Resolves to whether the rider went through with the page. */
async function visit({ actionUrl, visitId }) {
  const page = openBankPage(actionUrl);
  try {
    for (;;) {
      const left = await Promise.race([page.left, pause()]);
      if (left === 'cancelled') return false;
      // A page may be closed after an approval given in the bank's own app.
      const done = await isDone(visitId);
      if (done || left) return done;
    }
  } finally {
    page.close();
  }
}

/** Makes a call. If the bank wants the rider, takes them to its page and back, and makes it again. */
export async function throughBank(call) {
  try {
    return await call();
  } catch (error) {
    if (error.code !== 'authentication_required') throw error;
    if (await visit(error.body)) return call();
    const { status } = error;
    throw new ApiError({ code: 'bank_abandoned', message: i18n.t('bank.abandoned'), status });
  }
}
