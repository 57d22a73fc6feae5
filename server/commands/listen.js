import closeWithGrace from 'close-with-grace';
import { openRegion } from '#region/index.js';
import { SECOND } from '#rules/time.js';
import { buildApp } from '../wiring/app.js';
import { createService } from '../wiring/service.js';
import { SetupError } from '../base/setupError.js';
import { progressDisplay } from './progress.js';

const SHUTDOWN_DEADLINE = 15 * SECOND;

export async function loadRegion({ regionDir, regionCacheDir }) {
  const progress = progressDisplay('Building the region');
  return openRegion({
    sourceDir: regionDir,
    cacheDir: regionCacheDir,
    onProgress: progress.update,
  }).finally(progress.end);
}

/** Starts the service on its port, and closes it cleanly on SIGINT or SIGTERM. */
export async function listen(settings) {
  const service = await createService(settings, { region: await loadRegion(settings) });
  const app = await buildApp(service);
  service.onClose(() => app.close());
  try {
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await service.close();
    throw new SetupError(
      `Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set PORT or HOST.`,
    );
  }
  service.jobs.start();

  // Past the deadline, or at a second signal, the process ends at once, which loses nothing.
  closeWithGrace({ delay: SHUTDOWN_DEADLINE, logger: service.log }, async ({ err }) => {
    if (err) service.log.error({ err }, 'stopping on an error');
    await service.close();
    service.log.info('stopped');
  });
  const host = ['0.0.0.0', '::'].includes(settings.host) ? '127.0.0.1' : settings.host;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
  if (settings.mode !== 'production') settings.publicUrl ??= url;
  return { service, app, url };
}
