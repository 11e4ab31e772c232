export const API_URL = import.meta.env.WXT_API_URL;

export const IS_SAFARI = import.meta.env.SAFARI;

/** Chromium's local icon cache, which the "favicon" permission opens to the extension. */
export const FAVICON_CACHE_URL = import.meta.env.CHROME ? '/_favicon/' : null;
