import { v5 as createUuidV5 } from 'uuid';

import type { ChatSite } from '../../common/api/types';

/** Changing this value would make every import and capture a duplicate of a stored item. */
const NAMESPACE = '4f1d9a52-6c0e-4b7d-9a33-d2b85e7c1f60';

/** Returns the same UUID for the same parts, on every device. */
export function createContentId(...parts: (string | number)[]): string {
  // JSON.stringify escapes unpaired surrogates, which have no UTF-8 encoding.
  return createUuidV5(JSON.stringify(parts), NAMESPACE);
}

export function createChatId(site: ChatSite, conversationId: string): string {
  return createContentId('chat', site, conversationId);
}
