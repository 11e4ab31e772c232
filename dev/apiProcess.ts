import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createApiClient } from '../common/api/client';

/** Relative to the repository root, which is the working directory of every npm script. */
export const PYTHON_PATH = 'server/.venv/bin/python';

export interface ApiProcess {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/**
 * Starts the dev API on a free loopback port, with a temporary database on the PostgreSQL server
 * that DATABASE_URL names. `environment` overrides settings by their variable names.
 */
export async function startApiProcess(
  environment: Record<string, string> = {},
): Promise<ApiProcess> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.server.temporary_api'], {
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    const { url, databaseUrl }: Omit<ApiProcess, 'stop'> = JSON.parse(line);
    await createApiClient({ baseUrl: url }).get('/health');
    return {
      url,
      databaseUrl,
      stop: async () => {
        child.stdin.end();
        await exit;
      },
    };
  }
  const [exitCode] = await exit;
  throw new Error(`The dev API exited with exitCode=${exitCode} before it listened`);
}
