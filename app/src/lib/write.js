import { i18n } from '../i18n';
import { api, ApiError } from './api';
import { newRequestKey } from './requestKey';
import {
  fetchOutcome,
  forgetCall,
  rememberCall,
  reportDoubt,
  reportSuccess,
  unansweredCall,
} from './unansweredCalls';

/** A proxy's refusal or a rate limit says nothing of an earlier try under the same key. */
const isVerdict = ({ refused, body, status }) => refused && Boolean(body?.code) && status !== 429;

async function send(request, details) {
  const call = { ...details, sentAt: Date.now(), inFlight: true };
  await rememberCall(call);
  try {
    const answer = await api({ ...request, headers: { 'Idempotency-Key': call.key } });
    forgetCall(call);
    return answer;
  } catch (error) {
    call.inFlight = false;
    if (isVerdict(error)) forgetCall(call);
    else error.unanswered = call;
    throw error;
  }
}

/** The user has changed something since a try that got no answer, so that one is settled first. */
async function sendEdited(request, details, earlier) {
  let outcome = await fetchOutcome(earlier);
  if (outcome.state === 'unknown') {
    try {
      // It may yet arrive. Under one key, the server lets only one of the two through.
      return await send(request, { ...details, key: earlier.key });
    } catch (error) {
      if (error.code !== 'idempotency_key_reused') throw error;
      await rememberCall(earlier);
      outcome = await fetchOutcome(earlier);
    }
  }
  if (outcome.state === 'running') {
    throw new ApiError({ code: 'request_in_progress', message: i18n.t('write.stillRunning') });
  }
  if (outcome.state === 'interrupted' && !earlier.inDoubt) {
    reportDoubt(earlier);
    throw new ApiError({ code: 'earlier_in_doubt', message: i18n.t('write.inDoubt') });
  }
  const wentThrough = outcome.state === 'done';
  if (wentThrough) reportSuccess(earlier);
  else forgetCall(earlier);
  // A change can be laid over the earlier one, whereas a second POST would make a second thing.
  if (!wentThrough || request.method !== 'post') {
    return send(request, { ...details, key: newRequestKey() });
  }
  throw new ApiError({
    code: 'earlier_went_through',
    message: i18n.t('write.earlierWentThrough', { label: earlier.label }),
    status: 409,
    body: { answer: outcome.answer },
  });
}

function sendOnce(request, label) {
  const intent = `${request.method} ${request.url}`;
  const details = { intent, label, body: JSON.stringify(request.data ?? null) };
  const earlier = unansweredCall(intent);
  if (earlier && earlier.body !== details.body) return sendEdited(request, details, earlier);
  return send(request, { ...details, key: earlier?.key ?? newRequestKey() });
}

/**
 * The calls that change something for the user, made safe to repeat. `label` names the action in the
 * banner that tells what became of it, should its answer be lost. Screens use them by `useWrite`.
 */
export const write = {
  post: (label, url, data) => sendOnce({ method: 'post', url, data }, label),
  put: (label, url, data) => sendOnce({ method: 'put', url, data }, label),
  patch: (label, url, data) => sendOnce({ method: 'patch', url, data }, label),
  delete: (label, url) => sendOnce({ method: 'delete', url }, label),
};
