import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PYTHON_PATH, startApiProcess } from '../../../dev/apiProcess';
import { createDevApi } from '../../../dev/devApi';
import { startPostgres } from './postgres';
import { createServerProcess, findFreePort, runCommand } from './processes';
import { startHangingSmtpServer, startModelServer } from './remoteServers';

/** Set by `npm run faults`. Without it the runs are small and the server's timeouts short. */
export const IS_FULL_RUN = process.env.FAULT_RUN === 'full';

const SHORT_TIMEOUTS = { SMTP_TIMEOUT_SECONDS: '0.5', LLM_TIMEOUT_SECONDS: '2' };
const CELERY_ARGUMENTS = ['-m', 'celery', '--app', 'carrel.worker'];

async function createReplica(environment: NodeJS.ProcessEnv) {
  const port = await findFreePort();
  const options = ['--port', String(port), '--timeout-keep-alive', '75'];
  const server = createServerProcess({
    command: [PYTHON_PATH, '-m', 'uvicorn', 'carrel.main:app', ...options],
    env: environment,
    readyPattern: /running on http/,
  });
  return {
    ...server,
    url: `http://127.0.0.1:${port}`,
    readLog: () => server.logLines.map((line) => JSON.parse(line)),
  };
}

/**
 * Starts the production entry on a private PostgreSQL. Redis and the worker are ready to start.
 * A dev API on the same database only creates accounts.
 */
export async function startDeployment({ replicaCount }: { replicaCount: number }) {
  const postgres = await startPostgres();
  const model = await startModelServer();
  const smtp = await startHangingSmtpServer();
  const directory = await mkdtemp(join(tmpdir(), 'carrel-faults-'));
  const mediaDirectory = join(directory, 'media');
  const redisSocketPath = join(directory, 'redis.sock');
  const jwtSecret = randomUUID() + randomUUID();
  const devApi = await startApiProcess({ DATABASE_URL: postgres.url, JWT_SECRET: jwtSecret });

  // Nothing else is inherited, so no setting of the developer's can name another host.
  const environment = {
    PATH: process.env.PATH,
    DATABASE_URL: devApi.databaseUrl,
    JWT_SECRET: jwtSecret,
    PUBLIC_URL: 'http://127.0.0.1',
    MEDIA_DIRECTORY: mediaDirectory,
    REDIS_URL: `redis+socket://${redisSocketPath}`,
    LLM_BASE_URL: model.url,
    LLM_MODEL: 'stand-in',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtp.port),
    SMTP_SENDER: 'carrel@example.com',
    ...(IS_FULL_RUN ? {} : SHORT_TIMEOUTS),
  };
  const replicas = await Promise.all(
    Array.from({ length: replicaCount }, () => createReplica(environment)),
  );
  const redis = createServerProcess({
    command: ['redis-server', '--port', '0', '--unixsocket', redisSocketPath, '--save', ''],
    cwd: directory,
    readyPattern: /ready to accept connections/i,
  });
  const worker = createServerProcess({
    command: [PYTHON_PATH, ...CELERY_ARGUMENTS, 'worker', '--pool', 'solo'],
    env: { ...environment, PYTHONUNBUFFERED: '1' },
    readyPattern: /\[queues\]/,
  });

  return {
    postgres,
    model,
    redis,
    worker,
    replicas,
    mediaDirectory,
    devApi: createDevApi(devApi.url),
    lockTable: (tableName: string) => postgres.lockTable(devApi.databaseUrl, tableName),
    countReservedCredits: () =>
      postgres.selectCount(
        devApi.databaseUrl,
        'SELECT count(*) FROM credit_reservations WHERE expires_at > now()',
      ),
    /** Queues a task, as the scheduler does. */
    sendTask: (name: string) =>
      runCommand(PYTHON_PATH, [...CELERY_ARGUMENTS, 'call', `carrel.worker.${name}`], {
        env: environment,
      }),
    /** Ends every fault, and starts PostgreSQL and the replicas if they are not running. */
    async restore() {
      model.hangAfterTokenCount = null;
      await Promise.all([postgres, ...replicas].map((server) => server.start()));
    },
    async stop() {
      await Promise.all([...replicas, worker, redis].map((server) => server.kill()));
      model.stop();
      smtp.stop();
      await devApi.stop();
      await postgres.remove();
      await rm(directory, { recursive: true });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
