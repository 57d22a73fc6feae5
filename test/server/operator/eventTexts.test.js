import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { REACTIONS } from '#server/wiring/reactions.js';

const TEXTS = new URL('../../../app/src/i18n/', import.meta.url);

test('the operator’s history has a text for every type of event', () => {
  const { event } = readdirSync(TEXTS, { recursive: true })
    .filter((file) => file.endsWith('en.json'))
    .map((file) => JSON.parse(readFileSync(new URL(file, TEXTS))))
    .find((texts) => texts.event);
  assert.deepEqual(
    Object.keys(REACTIONS).filter((type) => !event[type]),
    [],
  );
});
