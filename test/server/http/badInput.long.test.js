import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { seededRandom } from '../../support/random.js';
import { recordRoutes, ROUTE_TABLE, sampleCall } from '../../support/routeTable.js';
import { stageScene } from '../../support/scene.js';
import { useWorld } from '../../support/sharedWorld.js';

const { routes, options } = recordRoutes();
const world = useWorld(options);

const MARKUP = `<img src=x onerror=alert(1)>'";--=1`;
const BAD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  91,
  -181,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [[]],
  [null],
  {},
  { length: 1 },
  '',
  ' ',
  'NaN',
  'Infinity',
  '1e999',
  'a\0b',
  '\ud83d',
  '__proto__',
  'constructor',
  MARKUP,
  'x'.repeat(5000),
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '2027-02-30T10:00:00Z',
  '9998-12-31T23:59:59Z',
  '2027-01-20T10:00:00',
  '00000000-0000-0000-0000-000000000000',
  '99999999999999_00000000-0000-0000-0000-000000000000',
];
const BAD_BODIES = {
  [`{"a":"${'x'.repeat(2 ** 21)}"}`]: 413,
  [`${'['.repeat(50_000)}${']'.repeat(50_000)}`]: 400,
  '{"__proto__":{"role":"operator"}}': 400,
  '{"unfinished":': 400,
  '"text"': 400,
};
const BAD_PARAMS = [
  'x',
  '%00',
  '%ff',
  '..%2f..',
  '-1',
  '99999999999',
  'x'.repeat(500),
  '00000000-0000-0000-0000-000000000000',
];

/** The path of every field in a JSON Schema. */
function fieldsOf({ properties = {}, items, anyOf = [] }) {
  const children = items ? { 0: items } : properties;
  return [
    ...Object.entries(children).flatMap(([key, child]) => [
      [key],
      ...fieldsOf(child).map((path) => [key, ...path]),
    ]),
    ...anyOf.flatMap(fieldsOf),
  ];
}

const replaced = (holder, [key, ...rest], value) =>
  Object.assign(Array.isArray(holder) ? [...holder] : { ...holder }, {
    [key]: rest.length > 0 ? replaced(holder?.[key], rest, value) : value,
  });

function assertAnswered({ status, body }, what) {
  assert.ok(status < 500, `${status} for ${what}`.slice(0, 300));
  if (status >= 400)
    assert.ok(
      body.code && body.message && !/undefined/.test(body.code),
      `no cause for ${what}`.slice(0, 300),
    );
}

for (const name of Object.keys(ROUTE_TABLE)) {
  test(`${name} refuses bad input with its cause, or takes it, and never fails`, async (t) => {
    const { body, querystring, params } = routes.get(name).schema;
    if (!body && !querystring && !params) return t.skip('it takes no input');
    const scene = await stageScene(world);
    const { method, path, allowed, input, send } = await sampleCall(name, scene);
    const person = scene.people[allowed[0]];
    const { pick } = seededRandom(name.length);

    const schema = body ?? querystring;
    const fields = schema
      ? fieldsOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
      : [];
    const inputs = fields.flatMap((field) =>
      BAD_VALUES.map((value) => replaced(input, field, value)),
    );
    const doubly = inputs
      .map((given) => replaced(given, pick(fields), pick(BAD_VALUES)))
      .slice(0, 40);
    for (const given of [...inputs, ...doubly])
      assertAnswered(await send(person, given), JSON.stringify(given));

    for (const [raw, status] of body ? Object.entries(BAD_BODIES) : []) {
      const answer = await person.try(method, path, raw, { 'content-type': 'application/json' });
      assertAnswered(answer, raw);
      assert.equal(answer.status, status, raw.slice(0, 40));
    }
    for (const value of params ? BAD_PARAMS : []) {
      assertAnswered(
        await person.try(method, name.split(' ')[1].replace(/:\w+/g, value), body && input),
        value,
      );
    }
  });
}

test('a refusal names the field at fault', async () => {
  const rider = await world.rider();
  const { status, body } = await rider.try('POST', '/quotes', {
    pickup: { address: 'A', lat: 91, lng: 6 },
    drop: { address: 'B', lat: 45, lng: 6 },
  });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['pickup.lat']]);
  assert.match(body.message, /pickup\.lat.*90/);
  assert.equal(
    (await rider.try('POST', '/quotes', 'a=1', { 'content-type': 'text/plain' })).status,
    415,
  );
});

test('markup is kept as the text that it is', async () => {
  const rider = await world.rider({ name: MARKUP });
  const trip = await world.book(rider, { note: MARKUP });
  assert.deepEqual([trip.note, trip.rider.name], [MARKUP, MARKUP]);
});
