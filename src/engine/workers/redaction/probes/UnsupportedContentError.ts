/** The content cannot be redacted in place, so its page becomes an image. */
export class UnsupportedContentError extends Error {
  override readonly name = 'UnsupportedContentError';
}
