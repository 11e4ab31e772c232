const SITE_NAME = '(?:ChatGPT|Claude|(?:Google )?Gemini|Perplexity|DeepSeek|Grok)';
const SITE_NAME_IN_TITLE = new RegExp(`(?:^| [-–|] )${SITE_NAME}$`);

/** Returns a getId function for the attribute, found on the message, around it or inside it. */
export function createIdGetter(
  attribute: string,
  pattern = /^(.+)$/,
): (message: Element) => string | null {
  return (message) => {
    const holder = message.closest(`[${attribute}]`) ?? message.querySelector(`[${attribute}]`);
    return pattern.exec(holder?.getAttribute(attribute) ?? '')?.[1] ?? null;
  };
}

export function removeSiteName(pageTitle: string): string {
  return pageTitle.replace(SITE_NAME_IN_TITLE, '');
}
