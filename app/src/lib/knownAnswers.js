const NOT_MODIFIED = 304;
const REMEMBERED = 30;

/** The latest answers to reads, in memory alone: the server forbids the device's own cache. */
const answers = new Map();

const keyOf = ({ url, params }) => `${url} ${JSON.stringify(params)}`;

/** Lets the server say that the answer to a read has not changed. */
export function offerKnownAnswer(config) {
  const known = answers.get(keyOf(config));
  if (!known) return;
  config.knownAnswer = known.data;
  config.headers['If-None-Match'] = known.etag;
  config.validateStatus = (status) => status < 300 || status === NOT_MODIFIED;
}

export function bodyOf({ config, status, headers, data }) {
  if (status === NOT_MODIFIED) return config.knownAnswer;
  if (headers.etag) {
    answers.set(keyOf(config), { etag: headers.etag, data });
    if (answers.size > REMEMBERED) answers.delete(answers.keys().next().value);
  }
  return data;
}

export const forgetAnswers = () => answers.clear();
