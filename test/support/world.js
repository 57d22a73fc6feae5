import { after, SECOND } from '#rules/time.js';
import { buildApp } from '#server/wiring/app.js';
import { travelTo } from '#server/standIn/travel.js';
import { createService } from '#server/wiring/service.js';
import { readSettings } from '#server/base/settings.js';
import { createTestDatabase } from './database.js';
import { createPeople } from './people.js';
import { openStarter } from './region.js';

/** A Wednesday in January, 10:00 in the Alps. */
export const START = new Date('2027-01-13T09:00:00Z');

/**
 * The real server in stand-in mode, with its clock stopped and no port. It runs on PGlite, or on
 * PostgreSQL when TEST_DATABASE_URL is set.
 */
export async function createWorld({ region, settings, log, onRoute } = {}) {
  const database = await createTestDatabase();
  const service = await createService(
    { ...readSettings('stand-in', { LOG_LEVEL: 'error' }), databaseUrl: database.url, ...settings },
    { region: region ?? (await openStarter()), log },
  );
  service.clock.stopAt(START);
  const app = await buildApp(service, { onRoute });
  service.onClose(() => app.close());

  async function send({ method, url, body, headers }) {
    const response = await app.inject({ method, url, payload: body, headers });
    const isJson = response.body && response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : undefined };
  }

  return {
    service,
    app,
    send,
    ...createPeople(send),
    now: service.clock.now,
    /** The instant that many seconds from now. */
    in: (seconds) => after(service.clock.now(), seconds * SECOND),
    advance: (seconds) => travelTo(service, after(service.clock.now(), seconds * SECOND)),
    setClock: (instant) => travelTo(service, new Date(instant)),
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await service.close();
      await database.drop();
    },
  };
}
