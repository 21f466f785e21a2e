/** Every kind of write within a document, with random arguments, on the storage interfaces. */
import type { ChangeSet } from '../../../src/domain/changes/changeSet';
import { createDeletion } from '../../../src/domain/comments/translateChange';
import type { Document, Page } from '../../../src/domain/entities';
import { createId } from '../../../src/domain/id';
import {
  getItemGroupId,
  isAnnotation,
  isStroke,
  transformItem,
} from '../../../src/domain/items/itemOperations';
import type { EmbeddedEdit, PageItem } from '../../../src/domain/items/pageItems';
import { buildGapChange } from '../../../src/domain/space/gaps';
import { updateSpace } from '../../../src/domain/space/pageSpace';
import {
  buildAnnotation,
  buildEditedComment,
  buildImage,
  buildItemBase,
  buildOutlineEntry,
  buildPaperPages,
  buildStroke,
  buildTape,
  SAMPLE_RECOGNISED_LINE,
  SAMPLE_RECT,
} from '../../fixtures/sampleLibrary';
import { buildPagePlan } from '../libraryState';
import {
  NAMES,
  pickEntry,
  pickOptional,
  type Operation,
  type OperationContext,
} from './operationContext';

const GEOMETRY = { widthPt: 600, heightPt: 800, rotation: 0 } as const;

interface PageContext extends OperationContext {
  readonly document: Document;
  readonly pages: readonly Page[];
  readonly page: Page;
  readonly pageIndex: number;
  readonly items: readonly PageItem[];
  readonly commitChange: (change: Partial<ChangeSet>) => Promise<void>;
}

function writeFile({ device, createToken }: OperationContext, extension: string) {
  return device.writeTemporaryFile(extension, Buffer.from(`${extension} ${createToken()}`));
}

function addInk({ document, page, items, createToken, commitChange, random }: PageContext) {
  const groups = items.filter((item) => isAnnotation(item) && item.type === 'ink');
  const oldGroup = random.drawNumber() < 0.6 ? pickOptional(random, groups) : undefined;
  const newGroups =
    document.kind === 'pdf' && !oldGroup ? [buildAnnotation(page.id, { type: 'ink' })] : [];
  const annotationId = (oldGroup ?? newGroups.at(0))?.id ?? null;
  return commitChange({
    added: [...newGroups, buildStroke(page.id, { createdAt: createToken(), annotationId })],
  });
}

function defineItemOperation(
  weight: number,
  buildChange: (item: PageItem, context: PageContext) => Partial<ChangeSet> | false,
): Operation<PageContext> {
  return [
    weight,
    async (context) => {
      const item = pickOptional(context.random, context.items);
      const change = item && buildChange(item, context);
      if (change) await context.commitChange(change);
    },
  ];
}

async function editPageList(context: PageContext) {
  const { device, random, document, pages } = context;
  const indexes = [...pages.keys()]
    .filter((index) => index === 0 || random.drawNumber() < 0.8)
    .map((index) => [random.drawNumber(), index])
    .sort(([first], [second]) => first - second)
    .map(([, index]) => index);
  const isExtraction = random.drawNumber() < 0.15;
  const plan = buildPagePlan([document], [indexes], isExtraction ? 'Extract' : undefined);
  await device.storage.pages.applyPagePlan(
    plan,
    document.kind === 'pdf' ? await writeFile(context, 'pdf') : null,
  );
  await device.storage.excerpts.refreshSources([document.id], false);
}

/** Replaces the first PDF page with a new one, and moves the items of the others. */
async function updateVersion(context: PageContext) {
  const { device, document, pages: oldPages } = context;
  if (document.kind !== 'pdf') return;
  const pages = oldPages.map((page) =>
    page.pdfPageIndex === 0 ? { ...page, id: createId() } : page,
  );
  const itemsByPageId = new Map<string, PageItem[]>();
  for (const [index, { id: pageId }] of pages.entries()) {
    const items = await device.storage.items.listPageItems(oldPages[index].id);
    itemsByPageId.set(
      pageId,
      items.map((item) => ({ ...moveItem(item), pageId })),
    );
  }
  const filePages = pages.map((_, pageIndex) => ({ version: 'new', pageIndex }) as const);
  await device.storage.revisions.applyUpdate({
    document,
    plan: { pages, filePages, successorIds: {}, bookmarks: [] },
    itemsByPageId,
    file: await writeFile(context, 'pdf'),
    isEncrypted: document.encrypted,
    importedDocumentId: null,
  });
}

function moveItem(item: PageItem) {
  return item.kind === 'formValue' ? item : transformItem(item, [1, 0, 0, 1, 3, 5]);
}

