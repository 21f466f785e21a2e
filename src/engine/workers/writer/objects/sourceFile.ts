import { PdfError, type PdfSource } from '../../../rpc/types';
import type { LazyBytes } from '../../bytes/LazyBytes';
import type { WriteContext } from '../writeContext';
import { CosFileReader } from './CosFileReader';
import { createSecurityHandler } from './createSecurityHandler';
import { normaliseHeader } from './fileHeader';
import type { CosDict } from './model';
import { readPageTree, replacePageTree, type PageTree } from './pageTree';
import { rebuildCrossReference } from './rebuildCrossReference';

export interface SourceFile extends PageTree {
  /** The stored file, or its repaired copy. */
  readonly bytes: LazyBytes;
  /** If set, an incremental update cannot extend the stored file. */
  readonly isRepaired: boolean;
  readonly password: string | null;
  readonly reader: CosFileReader;
  readonly catalog: CosDict;
}

type SourceContext = Pick<WriteContext, 'openFile' | 'rewriteWithPdfium' | 'listPageObjectNumbers'>;

/** In the order in which they are tried. */
const REPAIR_METHODS = ['none', 'reindex', 'rewrite'] as const;
type RepairMethod = (typeof REPAIR_METHODS)[number];

/** PDFium's rewrite is held in memory, so a larger file is first reindexed without a copy. */
const REINDEX_THRESHOLD_BYTES = 32_000_000;

async function repairFile(
  bytes: LazyBytes,
  password: string | null,
  context: SourceContext,
  method: RepairMethod,
): Promise<LazyBytes> {
  if (method === 'none') return bytes;
  const shouldReindex = method === 'reindex' && bytes.length > REINDEX_THRESHOLD_BYTES;
  const reindexedBytes = shouldReindex ? rebuildCrossReference(normaliseHeader(bytes)) : null;
  return reindexedBytes ?? context.rewriteWithPdfium(bytes, { password });
}

async function openSourceFile(
  { path, password }: PdfSource,
  context: SourceContext,
  repairMethod: RepairMethod,
): Promise<SourceFile> {
  const bytes = await repairFile(await context.openFile(path), password, context, repairMethod);
  const isRepaired = repairMethod !== 'none';
  const reader = new CosFileReader(bytes, isRepaired);
  const { trailer } = reader;
  if (trailer.getDict('Encrypt'))
    reader.securityHandler = await createSecurityHandler(trailer, password);
  const catalog = trailer.getDict('Root');
  const pageTreeRoot = catalog?.getDict('Pages');
  if (!catalog || !pageTreeRoot) throw new SyntaxError('trailer has no /Root with /Pages');
  const { isWellFormed, ...pageTree } = readPageTree(pageTreeRoot);
  const file = { bytes, isRepaired, password, reader, catalog, ...pageTree };
  if (isWellFormed) return file;
  // Marks refer to pages by the index that PDFium gives them.
  const objectNumbers = await context.listPageObjectNumbers(bytes, { password });
  const pages = objectNumbers.map((objectNumber) => reader.getReference(objectNumber, 0));
  return { ...file, isRepaired: true, ...replacePageTree(catalog, pageTree, pages) };
}

/**
 * Opens `sources` and runs `writeOutput` on them. Objects are parsed on demand, so damage can
 * be detected at any point; `writeOutput` then runs again, on repaired copies.
 */
export async function runWithSourceFiles<Result>(
  sources: readonly PdfSource[],
  context: SourceContext,
  writeOutput: (files: SourceFile[]) => Promise<Result>,
): Promise<Result> {
  let message = '';
  for (const method of REPAIR_METHODS) {
    try {
      const files: SourceFile[] = [];
      for (const source of sources) files.push(await openSourceFile(source, context, method));
      return await writeOutput(files);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      message = error.message;
    }
  }
  throw new PdfError('DAMAGED', message);
}
