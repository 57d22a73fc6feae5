import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../base/setupError.js';
import { asOutside } from '../db/outside.js';
import { createLocalSender } from '../notifications/localSender.js';
import { createLocalGateway } from '../payments/local/gateway.js';

const SENDER_METHODS = ['register', 'send'];
const MONEY_METHODS = ['authorise', 'capture', 'release', 'refund'];
const GATEWAY_METHODS = [...MONEY_METHODS, 'saveCard', 'openCardPage', 'lookUp'];

/** Neither moves money. The second takes cards on its own page alone. */
export const LOCAL_GATEWAYS = ['local', 'local-page'];

/**
 * The owner's module has a default export that makes the implementation. Of the `known` methods, it
 * must have those that `neededBy` names for it.
 */
async function load(setting, source, known, neededBy = () => known) {
  let made;
  try {
    const { default: create } = await import(pathToFileURL(path.resolve(source)));
    made = await create();
  } catch (error) {
    throw new SetupError(`${setting}: cannot load ${source}: ${error.message}`);
  }
  const names = known.filter((method) => typeof made?.[method] === 'function');
  const missing = neededBy(names).filter((method) => !names.includes(method));
  if (missing.length > 0) throw new SetupError(`${setting}: ${source} lacks ${missing.join(', ')}`);
  return asOutside(made, { names });
}

const neededByGateway = (methods) => [
  ...(methods.includes('openCardPage') ? ['lookUp'] : ['saveCard']),
  ...MONEY_METHODS,
];

export async function loadGateway(source, service) {
  if (LOCAL_GATEWAYS.includes(source)) {
    const { saveCard, ...gateway } = createLocalGateway(service);
    return asOutside(source === 'local' ? { ...gateway, saveCard } : gateway);
  }
  const gateway = await load('PAYMENT_GATEWAY', source, GATEWAY_METHODS, neededByGateway);
  const { mode, publicUrl } = service.settings;
  if (gateway.lookUp && mode === 'production' && !publicUrl)
    throw new SetupError('PUBLIC_URL is needed: your gateway’s pages send riders back to it.');
  return gateway;
}

export const loadPushSender = (source, service) =>
  source === 'local'
    ? asOutside(createLocalSender(service))
    : load('PUSH_SENDER', source, SENDER_METHODS);
