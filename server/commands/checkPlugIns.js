import { parseArgs } from 'node:util';
import { pushContract } from '../notifications/contract.js';
import { gatewayContract } from '../payments/contract.js';
import { DECLINING_CARD } from '../payments/localGateway.js';
import { loadGateway, loadPushSender } from '../wiring/plugIns.js';
import { readSettings } from '../base/settings.js';
import { SetupError } from '../base/setupError.js';

const OPTIONS = {
  card: { type: 'string', default: '4242424242424242' },
  'declining-card': { type: 'string', default: DECLINING_CARD },
  'device-token': { type: 'string', default: 'test-device' },
};

export async function run(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const { paymentGateway, pushSender } = readSettings('local');
  const cards = { goodNumber: values.card, decliningNumber: values['declining-card'] };
  const checks = Object.entries({
    ...(paymentGateway !== 'local' && gatewayContract(await loadGateway(paymentGateway), cards)),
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
