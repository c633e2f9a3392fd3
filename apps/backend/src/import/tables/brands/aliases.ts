/** Other ways in which lists begin a brand's names. */
export const BRAND_ALIASES: Record<string, string> = {};
