/** `npm run dev [-- --lan]`: starts the dev API, the app, the extension build and the worker. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { PYTHON_PATH } from '../dev/apiProcess';
import { copySqliteAssets } from '../dev/sqliteAssets';
import { findLanAddress, isListening } from './network';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DATA_DIRECTORY = 'dev/.data';
const DEFAULT_REDIS_PORT = 6379;

interface DevOptions {
  isLan: boolean;
  /** The address at which clients reach this machine. */
  host: string;
  apiPort: number;
  appPort: number;
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function readPort(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    exitWithMessage(`${variableName} must be a port number from 1 to 65535.`);
  }
  return port;
}

function readOptions(): DevOptions {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = lan ? process.env.LAN_ADDRESS || findLanAddress() : LOOPBACK_ADDRESS;
  return {
    isLan: lan,
    host: host ?? exitWithMessage('--lan found no network. Connect to one, or set LAN_ADDRESS.'),
    apiPort: readPort('API_PORT', 8000),
    appPort: readPort('APP_PORT', 8081),
  };
}

async function requireFreePort(variableName: string, port: number): Promise<void> {
  if (await isListening('localhost', port)) {
    exitWithMessage(`Port ${port} is in use. Stop what uses it, or set ${variableName}.`);
  }
}

function requireServerPackages(): void {
  // Poetry installs the project's own command last, so it marks a finished installation.
  if (!existsSync('server/.venv/bin/carrel')) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
}

function prepareDatabase(): void {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.server.prepare'], { stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

function isRedisListening(): Promise<boolean> {
  const { hostname, port } = new URL(process.env.REDIS_URL || `redis://${LOOPBACK_ADDRESS}`);
  return isListening(hostname, Number(port || DEFAULT_REDIS_PORT));
}

function createCommands({ isLan, host, apiPort, appPort }: DevOptions): ConcurrentlyCommandInput[] {
  const apiUrl = `http://${host}:${apiPort}`;
  return [
    {
      name: 'api',
      command: [
        `${PYTHON_PATH} -m uvicorn dev.server.main:app`,
        `--host ${isLan ? '0.0.0.0' : LOOPBACK_ADDRESS} --port ${apiPort}`,
        '--reload --reload-dir server/carrel --reload-dir dev/server',
        '--timeout-graceful-shutdown 2 --no-access-log',
      ].join(' '),
      env: { PUBLIC_URL: apiUrl },
    },
    {
      name: 'app',
      command: `expo start ./dev --dev-client --scheme carrel --host ${isLan ? 'lan' : 'localhost'} --port ${appPort}`,
      env: {
        CARREL_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...(isLan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      },
    },
    { name: 'extension', command: 'wxt build extension', env: { WXT_API_URL: apiUrl } },
  ];
}

const WORKER_COMMAND: ConcurrentlyCommandInput = {
  name: 'worker',
  command: [
    `${PYTHON_PATH} -m celery --quiet --app dev.server.worker worker --concurrency 1`,
    `--beat --schedule ${DATA_DIRECTORY}/celerybeat-schedule`,
  ].join(' '),
};

function printAddresses({ isLan, host, apiPort, appPort }: DevOptions, hasRedis: boolean): void {
  console.log(`App        http://localhost:${appPort}`);
  if (isLan) {
    console.log(`Phone      http://${host}:${appPort}, in a development build`);
    console.log('           Anyone on this network can sign in to any dev account.');
  }
  console.log(`API        http://${host}:${apiPort}`);
  console.log('Extension  extension/.output/chrome-mv3, loaded unpacked');
  console.log(`Worker     ${hasRedis ? 'on' : 'off, because Redis does not answer'}\n`);
}

async function main(): Promise<void> {
  const options = readOptions();
  requireServerPackages();
  await requireFreePort('API_PORT', options.apiPort);
  await requireFreePort('APP_PORT', options.appPort);
  prepareDatabase();
  copySqliteAssets();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const hasRedis = await isRedisListening();

  printAddresses(options, hasRedis);
  const commands = [...createCommands(options), ...(hasRedis ? [WORKER_COMMAND] : [])];
  const { result } = concurrently(commands, { killOthersOn: 'failure', prefixColors: 'auto' });
  // The failed command has already printed its error.
  await result.catch(() => process.exit(1));
}

main().catch((error: Error) => exitWithMessage(error.message));
