import type { DatabaseFiles, SqlValue } from '../../src/services/database';

interface WorkerRequest {
  method: 'open' | 'query' | 'close' | 'delete';
  name: string;
  sql?: string;
  parameters?: SqlValue[];
}

/** expo-sqlite has no FTS5 in a browser, so the preview runs SQLite's own build in a worker. */
export function createBrowserDatabaseFiles(): DatabaseFiles {
  const worker = new globalThis.Worker('/databaseWorker.mjs', { type: 'module' });

  function callWorker<Result = void>(request: WorkerRequest): Promise<Result> {
    const { port1, port2 } = new MessageChannel();
    worker.postMessage(request, [port2]);
    return new Promise((resolve, reject) => {
      port1.onmessage = ({ data }: MessageEvent<{ result: Result; errorMessage?: string }>) => {
        port1.close();
        if (data.errorMessage === undefined) resolve(data.result);
        else reject(new Error(data.errorMessage));
      };
    });
  }

  return {
    async open(name) {
      await callWorker({ method: 'open', name });
      return {
        execute: (sql) => callWorker({ method: 'query', name, sql }),
        run: (sql, parameters) => callWorker({ method: 'query', name, sql, parameters }),
        getAll: (sql, parameters) => callWorker({ method: 'query', name, sql, parameters }),
        close: () => callWorker({ method: 'close', name }),
      };
    },
    delete: (name) => callWorker({ method: 'delete', name }),
  };
}
