import type { Context } from '../../../common/api/types';
import { replayContextMutations } from '../../../common/sync/replay';
import { InputError, requireWithinLimits } from '../../../common/sync/validation';
import { getContext, listContexts, saveContext } from '../contexts';
import { selectItemIds } from '../itemQueries';
import { deleteItems } from './trash';
import { diffFields, queueMutation, type Writer } from './writer';

type ContextChanges = Partial<Pick<Context, 'name' | 'colour' | 'isExcludedFromAi'>>;
type NewContext = ContextChanges & Pick<Context, 'name' | 'colour'>;

/** Returns the trimmed name, and throws unless the context contextId can have it. */
async function requireName(writer: Writer, contextId: string, input: string): Promise<string> {
  const name = input.trim();
  if (name === '') throw new InputError('empty_context_name', 'name is empty');
  requireWithinLimits({ name });
  const duplicate = (await listContexts(writer.transaction)).find(
    (context) => context.id !== contextId && context.name.toLowerCase() === name.toLowerCase(),
  );
  if (duplicate) {
    throw new InputError('duplicate_context_name', `name is in use by contextId=${duplicate.id}`);
  }
  return name;
}

export async function createContext(writer: Writer, input: NewContext): Promise<string> {
  const id = writer.createId();
  const context: Context = {
    id,
    name: await requireName(writer, id, input.name),
    colour: input.colour,
    isExcludedFromAi: input.isExcludedFromAi ?? false,
    updatedAt: writer.now,
    deletedAt: null,
  };
  await queueMutation(writer, { kind: 'createContext', context });
  await saveContext(writer.transaction, context);
  return id;
}

export async function updateContext(
  writer: Writer,
  contextId: string,
  changes: ContextChanges,
): Promise<void> {
  const context = await getContext(writer.transaction, contextId);
  if (!context) return;
  const name =
    changes.name === undefined ? undefined : await requireName(writer, context.id, changes.name);
  const update = diffFields<ContextChanges>(context, { ...changes, name });
  if (!update) return;
  const mutation = await queueMutation(writer, {
    kind: 'updateContext',
    contextId: context.id,
    ...update,
  });
  await saveContext(writer.transaction, replayContextMutations(context, [mutation]));
}

export async function deleteContext(
  writer: Writer,
  contextId: string,
  itemHandling: 'keepItems' | 'deleteItems' = 'keepItems',
): Promise<void> {
  const { transaction } = writer;
  const context = await getContext(transaction, contextId);
  if (!context) return;
  // The items go first, so that those of an excluded context are never available to AI.
  if (itemHandling === 'deleteItems') {
    await deleteItems(writer, await selectItemIds(transaction, 'context_id = ?', [context.id]));
  }
  const mutation = await queueMutation(writer, {
    kind: 'deleteContext',
    contextId: context.id,
    // Keeping the items of a context that is known to be excluded releases them to AI.
    protectsExcludedItems: !(context.isExcludedFromAi && itemHandling === 'keepItems'),
  });
  await saveContext(transaction, replayContextMutations(context, [mutation]));
}
