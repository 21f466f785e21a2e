import { PdfError, type PdfSource } from '../../../rpc/types';
import type { WriteContext } from '../writeContext';
import { CosFileReader } from './CosFileReader';
import { createSecurityHandler } from './createSecurityHandler';
import type { CosDict } from './model';
import { readPageTree, type PageTree } from './pageTree';

export interface SourceFile extends PageTree {
  /** PDFium's rewrite when `isRepaired`; otherwise the stored file. */
  readonly bytes: Uint8Array;
  readonly isRepaired: boolean;
  readonly password: string | null;
  readonly reader: CosFileReader;
  readonly catalog: CosDict;
}

async function openSourceFile(
  { path, password }: PdfSource,
  context: WriteContext,
  isRepaired: boolean,
): Promise<SourceFile> {
  let bytes = await context.readFile(path);
  if (isRepaired) bytes = await context.rewriteWithPdfium(bytes, { password });
  const reader = new CosFileReader(bytes);
  const { trailer } = reader;
  if (trailer.getDict('Encrypt'))
    reader.securityHandler = await createSecurityHandler(trailer, password);
  const catalog = trailer.getDict('Root');
  const pageTreeRoot = catalog?.getDict('Pages');
  if (!catalog || !pageTreeRoot) throw new SyntaxError('trailer has no /Root with /Pages');
  return { bytes, isRepaired, password, reader, catalog, ...readPageTree(pageTreeRoot) };
}

/**
 * Opens `sources` and runs `writeOutput` on them. Objects are parsed on demand, so damage can
 * surface at any point; `writeOutput` then runs once more, on copies that PDFium has repaired.
 */
export async function runWithSourceFiles<Result>(
  sources: readonly PdfSource[],
  context: WriteContext,
  writeOutput: (files: SourceFile[]) => Promise<Result>,
): Promise<Result> {
  for (let isRepaired = false; ; isRepaired = true) {
    try {
      const files: SourceFile[] = [];
      for (const source of sources) files.push(await openSourceFile(source, context, isRepaired));
      return await writeOutput(files);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      if (isRepaired) throw new PdfError('DAMAGED', error.message);
    }
  }
}
