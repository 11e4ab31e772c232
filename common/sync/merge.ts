/** Merges of two mutations. Only valid if the server has not applied, and cannot apply, either. */
import type { Mutation } from '../api/types';

type UpdateMutation = Extract<Mutation, { kind: 'updateItem' | 'updateContext' }>;

export function isUpdate(mutation: Mutation): mutation is UpdateMutation {
  return mutation.kind === 'updateItem' || mutation.kind === 'updateContext';
}

export function hasCommonField(first: UpdateMutation, second: UpdateMutation): boolean {
  return Object.keys(first.changes).some((field) => field in second.changes);
}

/** Returns one update from the base values of earlier to the changes of later. */
export function combineUpdates<Update extends UpdateMutation>(
  earlier: UpdateMutation,
  later: Update,
): Update {
  return {
    ...later,
    baseValues: { ...later.baseValues, ...earlier.baseValues },
    changes: { ...earlier.changes, ...later.changes },
  };
}

/** False if update started from other values than writtenValues, as a second editor's can. */
function isBasedOn(update: UpdateMutation, writtenValues: object): boolean {
  const valuesByField = new Map(Object.entries(writtenValues));
  return Object.entries(update.baseValues).every(
    ([field, value]) => !valuesByField.has(field) || valuesByField.get(field) === value,
  );
}

/** Returns one mutation with the effect of both, or null if they must stay separate. */
export function mergeMutations(earlier: Mutation, later: Mutation): Mutation | null {
  if (later.kind !== 'updateItem') return null;
  if (earlier.kind === 'updateItem' && isBasedOn(later, earlier.changes)) {
    return combineUpdates(earlier, later);
  }
  if (earlier.kind === 'createItem' && isBasedOn(later, earlier.item)) {
    const { mutationId, updatedAt, changes } = later;
    const item = Object.assign({ ...earlier.item, updatedAt }, changes);
    return { kind: 'createItem', mutationId, updatedAt, item };
  }
  return null;
}
