const CHANNEL_NAME = 'storage-changes';

/** Tells the extension's open pages to read storage again. */
export function broadcastChange(): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage(null);
  channel.close();
}

export function subscribeToChanges(listener: () => void): void {
  new BroadcastChannel(CHANNEL_NAME).addEventListener('message', listener);
}
