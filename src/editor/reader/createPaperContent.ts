import type { DocumentModel } from '../../documents/DocumentModel';
import { PAPER_STRUCTURE_SOURCE } from '../../documents/PageStructureSource';
import { createTextLayout } from '../../domain/text/textLayout';
import type { DocumentContent } from './ReaderContext';

const EMPTY_LAYOUT = createTextLayout([]);

/** The content beneath a notebook's items: pages without text, links, comments or fields. */
export function createPaperContent(model: Pick<DocumentModel, 'pages'>): DocumentContent {
  return {
    pdf: {
      get pageCount() {
        return model.pages.length;
      },
      getFormInfo: async () => ({ hasForm: false, signatureCount: 0 }),
      readForm: () => Promise.reject(new TypeError('A notebook has no form')),
      renderTile: ({ pageIndex }) =>
        Promise.reject(new TypeError(`pageIndex ${pageIndex} is paper, not a PDF page`)),
      getDarkRegions: async () => [],
      getLinks: async () => [],
      getOutline: async () => [],
      getPageLabels: async () => null,
      getEmbeddedAnnotations: async () => [],
    },
    structureSource: PAPER_STRUCTURE_SOURCE,
    textSource: {
      indexMissingPages: async () => {},
      searchPages: async (_query, _signal, onProgress) => onProgress({ pages: [], fraction: 1 }),
      findPageBreakMatches: async () => [],
      loadPageText: async () => ({ text: '', blocks: [] }),
      loadLayout: async () => EMPTY_LAYOUT,
      getLoadedLayout: () => EMPTY_LAYOUT,
      getCoverage: async () => ({ hasText: false, failedPageCount: 0 }),
      resetFailedPages: async () => {},
      subscribe: () => () => {},
    },
  };
}
