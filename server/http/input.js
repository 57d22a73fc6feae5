/** Clients leave a parameter empty when they have no value for it, and `lat=` is not latitude 0. */
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Reads bodies as JSON only, and checks every part of a request against its zod schema. */
export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients send the JSON header on calls that have no body.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );

  app.setValidatorCompiler(({ schema, httpPart }) => (input) => {
    const given = httpPart === 'querystring' ? withoutBlanks(input) : input;
    const { data, error } = schema.safeParse(given ?? {}, { reportInput: true });
    return error
      ? { error: Object.assign(new Error('invalid input'), { issues: error.issues }) }
      : { value: data };
  });
}
