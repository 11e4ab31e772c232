// Runs SQLite with FTS5 on the origin's private file system, for dev/browser/databaseFiles.ts.
import initializeSqlite from './sqlite3.mjs';

const databases = new Map();

/** The pool's files can be open in one tab at a time, so a second tab waits for the first. */
async function openPool() {
  await new Promise((resolve) => {
    navigator.locks.request('carrel-database', () => new Promise(() => resolve()));
  });
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 });
  return pool;
}

const poolPromise = openPool();

const methods = {
  async open({ name }, pool) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + 6);
    databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },
  query({ name, sql, parameters }) {
    const bind = parameters?.length ? parameters : undefined;
    return databases.get(name).exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
  },
  close({ name }) {
    databases.get(name).close();
    databases.delete(name);
  },
  delete({ name }, pool) {
    pool.unlink(`/${name}`);
  },
};

self.onmessage = async ({ data: request, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await methods[request.method](request, await poolPromise) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
