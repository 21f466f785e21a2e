/** Applies the user's edits and replies to the annotations of the file. Others stay as they are. */
import {
  getPlacementMatrix,
  listMarkItems,
  listMarks,
  mapAnnotation,
  type EmbeddedMark,
} from '../../../../domain/comments/embeddedMark';
import { findTargetRank, isRestyled, parseEmbeddedId } from '../../../../domain/comments/ranks';
import { groupReplies } from '../../../../domain/comments/threads';
import type { Rect } from '../../../../domain/geometry/geometry';
import { multiplyMatrices, type Matrix } from '../../../../domain/geometry/matrix';
import {
  getPageToUserMatrix,
  getUserToPageMatrix,
  type PdfPageFrame,
} from '../../../../domain/geometry/pageGeometry';
import { splitSourceRect } from '../../../../domain/geometry/sourceMapping';
import { filterItems } from '../../../../domain/items/itemOperations';
import type { EmbeddedEdit } from '../../../../domain/items/pageItems';
import type { PageAnnotation } from '../../../../domain/pdfContent';
import { PdfError } from '../../../rpc/types';
import type { AnnotatedExportPage, AnnotatedJob, RedactionJob } from '../../../rpc/writeJob';
import type { DrawingAssets } from '../drawing/DrawingAssets';
import type { FileEditor } from '../editing/FileEditor';
import type { CosDict, CosValue } from '../objects/model';
import { readPageFrame } from '../objects/pageFrame';
import type { SourceFile } from '../objects/sourceFile';
import { listDescendants } from '../objects/trees';
import { pruneStructureTree, removeDescriptions } from '../pagePlan/structureTree';
import type { WriteContext } from '../writeContext';
import { moveComment, removeText, restyleComment } from './changeComment';
import { createAnnotations } from './createAnnotations';
import { createReplies } from './createReplies';
import { createText, formatDate } from './describeComment';
import { isReply, listRankedComments } from './embeddedMarks';
import { groupItems } from './groupItems';
import { readCommentText } from './missingAppearances';

interface EditOptions {
  readonly editor: FileEditor;
  readonly assets: DrawingAssets;
  readonly userName: string | null;
  /** In source points. */
  readonly darkRegionsByPageIndex: ReadonlyMap<number, readonly Rect[]>;
}

/** True for an annotation that depends on its /IRT: a reply, a state, or a stamp that adds to an appearance. */
function isDependent(comment: CosDict): boolean {
  const isGroupedStamp = comment.get('Subtype') === '/Stamp' && comment.get('RT') === '/Group';
  return isReply(comment) || (isGroupedStamp && readCommentText(comment) === '');
}

/** Create it before the page's margins and gaps are applied, and call `applyEdits` afterwards. */
class PageCommentEditor {
  readonly rewrittenComments: CosDict[] = [];
  hasRemovedContent = false;
  private readonly frame: PdfPageFrame;
  private readonly comments: CosDict[];
  private readonly childrenByParent = new Map<CosDict, CosDict[]>();
  /** As they were before a gap moved or divided them. */
  private readonly sourceEntries: Map<CosDict, Map<string, CosValue>>;
  private readonly modifiedComments = new Set<CosDict>();

  constructor(
    private readonly dict: CosDict,
    private readonly page: AnnotatedExportPage,
    /** In source points. Empty unless one of them is moved or restyled. */
    private readonly annotations: readonly PageAnnotation[],
  ) {
    this.frame = readPageFrame(dict);
    this.comments = listRankedComments(dict);
    const pageAnnotations = dict.getDicts('Annots');
    this.sourceEntries = new Map(
      pageAnnotations.map((comment) => [comment, new Map(comment.entries)]),
    );
    for (const child of pageAnnotations) {
      const parent = child.getDict(child.get('Subtype') === '/Popup' ? 'Parent' : 'IRT');
      if (parent) this.childrenByParent.set(parent, [...this.listChildren(parent), child]);
    }
  }

