#!/usr/bin/env node
import { RegionError } from '#region/index.js';
import { SetupError } from './base/setupError.js';

const USAGE = `Usage: mountain-ride <command>

  start [--no-simulated-drivers]   local mode, with an embedded database (the default)
  start --demo                     the same on a simulated busy day, apart from your data
  serve                            production
  stand-in                         in memory, with switches for testing clients
  operator <e-mail>                make that account an operator
  remove-operator <e-mail>         make it a rider's again, and sign it out
  check-plug-ins                   test your PAYMENT_GATEWAY and PUSH_SENDER against their contracts
  download-region <folder>         fetch current map data, and build the region from it

Settings are environment variables: see docs/production.md.`;

const COMMANDS = {
  start: () => import('./commands/start.js'),
  serve: () => import('./commands/serve.js'),
  'stand-in': () => import('./commands/standIn.js'),
  operator: () => import('./commands/operator.js'),
  'remove-operator': () => import('./commands/removeOperator.js'),
  'check-plug-ins': () => import('./commands/checkPlugIns.js'),
  'download-region': () => import('./commands/downloadRegion.js'),
};

const words = process.argv.slice(2);
const name = words[0] && !words[0].startsWith('-') ? words.shift() : 'start';

if (words.includes('--help') || !Object.hasOwn(COMMANDS, name)) {
  console.log(USAGE);
  process.exitCode = words.includes('--help') ? 0 : 2;
} else {
  try {
    await (await COMMANDS[name]()).run(words);
  } catch (error) {
    const mendable =
      error instanceof SetupError ||
      error instanceof RegionError ||
      error.code?.startsWith?.('ERR_PARSE_ARGS');
    console.error(mendable ? error.message : error);
    process.exit(1);
  }
}
