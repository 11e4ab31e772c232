import { getItem } from '../itemQueries';
import { updateItem } from './editItems';
import { deleteItems } from './trash';
import type { Writer } from './writer';

export type ConflictChoice = 'original' | 'copy' | 'both';

/** Keeps the chosen text. The other text goes to Trash, where it can still be restored. */
export async function resolveConflict(
  writer: Writer,
  copyId: string,
  choice: ConflictChoice,
): Promise<void> {
  const copy = await getItem(writer.transaction, copyId);
  if (copy?.type !== 'note' || copy.conflictOfId === null) return;
  const original = await getItem(writer.transaction, copy.conflictOfId);
  await updateItem(writer, copyId, { conflictOfId: null });

  if (choice === 'original') {
    await deleteItems(writer, [copyId]);
  } else if (choice === 'copy' && original?.type === 'note' && original.deletedAt === null) {
    // The bodies are exchanged, so that the kept text has the id that citations point to.
    await updateItem(writer, original.id, { body: copy.body });
    await updateItem(writer, copyId, { body: original.body });
    await deleteItems(writer, [copyId]);
  }
}
