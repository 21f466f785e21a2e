/** Replaces redacted words in a note, a title or an excerpt. */
export const REPLACEMENT = '[redacted]';

/** Whether `text` equals `original`, apart from any parts that redaction has replaced. */
export function matchesOriginal(text: string | null, original: string | null): boolean {
  if (text === null || original === null || !text.includes(REPLACEMENT)) return text === original;
  const [prefix, ...parts] = text.split(REPLACEMENT);
  const suffix = parts.pop()!;
  let offset = prefix.length;
  for (const part of parts) {
    const index = original.indexOf(part, offset);
    if (index < 0) return false;
    offset = index + part.length;
  }
  return original.startsWith(prefix) && original.slice(offset).endsWith(suffix);
}
