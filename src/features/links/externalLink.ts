const ALLOWED_URL = /^(https?:\/\/[^/\s]|mailto:\S)/i;
/** Spaces, controls and bidirectional overrides could disguise the address in the prompt. */
const DECEPTIVE_CHARACTER = /[\s\p{Cc}\p{Cf}]/gu;

/** Returns the URL to show and open for a link's `uri`, or null unless it is http, https or mailto. */
export function getOpenableUrl(uri: string): string | null {
  const url = uri.trim().replace(/^(?=www\.)/i, 'https://');
  if (!ALLOWED_URL.test(url)) return null;
  // Android matches schemes case-sensitively.
  return url
    .replace(/^\w+/, (scheme) => scheme.toLowerCase())
    .replace(DECEPTIVE_CHARACTER, (character) => encodeURIComponent(character));
}
