import type { UseQueryResult } from '@tanstack/react-query';

import type { Turn } from '../../common/api/types';
import { CHAT_SITE_NAMES } from '../../common/chatSites';
import { MAX_TURN_COUNT } from '../../common/limits';
import { listTurns } from '../database/turns';
import type { ChatWithoutTurns } from '../database/types';
import { showError } from '../stores/snackbarStore';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDeviceActions } from './useDeviceActions';
import { useLibrary } from './useLibrary';

/** Every turn of a chat, for finding text in it. The chat's list uses the paged useChatTurns. */
export function useAllTurns(itemId: string): UseQueryResult<Turn[]> {
  return useDatabaseQuery(['allTurns', itemId], (sql) => listTurns(sql, itemId, 0, MAX_TURN_COUNT));
}

function formatChatAsMarkdown(chat: ChatWithoutTurns, turns: Turn[]): string {
  const sections = turns.map(
    ({ role, markdown }) =>
      `## ${role === 'user' ? 'You' : CHAT_SITE_NAMES[chat.site]}\n\n${markdown}`,
  );
  return [`# ${chat.title}`, `<${chat.sourceUrl}>`, ...sections].join('\n\n');
}

export function useShareChat(chat: ChatWithoutTurns): () => void {
  const { database } = useLibrary();
  const { shareText } = useDeviceActions();
  return () =>
    database
      .read((sql) => listTurns(sql, chat.id, 0, MAX_TURN_COUNT))
      .then((turns) => shareText(formatChatAsMarkdown(chat, turns)), showError);
}
