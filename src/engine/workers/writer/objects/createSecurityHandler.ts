import { PDF } from '@libpdf/core';
import { PdfError } from '../../../rpc/types';
import { toBytes } from './byteStrings';
import type { SecurityHandler } from './encryption';
import { CosDict, CosString, resolveValue, type CosValue } from './model';
import { Serialiser } from './Serialiser';

export function inlineReferences(value: CosValue): CosValue {
  const object = resolveValue(value);
  if (Array.isArray(object)) return object.map(inlineReferences);
  if (!(object instanceof CosDict)) return object;
  return new CosDict(
    new Map([...object.entries].map(([key, item]) => [key, inlineReferences(item)])),
  );
}

/** libpdf creates a handler only by loading a file, so it loads this one, which has no content. */
function buildEmptyEncryptedFile(trailer: CosDict): Uint8Array {
  const body = '%PDF-1.7\n1 0 obj\n<</Type/Catalog>>\nendobj\n';
  const serialiser = new Serialiser(() => 'null');
  serialiser.writeText(`${body}xref\n0 2\n0000000000 65535 f \n0000000009 00000 n \n`);
  serialiser.writeText('trailer\n<</Size 2/Root 1 0 R/Encrypt');
  serialiser.writeValue(inlineReferences(trailer.get('Encrypt')));
  serialiser.writeText('/ID');
  serialiser.writeValue(inlineReferences(trailer.get('ID')) ?? [new CosString('')]);
  serialiser.writeText(`>>\nstartxref\n${body.length}\n%%EOF\n`);
  return serialiser.takeBytes();
}

/** Derives the file's key. This reads /Encrypt and /ID, which are stored without encryption. */
export async function createSecurityHandler(
  trailer: CosDict,
  password: string | null,
): Promise<SecurityHandler> {
  const { securityHandler } = (await PDF.load(buildEmptyEncryptedFile(trailer))).context.info;
  if (!securityHandler) throw new PdfError('UNSUPPORTED_SECURITY', 'libpdf rejects /Encrypt');
  // Revisions 5 and 6 hash a password as UTF-8, and earlier revisions as Latin-1.
  const candidates = [new TextEncoder().encode(password ?? ''), toBytes(password ?? '')];
  if (candidates.some((bytes) => securityHandler.authenticate(bytes).authenticated)) {
    return securityHandler;
  }
  throw new PdfError('PASSWORD_REQUIRED', 'password does not match /Encrypt');
}