async function editClip(context: PageContext) {
  const { device, random, document, page, createToken } = context;
  const { clips } = device.storage;
  const clip = pickOptional(random, await clips.listClips(document.id));
  if (!clip || random.drawNumber() < 0.2) {
    const { id: fileId } = await writeFile(context, 'm4a');
    return clips.saveClip({
      id: createId(),
      documentId: document.id,
      fileId,
      durationMs: 9000,
      startedAt: createToken(),
    });
  }
  const offsetMs = createToken();
  return random.pickItem([
    () => clips.addFlag(clip.id, { id: createId(), offsetMs }),
    () => clips.deleteFlag(clip.id, clip.flags.at(0)?.id ?? ''),
    () => clips.renameClip(clip.id, random.pickItem(NAMES)),
    () => clips.saveResumePoint(clip.id, { offsetMs, playedAt: Date.now() }),
    () => clips.attachDocument(clip.id, document.id, [{ pageId: page.id, offsetMs }]),
    () => clips.deleteClip(clip),
  ])();
}

/** As in the editor, an item goes with its strokes and replies, and a comment of the file is marked. */
function buildDeletion(item: PageItem, items: readonly PageItem[]) {
  const getOwnerId = (other: PageItem) =>
    other.kind === 'reply' ? other.parentId : getItemGroupId(other);
  return {
    removed: items.filter((other) => other.id === item.id || getOwnerId(other) === item.id),
    added: item.kind === 'embeddedEdit' ? [createDeletion(item)] : [],
  };
}

/** Edits, answers or deletes the comment that each PDF page has. */
async function editFileComment({ page, items, random, createToken, commitChange }: PageContext) {
  const [edit, reply] = buildEditedComment(page.id) as [EmbeddedEdit, PageItem];
  const removed = items.filter(({ id }) => id === edit.id);
  if (page.paperStyle || removed.some((item) => 'isDeleted' in item && item.isDeleted)) return;
  const noteText = `w${createToken()}w`;
  await commitChange(
    random.pickItem([
      { removed, added: [{ ...edit, noteText }] },
      { added: [{ ...reply, noteText } as PageItem] },
      buildDeletion(edit, items),
    ]),
  );
}

function buildReplyChange(item: PageItem, { page, createToken }: PageContext) {
  const [, reply] = buildEditedComment(page.id);
  const noteText = `w${createToken()}w`;
  return isAnnotation(item) && { added: [{ ...reply, parentId: item.id, noteText } as PageItem] };
}

async function sendExcerpt(context: PageContext) {
  const { document, page, pageIndex, commitChange } = context;
  const anchor = {
    ...buildItemBase(page.id),
    kind: 'excerptAnchor',
    target: 'text',
    rects: [SAMPLE_RECT],
  } as const;
  await commitChange({ added: [anchor] });
  const source = {
    documentId: document.id,
    anchorId: anchor.id,
    name: document.name,
    pageIndex,
    pageLabel: null,
  };
  await runOnPage(context, async (target) => {
    const picture = context.random.drawNumber() < 0.5 && {
      fileId: (await writeFile(context, 'png')).id,
      pictureWidthEm: 9,
    };
    const fields = {
      rect: SAMPLE_RECT,
      fontSizePt: 4,
      color: '#000000',
      text: 'Quote',
      source,
      ...picture,
    };
    await target.commitChange({
      added: [{ kind: 'excerpt', ...buildItemBase(target.page.id), ...fields }],
    });
  });
}

/** Marks an area, or applies the page's marks, which makes a new document without its items. */
async function redactPage(context: PageContext) {
  const { device, document, pages, page, items, commitChange } = context;
  if (document.kind !== 'pdf') return;
  if (!items.some(({ kind }) => kind === 'redaction')) {
    const mark = {
      kind: 'redaction',
      origin: 'search',
      rects: [SAMPLE_RECT],
      quotedText: 'Secret',
    } as const;
    return commitChange({ added: [{ ...buildItemBase(page.id), ...mark }] });
  }
  const content = { items: [], hasChangedItems: true, recognisedLines: null, bookmarkLabel: null };
  await device.storage.pages.applyPagePlan(
    buildPagePlan([document], [[...pages.keys()]], 'Redacted'),
    await writeFile(context, 'pdf'),
    [{ pageId: page.id, ...content }],
  );
}

