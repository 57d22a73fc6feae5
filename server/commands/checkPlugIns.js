import { parseArgs } from 'node:util';
import { pushContract } from '../notifications/contract.js';
import { gatewayContract } from '../payments/contract.js';
import { returnUrl } from '../payments/gateway.js';
import { DECLINING_CARD } from '../payments/local/operations.js';
import { loadGateway, loadPushSender, LOCAL_GATEWAYS } from '../wiring/plugIns.js';
import { readSettings } from '../base/settings.js';
import { SetupError } from '../base/setupError.js';

const OPTIONS = {
  card: { type: 'string', default: '4242424242424242' },
  'declining-card': { type: 'string', default: DECLINING_CARD },
  'challenged-card': { type: 'string' },
  'device-token': { type: 'string', default: 'test-device' },
};

export async function run(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const service = { settings: readSettings('local') };
  const { paymentGateway, pushSender } = service.settings;
  const cards = {
    good: values.card,
    declining: values['declining-card'],
    challenged: values['challenged-card'],
  };
  const checks = Object.entries({
    ...(!LOCAL_GATEWAYS.includes(paymentGateway) &&
      gatewayContract(await loadGateway(paymentGateway, service), {
        cards,
        returnUrl: returnUrl(service),
      })),
    ...(pushSender !== 'local' &&
      pushContract(await loadPushSender(pushSender), { deviceToken: values['device-token'] })),
  });
  if (checks.length === 0)
    throw new SetupError('Set PAYMENT_GATEWAY or PUSH_SENDER to the path of your module.');

  let failed = 0;
  for (const [name, check] of checks) {
    const problem = await check().then(
      () => null,
      (error) => error.message.split('\n')[0],
    );
    console.log(problem === null ? `ok      ${name}` : `FAILED  ${name}: ${problem}`);
    if (problem !== null) failed += 1;
  }
  console.log(`${checks.length - failed} passed, ${failed} failed`);
  // The owner's module may keep a connection open.
  process.exit(failed > 0 ? 1 : 0);
}
