/** Reads bodies as JSON only, and checks every part of a request against its zod schema. */
export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients send the JSON header on calls that have no body.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );

  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {}, { reportInput: true });
    return error
      ? { error: Object.assign(new Error('invalid input'), { issues: error.issues }) }
      : { value: data };
  });
}
