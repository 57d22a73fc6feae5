import { create } from 'axios';
import { apiUrl, appVersion } from '../config/env';
import { i18n } from '../i18n';
import { setOnline, useOutdated } from './connection';
import { bodyOf, offerKnownAnswer } from './knownAnswers';
import { noteServerTime } from './serverClock';
import { readToken } from './token';

export const REQUEST_TIMEOUT_MS = 10_000;
const UNAUTHORIZED = 401;
const UPGRADE_REQUIRED = 426;
/** What a proxy answers when our server is not behind it. */
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed call, with a `message` that is ready to show. */
export class ApiError extends Error {
  constructor({ code, message, status, body }) {
    super(message);
    this.code = code;
    this.status = status;
    this.body = body;
    this.fields = body?.fields;
    /** The server understood and said no, so repeating the call would not help. */
    this.refused = status >= 400 && status < 500 && status !== UPGRADE_REQUIRED;
  }
}

let handleRejectedToken = () => {};
export function onRejectedToken(handler) {
  handleRejectedToken = handler;
}

function toApiError({ response, code }) {
  if (!response) {
    return code === 'ETIMEDOUT'
      ? new ApiError({ code: 'timeout', message: i18n.t('errors.timeout') })
      : new ApiError({ code: 'unreachable', message: i18n.t('errors.unreachable') });
  }
  const { status, data: body } = response;
  // Only our own server's answers, which have a code, are worded for the user.
  const message = body?.code ? body.message : i18n.t('errors.server');
  return new ApiError({ code: body?.code ?? 'server_error', message, status, body });
}

function noteAnswer({ status, headers, data }) {
  setOnline(Boolean(data?.code) || !GATEWAY_STATUSES.includes(status));
  if (data?.code === 'update_required') useOutdated.setState(true, true);
  if (headers['x-server-time']) noteServerTime(Number(headers['x-server-time']));
}

/** Calls resolve to the answer's body and fail with an `ApiError`. */
export const api = create({
  baseURL: apiUrl,
  headers: { 'X-App-Version': appVersion },
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let readsHeld = Promise.resolve();
/** Keeps reads from leaving until `released` resolves. */
export const holdReads = (released) => void (readsHeld = released);
export const readsMayLeave = () => readsHeld;

api.interceptors.request.use(async (config) => {
  if (config.method === 'get') {
    await readsMayLeave();
    offerKnownAnswer(config);
  }
  const token = await readToken();
  if (token) config.headers.Authorization ??= `Bearer ${token}`;
  config.headers['Accept-Language'] = i18n.language;
  // Without this, a POST with no body claims to be a form, which the server does not read.
  if (config.data === undefined) config.headers['Content-Type'] = false;
  return config;
});

api.interceptors.response.use(
  (response) => {
    noteAnswer(response);
    return bodyOf(response);
  },
  async (error) => {
    if (error.code === 'ERR_CANCELED' || !error.isAxiosError) throw error;
    const failure = toApiError(error);
    if (error.response) noteAnswer(error.response);
    // One slow call is not an outage: it gets a retry button, and booking stays possible.
    else if (failure.code === 'unreachable') setOnline(false);

    const sentCurrentToken = error.config.headers.Authorization === `Bearer ${await readToken()}`;
    if (failure.status === UNAUTHORIZED && sentCurrentToken) handleRejectedToken();
    throw failure;
  },
);

const FILE_TIMEOUT_MS = 120_000;

/** A refusal is JSON, whatever was asked for. */
function readFileAnswer(bytes, headers, status) {
  const [type] = (headers['content-type'] ?? '').split(';');
  if (status < 300) return { bytes, type };
  return type === 'application/json' ? JSON.parse(new TextDecoder().decode(bytes)) : null;
}

/** Resolves to a file's `bytes` and media `type`. */
export const fetchFile = (path) =>
  api.get(path, {
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
    transformResponse: readFileAnswer,
  });
