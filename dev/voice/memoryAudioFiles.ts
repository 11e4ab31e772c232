import type { AudioFileStore } from '../../src/services/voice/audioFiles';

export interface MemoryAudioFiles extends AudioFileStore {
  contents: Map<string, Uint8Array<ArrayBuffer>>;
  freeBytes: number;
}

interface MemoryAudioFilesOptions {
  fetch?: (url: string, request: RequestInit) => Promise<Response>;
  /** Resolves to the files that exist at the start. */
  load?: () => Promise<[string, Uint8Array<ArrayBuffer>][]>;
  /** Receives each change. `bytes` is null for a deletion. */
  persist?: (path: string, bytes: Uint8Array<ArrayBuffer> | null) => Promise<unknown>;
}

export function concatenateBytes(...parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function createMemoryAudioFiles({
  fetch = (...request) => globalThis.fetch(...request),
  load = async () => [],
  persist = async () => undefined,
}: MemoryAudioFilesOptions = {}): MemoryAudioFiles {
  const contents: MemoryAudioFiles['contents'] = new Map();
  const loaded = load().then((files) => files.forEach((file) => contents.set(...file)));

  function getBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`path=${path} does not exist`);
    return bytes;
  }

  async function setBytes(path: string, bytes: Uint8Array<ArrayBuffer> | null): Promise<void> {
    if (bytes) contents.set(path, bytes);
    else contents.delete(path);
    await persist(path, bytes);
  }

  async function listDescendants(directoryPath: string): Promise<string[]> {
    await loaded;
    return [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const files: MemoryAudioFiles = {
    contents,
    freeBytes: Infinity,
    async list(directoryPath) {
      const paths = await listDescendants(directoryPath);
      const names = paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)];
    },
    getSize: (path) => loaded.then(() => contents.get(path)?.length ?? null),
    read: async (path, offset, byteCount) => getBytes(path).slice(offset, offset + byteCount),
    create: (path) => setBytes(path, new Uint8Array()),
    async append(path, bytes) {
      if (bytes.length > files.freeBytes) throw new Error(`No space left to write path=${path}`);
      await setBytes(path, concatenateBytes(getBytes(path), bytes));
    },
    async move(sourcePath, destinationPath) {
      await setBytes(destinationPath, getBytes(sourcePath));
      await setBytes(sourcePath, null);
    },
    async delete(path) {
      for (const deletedPath of [path, ...(await listDescendants(path))]) {
        await setBytes(deletedPath, null);
      }
    },
    getFreeBytes: async () => files.freeBytes,
    async upload(path, { url, headers, signal }) {
      const body = new FormData();
      body.append('file', new Blob([getBytes(path)], { type: 'audio/wav' }), 'recording.wav');
      return (await fetch(url, { method: 'PUT', headers, body, signal })).status;
    },
    async download(path, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
      await setBytes(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
  return files;
}
