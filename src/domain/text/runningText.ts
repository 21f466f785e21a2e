/** Recognises the text of running headers and footers. */

export const PAGE_NUMBER =
  /^[-–—[(\s]*(?:(?:p|page|pagina|página|seite|стр)\.? )?(?:\d{1,5}|[ivxlc]{1,6})(?: ?(?:\/|\p{L}{2,3}) ?\d{1,5})?[-–—\])\s]*$/iu;

/** Returns a key that is equal for a running header on different pages. */
export function getRunningKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}]/gu, '');
}
