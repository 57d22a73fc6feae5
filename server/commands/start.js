import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { readSettings } from '../base/settings.js';
import { listen } from './listen.js';
import { answerOperatorRequests } from './operatorRequests.js';

const REGION_NAMES = {
  starter: 'starter region (approximate distances)',
  streets: 'street-level region',
};

const networkAddresses = (port) =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);

const OPTIONS = { demo: { type: 'boolean' }, 'no-simulated-drivers': { type: 'boolean' } };

export async function run(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const demo = values.demo ? await (await import('./demo.js')).prepareDemo() : undefined;
  const settings = {
    ...(demo?.settings ?? readSettings('local')),
    simulatedDrivers: !values['no-simulated-drivers'],
  };
  const { service, url } = await listen(settings);
  if (!settings.databaseUrl) await answerOperatorRequests(service);

  console.log(`\nMountain Ride is ready at ${url}, on the ${REGION_NAMES[service.region.kind]}.`);
  if (settings.host === '0.0.0.0')
    console.log(`From a phone: ${networkAddresses(new URL(url).port).join(' or ')}`);
  if (!settings.smtpUrl) console.log('Sign in with any e-mail address: its code is printed here.');
  if (demo) console.log(demo.welcome);

  if (!settings.simulatedDrivers) return;
  const { startSimulatedDrivers } = await import('../simulated/index.js');
  const { stop } = await startSimulatedDrivers({ service, baseUrl: url, fleet: demo?.fleet });
  service.onClose(stop);
}
