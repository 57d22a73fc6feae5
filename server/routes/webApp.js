import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../base/refusal.js';
import { route } from '../http/route.js';

const PAGES = {
  '/': 'index.html',
  '/app': 'index.html',
  '/app/*': 'index.html',
  '/share/*': 'share.html',
};
// These files are named after their content.
const NEVER_CHANGES = /^(_expo\/static|assets)\//;

/** Serves the exported web app, where it has been built. */
export default async function webAppRoutes(app, { service }) {
  const root = service.settings.webDir;
  if (!existsSync(root)) return;
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });

  const options = () => route({ access: 'public', raw: true, hide: true });
  for (const [page, file] of Object.entries(PAGES)) {
    app.get(page, options(), (request, reply) => reply.sendFile(file));
  }
  app.get('/*', options(), (request, reply) => {
    const file = request.params['*'];
    if (!/\.\w+$/.test(file)) throw new Refusal('not_found');
    return reply.sendFile(file, NEVER_CHANGES.test(file) && { maxAge: '1y', immutable: true });
  });
}
