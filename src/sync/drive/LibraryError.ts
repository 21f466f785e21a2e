type LibraryErrorCode =
  /** The directory or its marker file is gone, or the account is another one. */
  | 'MISSING'
  /** Secure storage lacks the recovery key, as after a device is restored from a system backup. */
  | 'KEY_MISSING'
  /** The recovery key is valid, but of no library on the drive. */
  | 'WRONG_KEY'
  | 'CREATED_CONCURRENTLY';

export class LibraryError extends Error {
  override readonly name = 'LibraryError';

  constructor(
    readonly code: LibraryErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
