import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Files under the app's audio directory. Paths are relative, since iOS moves the container. */
export interface AudioFileStore {
  /** The names of a directory's entries; none if it is missing. */
  list(directoryPath: string): Promise<string[]>;
  /** Null if the file is missing. */
  getSize(path: string): Promise<number | null>;
  /** Returns fewer than byteCount bytes at the end of the file. */
  read(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates an empty file and its directories, replacing any existing file. */
  create(path: string): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory, if it exists. */
  delete(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Streams the file in a multipart PUT, as the field `file`. Resolves to the HTTP status. */
  upload(path: string, request: FileRequest): Promise<number>;
  /** Streams a GET response into the file. Rejects unless the status is 2xx. */
  download(path: string, request: FileRequest): Promise<void>;
}

// The audio libraries default to the cache directory, which iOS may empty.
function getAudioUri(path: string): string {
  return Paths.join(Paths.document, 'audio', path);
}

export function getAudioFile(path: string): File {
  return new File(getAudioUri(path));
}

export const expoAudioFileStore: AudioFileStore = {
  async list(directoryPath) {
    const directory = new Directory(getAudioUri(directoryPath));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async getSize(path) {
    const file = getAudioFile(path);
    return file.exists ? file.size : null;
  },

  async read(path, offset, byteCount) {
    const handle = getAudioFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async create(path) {
    getAudioFile(path).create({ intermediates: true, overwrite: true });
  },

  async append(path, bytes) {
    const handle = getAudioFile(path).open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  move: (sourcePath, destinationPath) =>
    getAudioFile(sourcePath).move(getAudioFile(destinationPath), { overwrite: true }),

  async delete(path) {
    const uri = getAudioUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  async upload(path, { url, headers, signal }) {
    const { status } = await getAudioFile(path).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'audio/wav',
      // A background session waits for days instead of failing, which would stall the queue.
      sessionType: 'foreground',
      headers,
      signal,
    });
    return status;
  },

  async download(path, { url, headers, signal }) {
    await File.downloadFileAsync(url, getAudioFile(path), { headers, signal, idempotent: true });
  },
};
