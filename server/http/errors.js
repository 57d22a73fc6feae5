import { z } from 'zod';
import { isRefusalKey } from '#rules/refusals/index.js';
import { Refusal } from '../base/refusal.js';
import { askedLanguage } from './authenticate.js';

const MAX_NAMED_FIELDS = 10;
const LOCALES = { en: z.locales.en(), fr: z.locales.fr() };
const KEYS_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type' };

const fieldOf = (issue) => issue.path.join('.') || 'body';

function explainIssue(issue, language) {
  const refusal = isRefusalKey(issue.message)
    ? new Refusal(issue.message)
    : new Refusal('invalid_request', {
        field: fieldOf(issue),
        problem: LOCALES[language].localeError(issue),
      });
  return refusal.toReply(language);
}

function explainIssues(issues, language) {
  const named = issues.slice(0, MAX_NAMED_FIELDS).reverse();
  const fields = named.map((issue) => [fieldOf(issue), explainIssue(issue, language).message]);
  return { ...explainIssue(issues[0], language), fields: Object.fromEntries(fields) };
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // An id that is not even well formed names a record that does not exist.
  if (error.validationContext === 'params') return new Refusal('not_found');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(KEYS_BY_STATUS[error.statusCode] ?? 'invalid_request.unreadable');
  }
  return new Refusal('server_error');
}

/** A page of our own, such as the local gateway's, lies wherever this caller reached us. */
const withFullUrl = (body, { protocol, host }) =>
  body.actionUrl?.startsWith('/')
    ? { ...body, actionUrl: `${protocol}://${host}${body.actionUrl}` }
    : body;

/** Every failure leaves as `{ code, message }`, in the reader's language. */
export function answerError(error, request, reply) {
  const language = request.user?.language ?? askedLanguage(request);
  if (error.issues && error.validationContext && error.validationContext !== 'params') {
    return reply.code(400).send(explainIssues(error.issues, language));
  }
  const refusal = asRefusal(error);
  if (refusal.code === 'server_error' && refusal !== error) request.log.error({ err: error });
  return reply.code(refusal.statusCode).send(withFullUrl(refusal.toReply(language), request));
}
