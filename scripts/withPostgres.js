// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../test/support/postgresCluster.js';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres(['fsync=off']);
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
await postgres.stop();
