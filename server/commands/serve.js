import { readSettings } from '../settings.js';
import { listen } from './listen.js';

export async function run() {
  const { service, url } = await listen(readSettings('production'));
  service.log.info({ url }, 'ready');
}