const OPERATIONS_ON_PAGE: Record<string, Operation<PageContext>> = {
  editFileComment: [6, editFileComment],
  addReply: defineItemOperation(3, buildReplyChange),
  sendExcerpt: [2, sendExcerpt],
  redactPage: [2, redactPage],
  addInk: [12, addInk],
  eraseItem: defineItemOperation(4, (item, { items }) => buildDeletion(item, items)),
  erasePart: defineItemOperation(
    1,
    (item, { createToken }) =>
      isStroke(item) && {
        removed: [item],
        added: [0, 1].map(() => ({ ...item, id: createId(), createdAt: createToken() })),
      },
  ),
  moveItem: defineItemOperation(3, (item) => ({ removed: [item], added: [moveItem(item)] })),
  editNote: defineItemOperation(8, (item, { createToken, random }) => {
    if (!isAnnotation(item)) return false;
    const noteText = `${random.drawNumber() < 0.5 ? (item.noteText ?? '') : ''} w${createToken()}w`;
    return { removed: [item], added: [{ ...item, noteText }] };
  }),
  addNote: [
    3,
    ({ page, createToken, commitChange }) =>
      commitChange({
        added: [buildAnnotation(page.id, { type: 'sticky', noteText: `w${createToken()}w` })],
      }),
  ],
  fillField: [
    2,
    ({ page, items, createToken, commitChange }) =>
      commitChange({
        removed: items.filter(({ kind }) => kind === 'formValue'),
        added: [
          {
            kind: 'formValue',
            ...buildItemBase(page.id),
            rect: SAMPLE_RECT,
            value: String(createToken()),
          },
        ],
      }),
  ],
  addObject: [
    2,
    async (context) => {
      const { page, random, document, device } = context;
      const entry = pickEntry(context, 'deleted_at IS NULL', 'document');
      const linked = entry && (await device.storage.library.getDocument(entry.id));
      const objects = [
        buildTape(page.id),
        buildOutlineEntry(page.id, 'Heading'),
        buildImage(page.id, (await writeFile(context, 'png')).id),
      ];
      if (document.kind === 'pdf' && linked?.kind === 'notebook') {
        objects.push(
          buildAnnotation(page.id, {
            type: 'handwrittenInsert',
            linkedNotebookId: linked.id,
            hasCreatedNotebook: false,
          }),
        );
      }
      await context.commitChange({ added: [random.pickItem(objects)] });
    },
  ],
  insertPage: [
    3,
    ({ pageIndex, commitChange }) =>
      commitChange({ insertedPages: [{ page: buildPaperPages(1)[0], pageIndex: pageIndex + 1 }] }),
  ],
  deletePage: [
    3,
    async ({ page, pages, pageIndex, items, commitChange }) => {
      if (page.paperStyle && pages.length > 1)
        await commitChange({ removed: items, removedPages: [{ page, pageIndex }] });
    },
  ],
  insertGap: [
    1,
    ({ page, pageIndex, items, commitChange, random }) =>
      commitChange(
        buildGapChange(
          { page, pageIndex },
          { ...GEOMETRY, space: page.space ?? undefined },
          items,
          {
            axis: 'y',
            positionPt: random.pickItem([50, 150]),
            sizePt: 40,
          },
        ),
      ),
  ],
  addMargin: [
    1,
    ({ page, pageIndex, commitChange }) =>
      commitChange({
        removedPages: [{ page, pageIndex }],
        insertedPages: [
          {
            page: updateSpace(page, { marginsPt: { left: 0, top: 0, right: 90, bottom: 0 } }),
            pageIndex,
          },
        ],
      }),
  ],
  editPageList: [2, editPageList],
  updateVersion: [1, updateVersion],
  editClip: [2, editClip],
  toggleBookmark: [
    1,
    ({ device, page, random }) =>
      random.drawNumber() < 0.6
        ? device.storage.bookmarks.saveBookmark({ pageId: page.id, label: random.pickItem(NAMES) })
        : device.storage.bookmarks.deleteBookmark(page.id),
  ],
  recognisePage: [
    1,
    async ({ device, document, page, createToken }) => {
      const line = { ...SAMPLE_RECOGNISED_LINE, text: `Line${createToken()}` };
      if (!page.paperStyle) await device.storage.recognition.saveLines(document, page.id, [line]);
    },
  ],
  savePosition: [
    1,
    ({ device, document, page }) =>
      device.storage.library.saveReadingPosition(document.id, {
        pageId: page.id,
        xFraction: 0,
        yFraction: 0.5,
        zoom: 1,
      }),
  ],
  toggleFavourite: [
    1,
    ({ device, document }) =>
      device.storage.library.saveFavourites([document.id], !document.isFavourite),
  ],
};

async function runOnPage(context: OperationContext, run: Operation<PageContext>[1]) {
  const { storage } = context.device;
  const entry = pickEntry(context, 'deleted_at IS NULL', 'document');
  if (!entry) return;
  // This is the first unlocking of a protected PDF.
  await storage.pages.ensurePdfPages(entry.id, 2);
  const document = (await storage.library.getDocument(entry.id))!;
  const pages = await storage.pages.listPages(entry.id);
  // The first pages are the likeliest, so that devices collide often.
  const pageIndex = Math.floor(context.random.drawNumber() ** 2 * pages.length);
  const page = pages[pageIndex];
  const items = await storage.items.listPageItems(page.id);
  const commitChange = (change: Partial<ChangeSet>) =>
    storage.items.commitChange(entry.id, { added: [], removed: [], ...change });
  await run({ ...context, document, pages, page, pageIndex, items, commitChange });
}

export const PAGE_OPERATIONS = Object.fromEntries(
  Object.entries(OPERATIONS_ON_PAGE).map(([name, [weight, run]]) => [
    name,
    [weight, (context: OperationContext) => runOnPage(context, run)] as const,
  ]),
);
