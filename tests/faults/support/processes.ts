import { execFile, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { vi } from 'vitest';

export const runCommand = promisify(execFile);

/** The timeout exceeds the client's longest backoff, and the first retry delay of an upload. */
export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 90_000, interval: 100 });
}

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

interface ServerProcessOptions extends SpawnOptions {
  command: string[];
  /** Matches the line of output that tells that the server is ready. */
  readyPattern: RegExp;
  stopSignal?: NodeJS.Signals;
}

/** A child process that a test can kill and start again. `logLines` spans all its runs. */
export function createServerProcess(options: ServerProcessOptions) {
  const { command, readyPattern, stopSignal = 'SIGKILL', ...spawnOptions } = options;
  const logLines: string[] = [];
  let child: ChildProcess | null = null;

  return {
    logLines,
    /** Does nothing if the process is running. */
    async start() {
      if (child) return;
      const started = spawn(command[0], command.slice(1), spawnOptions);
      child = started;
      await new Promise<void>((resolve, reject) => {
        for (const output of [started.stdout, started.stderr]) {
          createInterface(output).on('line', (line) => {
            logLines.push(line);
            if (readyPattern.test(line)) resolve();
          });
        }
        started.on('error', reject);
        started.on('close', (exitCode) => {
          child = null;
          const output = logLines.slice(-10).join('\n');
          reject(new Error(`command=${command.join(' ')} ended, exitCode=${exitCode}\n${output}`));
        });
      });
    },
    async kill() {
      if (child?.kill(stopSignal)) await once(child, 'close');
    },
  };
}
