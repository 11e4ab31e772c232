import type { TestClient } from '../support/testClient';
import { syncInOrder } from './fixtures';

/** Returns the id of a note with the body "start" that both clients have. */
export async function createSharedNote(clientA: TestClient, clientB: TestClient) {
  const noteId = await clientA.createNote({ title: '', body: 'start' });
  await syncInOrder(clientA, clientB);
  return noteId;
}
