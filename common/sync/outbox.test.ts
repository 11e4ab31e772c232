import { expect, test } from 'vitest';

import { selectBatch, selectSendableEntries, type OutboxEntry } from './outbox';

const LIMITS = { maxEntryCount: 3, maxByteCount: 100 };

function buildEntry(recordId: string, fields: Partial<OutboxEntry> = {}): OutboxEntry {
  const entry = { kind: 'createItem', byteCount: 10, state: 'pending', error: null } as const;
  return { ...entry, mutationId: crypto.randomUUID(), recordId, ...fields };
}

test("a rejected create holds back its item's later entries only", () => {
  const otherEntry = buildEntry('b');
  const entries = [
    buildEntry('a', { state: 'rejected' }),
    buildEntry('a', { kind: 'updateItem' }),
    otherEntry,
  ];

  expect(selectSendableEntries(entries, 0)).toEqual([otherEntry]);
});

test('only as many rejected entries are sendable as there is capacity', () => {
  const entries = ['a', 'b', 'c'].map((id) => buildEntry(id, { state: 'rejected' }));

  expect(selectSendableEntries(entries, 2)).toEqual(entries.slice(0, 2));
});

test("an invalid update does not hold back its item's later entries", () => {
  const deletion = buildEntry('a', { kind: 'deleteItem' });
  const entries = [buildEntry('a', { kind: 'updateItem', state: 'invalid' }), deletion];

  expect(selectSendableEntries(entries, 0)).toEqual([deletion]);
});

test('a batch ends at the entry limit', () => {
  const entries = ['a', 'b', 'c', 'd'].map((id) => buildEntry(id));

  expect(selectBatch(entries, LIMITS)).toHaveLength(3);
});

test('a batch ends at the byte limit', () => {
  const entries = ['a', 'b'].map((id) => buildEntry(id, { byteCount: 60 }));

  expect(selectBatch(entries, LIMITS)).toHaveLength(1);
});

test('an entry above the byte limit is a batch of its own', () => {
  const entries = [buildEntry('a', { byteCount: 500 }), buildEntry('b')];

  expect(selectBatch(entries, LIMITS)).toEqual([entries[0]]);
});

test('a batch ends before an edit of an item that it creates', () => {
  const entries = [buildEntry('a'), buildEntry('a', { kind: 'updateItem' }), buildEntry('b')];

  expect(selectBatch(entries, LIMITS)).toEqual([entries[0]]);
});
