/** A recovery key is 160 random bits and a 20-bit checksum in Crockford's base 32: nine groups of four. */
import { toBase32crockford } from '@exodus/bytes/base32.js';
import { toHex } from '@exodus/bytes/hex.js';
import { strToU8 } from 'fflate';
import type { Cipher, CloudPlatform } from '../../platform/CloudPlatform';

const RANDOM_BYTE_COUNT = 20;
const CHECKSUM_LENGTH = 4;
export const RECOVERY_KEY_LENGTH = 36;

type KeyPlatform = Pick<CloudPlatform, 'cryptography' | 'digestBytes'>;

/** Everything that is derived from one recovery key. */
export interface LibraryKeys {
  /** Public. It prefixes the name of each of the library's files, and so detects a wrong key. */
  readonly libraryId: string;
  readonly nameSecret: string;
  readonly cipher: Cipher;
}

export class RecoveryKeyError extends Error {
  override readonly name = 'RecoveryKeyError';

  constructor(
    readonly code: 'WRONG_LENGTH' | 'WRONG_CHECKSUM',
    readonly characterCount: number,
  ) {
    super(`recovery key of ${characterCount} characters is invalid: ${code}`);
  }
}

/** One hash suffices, because the input is uniformly random and not a password. */
function deriveBytes(
  { digestBytes }: KeyPlatform,
  purpose: string,
  keyText: string,
): Promise<Uint8Array> {
  return digestBytes('SHA-256', strToU8(`pdf-note-taking/sync/1/${purpose}/${keyText}`));
}

async function formatKey(platform: KeyPlatform, randomText: string): Promise<string> {
  const checksum = toBase32crockford(await deriveBytes(platform, 'checksum', randomText));
  return (randomText + checksum.slice(0, CHECKSUM_LENGTH)).replace(/.{4}(?=.)/g, '$&-');
}

export function createRecoveryKey(platform: KeyPlatform): Promise<string> {
  const randomBytes = platform.cryptography.createRandomBytes(RANDOM_BYTE_COUNT);
  return formatKey(platform, toBase32crockford(randomBytes));
}

/**
 * Returns the canonical form. Case, character width and separators are ignored, and the letters that
 * the alphabet omits are read as the characters that they resemble.
 */
export async function parseRecoveryKey(platform: KeyPlatform, typedText: string): Promise<string> {
  const characters = typedText
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
  if (characters.length !== RECOVERY_KEY_LENGTH)
    throw new RecoveryKeyError('WRONG_LENGTH', characters.length);
  const recoveryKey = await formatKey(platform, characters.slice(0, -CHECKSUM_LENGTH));
  if (!recoveryKey.endsWith(characters.slice(-CHECKSUM_LENGTH)))
    throw new RecoveryKeyError('WRONG_CHECKSUM', characters.length);
  return recoveryKey;
}

/** `recoveryKey` is in canonical form. */
export async function deriveLibraryKeys(
  platform: KeyPlatform,
  recoveryKey: string,
): Promise<LibraryKeys> {
  const encryptionKey = await deriveBytes(platform, 'encryption', recoveryKey);
  return {
    libraryId: toHex(await deriveBytes(platform, 'library', recoveryKey)).slice(0, 16),
    nameSecret: toHex(await deriveBytes(platform, 'names', recoveryKey)),
    cipher: await platform.cryptography.createCipher(encryptionKey),
  };
}
