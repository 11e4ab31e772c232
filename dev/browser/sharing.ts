import type { ArchiveSharer } from '../../src/services/archiveSharer';
import type { ShareReceiver } from '../../src/services/shareReceiver';
import { useDevControls } from '../controls';
import { fetchUnlessOffline } from './network';

export const scriptedShareReceiver: ShareReceiver = {
  getSharedText: () => useDevControls.getState().incomingShare,
  clear: () => useDevControls.setState({ incomingShare: null, incomingLink: null }),
};

/** A browser download stands in for the share sheet. */
export const browserArchiveSharer: ArchiveSharer = {
  async share({ url, headers, fileName }) {
    const response = await fetchUnlessOffline(url, { headers });
    if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
  deleteDownloads: () => undefined,
};
