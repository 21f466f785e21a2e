import type { Rect } from '../../../domain/geometry/geometry';
import { TextRedactor } from '../../../domain/redaction/TextRedactor';
import { PdfError } from '../../rpc/types';
import type { PageIndexList, RedactedPage, RedactionJob } from '../../rpc/writeJob';
import { toByteSource } from '../pdfium/ByteSource';
import { PageLoader } from '../reader/PageLoader';
import { createContentStream } from '../writer/content/ContentStream';
import { formatRect } from '../writer/content/operators';
import { toBytes, toByteString } from '../writer/objects/byteStrings';
import type { CosDict } from '../writer/objects/model';
import { readPageFrame } from '../writer/objects/pageFrame';
import { buildPageTree } from '../writer/objects/pageTree';
import { runWithSourceFiles, type SourceFile } from '../writer/objects/sourceFile';
import { writeCompactFile } from '../writer/objects/writeCompactFile';
import { removeAttachments } from '../writer/pagePlan/attachments';
import { removeSignatureValues } from '../writer/pagePlan/formFields';
import { removeDerivedData } from '../writer/pagePlan/removePages';
import { pruneResources } from '../writer/pagePlan/resources';
import { FontSet } from '../writer/text/FontSet';
import type { WriteContext, WriteOutput } from '../writer/writeContext';
import { redactPageContent, type RedactedContent } from './ContentRedactor';
import { drawPageImage, readPageImage } from './drawPageImage';
import { FontUsageScanner } from './fonts/FontUsageScanner';
import { redactFonts } from './fonts/redactFonts';
import { isGlyphHidden, readPageGlyphs } from './probes/readPageGlyphs';
import type { ImageCodec } from './redactImage';
import { redactObjects } from './redactObjects';
import { redactStructure, type ChangedMcids } from './redactStructure';
import { getPage, removeAnnotations, toUserRects } from './removeAnnotations';
import { ResourceCache } from './ResourceCache';
import { UnsupportedContentError } from './probes/UnsupportedContentError';
import { findPageFault } from './verifyPage';
import { writeRepairedSource } from './writeRepairedSource';

/** The fraction of the progress that precedes verification. */
const EDIT_PROGRESS_FRACTION = 0.5;

interface RedactionState extends ImageCodec {
  readonly job: RedactionJob;
  readonly context: WriteContext;
  readonly sourceLoader: PageLoader;
  /** The pages that become images. A failure adds its page. */
  readonly rasterisedIndexes: Set<number>;
}

/** One attempt at a job. It modifies the objects of `file`. */
class FileRedactor {
  private readonly texts: TextRedactor;
  private readonly cache: ResourceCache;
  private readonly fonts: FontSet;
  private readonly mcidsByPage = new Map<CosDict, ChangedMcids>();

  constructor(
    private readonly state: RedactionState,
    private readonly file: SourceFile,
  ) {
    this.texts = new TextRedactor(state.job.terms);
    this.cache = new ResourceCache(state);
    this.fonts = new FontSet(state.context);
  }

  async writeFile(): Promise<WriteOutput> {
    const { file } = this;
    const { job, context, rasterisedIndexes } = this.state;
    const fontScanner = new FontUsageScanner(
      job.pages.flatMap(({ pageIndex }) => file.pages.at(pageIndex) ?? []),
    );
    for (const [index, page] of job.pages.entries()) {
      await this.redactPage(page);
      context.reportProgress((EDIT_PROGRESS_FRACTION * index) / job.pages.length);
    }
    await this.fonts.embedSubsets();
    const removedComments = this.redactDocument(fontScanner);
    const { catalog, reader, pages } = file;
    const info = reader.trailer.getDict('Info');
    const bytes = await writeCompactFile({
      catalog,
      info,
      version: reader.version,
      protectedSource: file,
    });
    const password = (reader.securityHandler && file.password) || null;
    const redaction = { rasterisedPageIndexes: [...rasterisedIndexes], removedComments };
    return { bytes, prefix: null, expected: { pageCount: pages.length, password }, redaction };
  }

  private async redactPage({ pageIndex, rects, unmarkedRects }: RedactedPage): Promise<void> {
    const { sourceLoader, rasterisedIndexes, encodeImage } = this.state;
    const page = getPage(this.file, pageIndex);
    const allRects = [...rects, ...unmarkedRects];
    const areas = toUserRects(page, allRects);
    let content = rasterisedIndexes.has(pageIndex)
      ? null
      : await this.redactContent(pageIndex, areas);
    this.mcidsByPage.set(page, content?.changedMcids ?? null);
    if (!content) {
      rasterisedIndexes.add(pageIndex);
      const image = sourceLoader.visitPage(pageIndex, (source) => readPageImage(source, allRects));
      const stream = await drawPageImage(image, readPageFrame(page), {
        fonts: this.fonts,
        encodeImage,
      });
      const operations = toByteString(stream.takeBytes());
      content = { operations, resources: stream.resources, changedMcids: new Set() };
    }
    const boxes = toUserRects(page, rects).map((area) => `${formatRect(area)}f\n`);
    const operations = `q\n${content.operations}\nQ\n/Artifact BMC q 0 g\n${boxes.join('')}Q EMC\n`;
    page.set('Contents', createContentStream(toBytes(operations)).toReference());
    page.set('Resources', content.resources.toReference());
  }

