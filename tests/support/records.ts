import { randomUUID } from 'node:crypto';

import type { Account, Chat, Note, Turn, VoiceNote } from '../../common/api/types';

function buildBaseFields() {
  const now = new Date().toISOString();
  return { id: randomUUID(), contextId: null, createdAt: now, updatedAt: now, deletedAt: null };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return { ...buildBaseFields(), type: 'note', title: '', body: '', conflictOfId: null, ...fields };
}

export function buildTurns(texts: string[]): Turn[] {
  return texts.map((markdown, index) => ({
    id: `turn-${index}`,
    role: index % 2 === 0 ? 'user' : 'assistant',
    markdown,
    createdAt: null,
  }));
}

export function buildChat(fields: Partial<Chat> = {}): Chat {
  return {
    ...buildBaseFields(),
    type: 'chat',
    title: 'Chat',
    site: 'chatgpt',
    conversationId: randomUUID(),
    sourceUrl: 'https://chat.example.com/c/1',
    sourceUpdatedAt: null,
    modelLabel: null,
    fullTextStored: true,
    isPartial: false,
    turns: [],
    ...fields,
  };
}

export function buildVoiceNote(fields: Partial<VoiceNote> = {}): VoiceNote {
  return {
    ...buildBaseFields(),
    type: 'voice',
    title: 'Voice note',
    durationSec: 30,
    transcript: '',
    summary: null,
    audioKey: null,
    uploadState: 'pending',
    ...fields,
  };
}

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'offline-account',
    email: 'offline@example.com',
    plan: 'free',
    aiConsent: false,
    aiConsentAt: null,
    chatFullTextSync: true,
    weeklyBackup: false,
    itemCount: 0,
    credits: { monthlyRemaining: 20, purchasedRemaining: 0, resetsAt: '2027-02-01T00:00:00.000Z' },
    ...fields,
  };
}
