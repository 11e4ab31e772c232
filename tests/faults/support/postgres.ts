import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServerProcess, runCommand, waitUntil } from './processes';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

async function findProgramDirectory() {
  const configured = await runCommand('pg_config', ['--bindir']).catch(() => null);
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directory = [
    ...(configured ? [configured.stdout.trim()] : []),
    ...versions.reverse().map((version) => join(DEBIAN_DIRECTORY, version, 'bin')),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!directory) throw new Error(`initdb is not in pg_config --bindir or ${DEBIAN_DIRECTORY}`);
  return directory;
}

/** PostgreSQL refuses to run as root, so root runs it as nobody. */
async function getOwnerIds(): Promise<{ uid?: number; gid?: number }> {
  if (process.getuid() !== 0) return {};
  const readId = async (flag) => Number((await runCommand('id', [flag, 'nobody'])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}

/** Starts a private cluster with default settings, on a Unix socket in a temporary directory. */
export async function startPostgres() {
  const programDirectory = await findProgramDirectory();
  const getProgram = (name: string) => join(programDirectory, name);
  const directory = await mkdtemp(join(tmpdir(), 'carrel-postgres-'));
  const ownerIds = await getOwnerIds();
  if (ownerIds.uid) await chown(directory, ownerIds.uid, ownerIds.gid);
  const options = { ...ownerIds, cwd: directory, env: { PATH: process.env.PATH, LC_ALL: 'C' } };

  const initOptions = ['--username=carrel', '--auth=trust', '--encoding=UTF8', '--no-sync'];
  await runCommand(getProgram('initdb'), ['-D', 'data', ...initOptions], options);
  const server = createServerProcess({
    ...options,
    command: [getProgram('postgres'), '-D', 'data', '-k', directory, '-h', '', '-p', '5432'],
    readyPattern: /ready to accept connections/,
    // An immediate shutdown writes no checkpoint, so the next start is a crash recovery.
    stopSignal: 'SIGQUIT',
  });
  await server.start();

  const url = `postgresql://carrel@/postgres?host=${directory}&port=5432`;
  const getPsqlArguments = (databaseUrl: string) => ['-XAtq', databaseUrl];
  async function selectCount(databaseUrl: string, sql: string) {
    const { stdout } = await runCommand(getProgram('psql'), [
      ...getPsqlArguments(databaseUrl),
      '-c',
      sql,
    ]);
    return Number(stdout);
  }

  return {
    ...server,
    url,
    selectCount,
    /** Blocks writes to a table, and no reads, until `unlock` is called. */
    async lockTable(databaseUrl: string, tableName: string) {
      const psql = spawn(getProgram('psql'), getPsqlArguments(databaseUrl));
      psql.stdin.write(`BEGIN; LOCK ${tableName} IN EXCLUSIVE MODE; SELECT 'locked';\n`);
      await once(psql.stdout, 'data');
      return {
        waitForBlockedWriter: () =>
          waitUntil(() =>
            selectCount(databaseUrl, 'SELECT count(*) FROM pg_locks WHERE NOT granted'),
          ),
        unlock: () => psql.stdin.end(),
      };
    },
    async remove() {
      await server.kill();
      await rm(directory, { recursive: true });
    },
  };
}
