import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server on which tests may create databases. Without it they use PGlite. */
const SERVER_URL = process.env.TEST_DATABASE_URL;

export const skipWithoutPostgres = !SERVER_URL && 'needs PostgreSQL at TEST_DATABASE_URL';

async function administer(statement) {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new empty database, as `{ url, drop }`. Without a server, `url` is undefined. */
export async function createTestDatabase() {
  if (!SERVER_URL) return { drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(SERVER_URL), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
