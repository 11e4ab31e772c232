import type { Item, Mutation } from '../../../common/api/types';
import { replayItemMutations } from '../../../common/sync/replay';
import { resolveContextAliases } from '../contexts';
import type { Transaction } from '../database';
import { enqueueMutation } from '../enqueue';
import { loadItem, removeItems, saveItems } from '../itemStorage';

type WithoutEnvelope<Each> = Each extends Mutation ? Omit<Each, 'mutationId' | 'updatedAt'> : never;

export type MutationContent = WithoutEnvelope<Mutation>;

/** One user action: its records and outbox entries share this transaction and time. */
export interface Writer {
  transaction: Transaction;
  now: string;
  createId: () => string;
}

export async function queueMutation(writer: Writer, content: MutationContent): Promise<Mutation> {
  const mutation = { ...content, mutationId: writer.createId(), updatedAt: writer.now };
  await enqueueMutation(writer.transaction, mutation, writer.createId);
  return mutation;
}

export async function saveLocalItem({ transaction }: Writer, item: Item): Promise<void> {
  await saveItems(transaction, await resolveContextAliases(transaction, [item]));
}

/**
 * Queues a mutation and applies it to the local item. It is queued even if the item was purged
 * under an open editor, because the server then keeps the text as a conflict copy.
 */
export async function mutateItem(
  writer: Writer,
  content: Extract<MutationContent, { itemId: string }>,
): Promise<void> {
  const mutation = await queueMutation(writer, content);
  const item = await loadItem(writer.transaction, content.itemId);
  const changedItem = item && replayItemMutations(item, [mutation]);
  if (changedItem) await saveLocalItem(writer, changedItem);
  else await removeItems(writer.transaction, [content.itemId]);
}

function pickFields<Values extends object>(values: object, fields: string[]): Values {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  ) as Values;
}

/** Returns the fields of changes that differ from baseValues, or null if none does. */
export function diffFields<Values extends object>(
  baseValues: Values,
  changes: Values,
): { baseValues: Values; changes: Values } | null {
  const fields = Object.entries(changes)
    .filter(([field, value]) => value !== undefined && value !== baseValues[field as keyof Values])
    .map(([field]) => field);
  if (fields.length === 0) return null;
  return { baseValues: pickFields(baseValues, fields), changes: pickFields(changes, fields) };
}
