import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ArchiveDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface ArchiveSharer {
  /** Streams a ZIP to a file, and hands that to the share sheet. */
  share(download: ArchiveDownload): Promise<void>;
  /** Deletes the file. share cannot: the receiving app may read it after the sheet has closed. */
  deleteDownloads(): void;
}

function deleteDownloads(): void {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
}

export const expoArchiveSharer: ArchiveSharer = {
  async share({ url, headers, fileName }) {
    deleteDownloads();
    const destination = new File(Paths.cache, 'exports', fileName);
    destination.parentDirectory.create();
    const file = await File.downloadFileAsync(url, destination, { headers });
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
  deleteDownloads,
};
