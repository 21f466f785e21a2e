import { PDF } from '@libpdf/core';
import { MAX_PASSWORD_SIZE_BYTES } from '../../../../domain/limits';
import { CosFileReader } from '../objects/CosFileReader';
import { createSecurityHandler } from '../objects/createSecurityHandler';
import type { SourceFile } from '../objects/sourceFile';

export type Protection = Pick<SourceFile, 'reader' | 'password'>;

/**
 * Returns AES-256 encryption (revision 6) with the permissions of `protectedSource`, and a random
 * owner password. libpdf generates the keys only for a file of its own, so it saves an empty one.
 */
export async function createProtection(
  typedPassword: string,
  protectedSource: SourceFile | null,
): Promise<Protection> {
  // ISO 32000-2 prescribes SASLprep, whose normal form is NFKC.
  const password = typedPassword.normalize('NFKC');
  const sizeBytes = new TextEncoder().encode(password).length;
  if (sizeBytes === 0 || sizeBytes > MAX_PASSWORD_SIZE_BYTES) {
    throw new RangeError(
      `password sizeBytes ${sizeBytes} is outside [1, ${MAX_PASSWORD_SIZE_BYTES}]`,
    );
  }
  const pdf = PDF.create();
  const permissions = protectedSource?.reader.securityHandler?.permissions;
  pdf.setProtection({ userPassword: password, permissions, algorithm: 'AES-256' });
  const reader = new CosFileReader(await pdf.save(), false);
  reader.securityHandler = await createSecurityHandler(reader.trailer, password);
  return { reader, password };
}