  async applyEdits(options: EditOptions): Promise<void> {
    const { dict, page } = this;
    const { editor } = options;
    const edits = filterItems(page.items, 'embeddedEdit');
    const annotations = this.annotations.map((annotation) => mapAnnotation(page.space, annotation));
    for (const edit of edits) if (!edit.isDeleted) this.editNote(edit);
    for (const mark of listMarks('', annotations, edits)) {
      if (mark.edit.isMoved) this.moveMark(mark);
      if (isRestyled(mark.edit)) await this.restyleMark(mark, options);
    }
    this.deleteComments(edits);
    this.addReplies(options);
    if (this.modifiedComments.size > 0) editor.markAnnotationsModified(dict, this.modifiedComments);
  }

  /** Writes none of the user's text. The edits of the remaining comments still apply afterwards. */
  removeReplacedContent(): void {
    const edits = filterItems(this.page.items, 'embeddedEdit');
    for (const edit of edits) {
      const oldText = readCommentText(this.getComment(edit.rank));
      if (!edit.isDeleted && (edit.noteText ?? oldText) !== oldText)
        this.editNote({ ...edit, noteText: '' });
    }
    for (const comment of this.rewrittenComments) {
      const showsText = comment.get('Subtype') === '/FreeText' || comment.get('Cap') === 'true';
      if (showsText) comment.deleteKeys('AP');
    }
    this.deleteComments(edits);
  }

  private getComment(rank: number): CosDict {
    const comment = this.comments.at(rank);
    if (!comment)
      throw new PdfError('DAMAGED', `rank ${rank} is outside [0, ${this.comments.length})`);
    return comment;
  }

  private listChildren(comment: CosDict): CosDict[] {
    return this.childrenByParent.get(comment) ?? [];
  }

  private listPopups(comment: CosDict): CosDict[] {
    const popups = this.listChildren(comment).filter((child) => child.get('Subtype') === '/Popup');
    return [...new Set([...popups, ...comment.getDicts('Popup')])];
  }

  private beginChange({ rank, updatedAt }: EmbeddedEdit): CosDict {
    const comment = this.getComment(rank);
    comment.set('M', formatDate(updatedAt));
    this.modifiedComments.add(comment);
    return comment;
  }

  private editNote(edit: EmbeddedEdit): void {
    const oldText = readCommentText(this.getComment(edit.rank));
    if (edit.noteText === null || edit.noteText === oldText) return;
    const comment = this.beginChange(edit);
    if (oldText) {
      const members = this.listChildren(comment).filter((child) => child.get('RT') === '/Group');
      for (const holder of [comment, ...members]) {
        for (const dict of [holder, ...this.listPopups(holder)]) removeText(dict, oldText);
      }
      for (const popup of this.listPopups(comment)) popup.deleteKeys('Contents', 'RC');
      this.rewrittenComments.push(comment);
      this.hasRemovedContent = true;
    }
    comment.deleteKeys('RC');
    comment.set('Contents', createText(edit.noteText));
  }

  private moveMark({ edit }: EmbeddedMark): void {
    const annotation = this.annotations.find(({ rank }) => rank === edit.rank);
    if (!annotation) return;
    const matrices: Matrix[] = [
      getUserToPageMatrix(this.frame),
      getPlacementMatrix({ annotation, edit }),
      getPageToUserMatrix(this.frame),
    ];
    const comments = listDescendants([this.beginChange(edit)], (comment) => [
      ...this.listChildren(comment).filter(isDependent),
      ...this.listPopups(comment),
    ]);
    for (const comment of comments) {
      for (const key of ['Rect', 'AP', 'InkList', 'QuadPoints', 'Vertices', 'L', 'CL'])
        comment.set(key, (this.sourceEntries.get(comment) ?? comment.entries).get(key) ?? null);
      moveComment(comment, matrices.reduce(multiplyMatrices));
      this.modifiedComments.add(comment);
    }
  }

  private async restyleMark(mark: EmbeddedMark, options: EditOptions): Promise<void> {
    const { frame, page } = this;
    const group = groupItems(listMarkItems(mark)).at(0);
    const regions = options.darkRegionsByPageIndex.get(page.pageIndex) ?? [];
    const darkRegions = regions.flatMap((rect) => splitSourceRect(page, rect));
    const target = { frame, darkRegions, userName: null };
    const [drawing, ...stamps] = group
      ? await createAnnotations(group, target, options.assets)
      : [];
    if (!group || !drawing) return;
    const comment = this.beginChange(mark.edit);
    restyleComment(comment, drawing);
    this.hasRemovedContent ||= mark.edit.erasedStrokeIndexes.length > 0;
    for (const child of this.listChildren(comment)) {
      if (isDependent(child) && !isReply(child)) child.isRemoved = true;
    }
    for (const stamp of stamps) stamp.set('IRT', comment.toReference());
    this.addDependents(comment, stamps, options.editor);
  }

