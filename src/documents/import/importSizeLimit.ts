import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';

export class ImportSizeError extends RangeError {
  override readonly name = 'ImportSizeError';

  constructor(readonly sizeBytes: number) {
    super(`sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_SIZE_BYTES}`);
  }
}

export function assertImportableSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_IMPORT_SIZE_BYTES) throw new ImportSizeError(sizeBytes);
}
