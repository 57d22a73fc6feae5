import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { asOutside } from '../db/outside.js';
import { createLocalSender } from '../notifications/localSender.js';
import { createLocalGateway } from '../payments/localGateway.js';
import { SetupError } from '../base/setupError.js';

/** The owner's module has a default export that makes the implementation. */
async function load(setting, source, methods) {
  let made;
  try {
    const { default: create } = await import(pathToFileURL(path.resolve(source)));
    made = await create();
  } catch (error) {
    throw new SetupError(`${setting}: cannot load ${source}: ${error.message}`);
  }
  const missing = methods.filter((method) => typeof made?.[method] !== 'function');
  if (missing.length > 0) throw new SetupError(`${setting}: ${source} lacks ${missing.join(', ')}`);
  return asOutside(made, { names: methods });
}

export const loadGateway = (source, service) =>
  source === 'local'
    ? asOutside(createLocalGateway(service))
    : load('PAYMENT_GATEWAY', source, ['saveCard', 'authorise', 'capture', 'release', 'refund']);

export const loadPushSender = (source, service) =>
  source === 'local'
    ? asOutside(createLocalSender(service))
    : load('PUSH_SENDER', source, ['register', 'send']);
