import type { ChatSite } from './api/types';

export const CHAT_SITE_NAMES: Record<ChatSite, string> = {
  chatgpt: 'ChatGPT',
  claude: 'Claude',
  gemini: 'Gemini',
  perplexity: 'Perplexity',
  deepseek: 'DeepSeek',
  grok: 'Grok',
};