  /** Resolves to null for unsupported content. */
  private async redactContent(
    pageIndex: number,
    areas: readonly Rect[],
  ): Promise<RedactedContent | null> {
    const glyphOrigins = this.state.sourceLoader
      .visitPage(pageIndex, readPageGlyphs)
      .filter((glyph) => !glyph.isReplacement && isGlyphHidden(glyph, areas))
      .map(({ origin }) => origin);
    const { texts, cache } = this;
    try {
      return await redactPageContent(this.file.pages[pageIndex], {
        region: { areas, glyphOrigins },
        texts,
        cache,
      });
    } catch (error) {
      if (error instanceof UnsupportedContentError) return null;
      throw error;
    }
  }

  /** Returns the ranks of the comments that it removes. */
  private redactDocument(fontScanner: FontUsageScanner): PageIndexList[] {
    const { file } = this;
    const { job, pdfium } = this.state;
    const { shouldKeepAttachments } = job;
    const source = { ...file, keptPages: new Set(file.pages), removedPages: [] };
    // The old nodes hold the resources that pages inherited.
    for (const node of file.pageTreeNodes) node.isRemoved = true;
    file.catalog.set('Pages', buildPageTree(file.pages));
    removeSignatureValues(source);
    const removedComments = removeAnnotations(file, job, pdfium).ranks;
    if (!shouldKeepAttachments) removeAttachments(source);
    redactStructure(file.catalog, this.mcidsByPage);
    removeDerivedData(source);
    pruneResources(source);
    redactObjects(source, this.texts, shouldKeepAttachments);
    const fontUsages = fontScanner.listAffectedFonts(file.catalog, source.keptPages);
    redactFonts(fontUsages, pdfium);
    // The procedure of a removed Type 3 glyph may have drawn an XObject.
    if (fontUsages.some(({ font }) => font.get('CharProcs'))) pruneResources(source);
    return removedComments;
  }
}

/** Returns the indexes of the pages that fail. Throws if one of them is an image already. */
function listFailedIndexes(state: RedactionState, { bytes, expected }: WriteOutput): number[] {
  const { job, context, pdfium, sourceLoader, rasterisedIndexes } = state;
  const loader = new PageLoader(pdfium, toByteSource(bytes), expected.password);
  // Rendering changes the glyph bounds of substitute fonts, and both files must see the same ones.
  sourceLoader.reopenFile();
  try {
    return job.pages.flatMap((redactedPage, index) => {
      const { pageIndex } = redactedPage;
      const isRasterised = rasterisedIndexes.has(pageIndex);
      const fault = loader.visitPage(pageIndex, (page) =>
        isRasterised
          ? findPageFault(page, null, redactedPage)
          : sourceLoader.visitPage(pageIndex, (source) =>
              findPageFault(page, source, redactedPage),
            ),
      );
      if (fault && isRasterised)
        throw new PdfError('VERIFICATION_FAILED', `pageIndex ${pageIndex}: ${fault}`);
      context.reportProgress(
        EDIT_PROGRESS_FRACTION + ((1 - EDIT_PROGRESS_FRACTION) * index) / job.pages.length,
      );
      return fault ? pageIndex : [];
    });
  } finally {
    loader.close();
  }
}

/** Writes and verifies the file. It repeats both, with images for the pages that fail. */
async function writeVerifiedFile(state: RedactionState): Promise<WriteOutput> {
  for (;;) {
    const output = await runWithSourceFiles([state.job.source], state.context, ([file]) =>
      new FileRedactor(state, file).writeFile(),
    );
    const failedIndexes = listFailedIndexes(state, output);
    if (failedIndexes.length === 0) return output;
    for (const pageIndex of failedIndexes) state.rasterisedIndexes.add(pageIndex);
  }
}

export async function writeRedacted(
  job: RedactionJob,
  context: WriteContext,
  storedLoader: PageLoader,
  { pdfium, encodeImage }: ImageCodec,
): Promise<WriteOutput> {
  const pageIndexes = job.pages.map(({ pageIndex }) => pageIndex);
  const repairedBytes = await runWithSourceFiles([job.source], context, ([file]) =>
    writeRepairedSource(file, pageIndexes),
  );
  const repairedLoader = repairedBytes && new PageLoader(pdfium, toByteSource(repairedBytes), null);
  const sourceLoader = repairedLoader ?? storedLoader;
  const rasterisedIndexes = new Set<number>();
  const state = { job, context, sourceLoader, pdfium, encodeImage, rasterisedIndexes };
  return writeVerifiedFile(state).finally(() => repairedLoader?.close());
}