  /** The children of a deleted reply get its nearest remaining ancestor as their /IRT. */
  private deleteComments(edits: readonly EmbeddedEdit[]): void {
    const removed = new Set(
      edits.filter(({ isDeleted }) => isDeleted).map(({ rank }) => this.getComment(rank)),
    );
    const parents = new Map(this.comments.map((comment) => [comment, comment.getDict('IRT')]));
    for (const comment of removed) {
      const ancestors = listDescendants([comment], (child) => [parents.get(child) ?? []].flat());
      const newParent = isReply(comment)
        ? ancestors.find((ancestor) => !removed.has(ancestor))
        : null;
      for (const popup of this.listPopups(comment)) removed.add(popup);
      for (const child of this.listChildren(comment)) {
        if (!newParent && isDependent(child)) removed.add(child);
        else if (newParent && !removed.has(child)) {
          child.set('IRT', newParent.toReference());
          this.childrenByParent.set(newParent, [...this.listChildren(newParent), child]);
        }
      }
    }
    for (const comment of removed) {
      comment.isRemoved = true;
      this.modifiedComments.add(comment);
      this.hasRemovedContent = true;
    }
  }

  private addReplies({ editor, userName }: EditOptions): void {
    for (const [parentId, replies] of groupReplies(this.page.items)) {
      const rank = parseEmbeddedId(parentId);
      const parent = rank === null ? null : this.getComment(rank);
      if (!parent || parent.isRemoved) continue;
      this.addDependents(parent, createReplies(parent, replies, userName, this.comments), editor);
    }
  }

  /** Readers follow /IRT only to an indirect object that has a /Type. */
  private addDependents(parent: CosDict, dependents: readonly CosDict[], editor: FileEditor): void {
    if (dependents.length === 0) return;
    if (parent.get('Type') !== '/Annot') {
      parent.set('Type', '/Annot');
      this.modifiedComments.add(parent);
    }
    const values = this.dict.getList('Annots');
    this.dict.set(
      'Annots',
      values.map((value) => (value === parent ? parent.toReference() : value)),
    );
    editor.addAnnotations(this.dict, dependents);
  }
}

/** The caller must drop the removed comments from /Annots and the structure tree, and save in full. */
export function removeReplacedContent(file: SourceFile, edits: RedactionJob['commentEdits']): void {
  const rewrittenComments = edits.flatMap(([pageIndex, items]) => {
    const page = { pageIndex, items, insertedPages: [] };
    const pageEditor = new PageCommentEditor(file.pages[pageIndex], page, []);
    pageEditor.removeReplacedContent();
    return pageEditor.rewrittenComments;
  });
  removeDescriptions(file, new Set(rewrittenComments));
}

/**
 * Call it before the pages' margins and gaps are applied, and its result afterwards. Removing any
 * content requires a full save, since an earlier revision would still have it.
 */
export async function prepareCommentEdits(
  job: AnnotatedJob,
  file: SourceFile,
  context: WriteContext,
): Promise<(options: EditOptions) => Promise<void>> {
  const pageEditors: PageCommentEditor[] = [];
  for (const page of job.pages) {
    if (page.items.every((item) => findTargetRank(item) === null)) continue;
    const needsGeometry = filterItems(page.items, 'embeddedEdit').some(
      (edit) => !edit.isDeleted && (edit.isMoved || isRestyled(edit)),
    );
    const annotations = needsGeometry ? await context.readAnnotations(file, page.pageIndex) : [];
    pageEditors.push(new PageCommentEditor(file.pages[page.pageIndex], page, annotations));
  }
  return async (options) => {
    for (const pageEditor of pageEditors) await pageEditor.applyEdits(options);
    if (!pageEditors.some(({ hasRemovedContent }) => hasRemovedContent)) return;
    options.editor.requiresFullSave = true;
    removeDescriptions(file, new Set(pageEditors.flatMap((editor) => editor.rewrittenComments)));
    pruneStructureTree(file);
  };
}
