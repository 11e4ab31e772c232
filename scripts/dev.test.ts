import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

function runDev(environment) {
  return spawnSync('node_modules/.bin/tsx', ['scripts/dev.ts'], {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}

test('a port in use stops npm run dev with one line', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  const { status, stderr } = runDev({ API_PORT: String(port) });

  expect(status).toBe(1);
  expect(stderr).toBe(`Port ${port} is in use. Stop what uses it, or set API_PORT.\n`);
});

test('an invalid port stops npm run dev with one line', () => {
  const { status, stderr } = runDev({ APP_PORT: 'eighty' });

  expect(status).toBe(1);
  expect(stderr).toBe('APP_PORT must be a port number from 1 to 65535.\n');
});
