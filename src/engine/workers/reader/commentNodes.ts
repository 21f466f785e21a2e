/** Finds a page's comments, and how they relate (ISO 32000-2, 12.5.6.2 and 12.5.6.3). */
import type { EmbeddedType } from '../../../domain/pdfContent';
import type { Pdfium } from '../pdfium/Pdfium';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';
import { COMMENT_SUBTYPES } from '../writer/objects/commentSubtypes';
import { HIDDEN_OR_NO_VIEW_FLAGS, readNoteText, readTextEntry } from './annotationEntries';

/** Link, Popup and Widget. Most annotations are one of them, and their getter is cheap. */
const SKIPPED_SUBTYPE_CODES = [2, 16, 20];
const MAX_REPLY_DEPTH = 1000;

export interface CommentNode {
  /** Valid only during the visit. */
  readonly handle: number;
  /** In /Annots. */
  readonly index: number;
  readonly rank: number;
  readonly subtype: string;
  readonly type: EmbeddedType;
  readonly flags: number;
  /** An `auxiliary` stamp only adds to the appearance of something else, as in an export. */
  role: 'mark' | 'reply' | 'state' | 'auxiliary' | 'hidden';
  /** The target of /IRT. */
  parent: CommentNode | null;
  isGrouped: boolean;
}

function linkNodes(pdfium: Pdfium, nodes: readonly CommentNode[]): void {
  const { api } = pdfium;
  let nodesByObjectNumber: Map<number, CommentNode> | undefined;
  for (const node of nodes) {
    const target = api.FPDFAnnot_GetLinkedAnnot(node.handle, 'IRT');
    if (target === 0) continue;
    nodesByObjectNumber ??= new Map(
      nodes.map((other) => [api.EPDFAnnot_GetObjectNumber(other.handle), other]),
    );
    const objectNumber = api.EPDFAnnot_GetObjectNumber(target);
    node.parent = (objectNumber !== 0 && nodesByObjectNumber.get(objectNumber)) || null;
    node.isGrouped = readTextEntry(pdfium, node.handle, 'RT') === 'Group';
    api.FPDFPage_CloseAnnot(target);
  }
}

function getRole(pdfium: Pdfium, node: CommentNode): CommentNode['role'] {
  const { handle, type, flags, parent, isGrouped } = node;
  if (type === 'sticky' && parent && parent !== node && !isGrouped)
    return pdfium.api.FPDFAnnot_HasKey(handle, 'StateModel') ? 'state' : 'reply';
  if (flags & HIDDEN_OR_NO_VIEW_FLAGS) return 'hidden';
  const mayBeAuxiliary =
    type === 'stamp' &&
    (readTextEntry(pdfium, handle, 'RT') === 'Group' || (flags & ANNOTATION_FLAGS.locked) !== 0);
  return mayBeAuxiliary && readNoteText(pdfium, handle) === null ? 'auxiliary' : 'mark';
}

/** Returns the mark whose thread or appearance `node` belongs to. */
export function findOwner(node: CommentNode): CommentNode | null {
  let owner = node.parent;
  for (let depth = 0; owner && owner.role !== 'mark'; depth++)
    owner = depth < MAX_REPLY_DEPTH ? owner.parent : null;
  return owner;
}

/** `openAnnotation` returns the handle of an entry of /Annots. Nodes are in the order of their ranks. */
export function visitComments<Result>(
  pdfium: Pdfium,
  annotationCount: number,
  openAnnotation: (index: number) => number,
  visitor: (nodes: readonly CommentNode[]) => Result,
): Result {
  const { api } = pdfium;
  const nodes: CommentNode[] = [];
  try {
    for (let index = 0; index < annotationCount; index++) {
      const handle = openAnnotation(index);
      const isSkipped = SKIPPED_SUBTYPE_CODES.includes(api.FPDFAnnot_GetSubtype(handle));
      const subtype = isSkipped ? null : readTextEntry(pdfium, handle, 'Subtype');
      const type = COMMENT_SUBTYPES.get(subtype);
      if (!subtype || !type) {
        api.FPDFPage_CloseAnnot(handle);
        continue;
      }
      const flags = api.FPDFAnnot_GetFlags(handle);
      const relation = { role: 'mark', parent: null, isGrouped: false } as const;
      nodes.push({ handle, index, rank: nodes.length, subtype, type, flags, ...relation });
    }
    linkNodes(pdfium, nodes);
    for (const node of nodes) node.role = getRole(pdfium, node);
    return visitor(nodes);
  } finally {
    for (const { handle } of nodes) api.FPDFPage_CloseAnnot(handle);
  }
}

export function visitPageComments<Result>(
  { pdfium, handle }: { readonly pdfium: Pdfium; readonly handle: number },
  visitor: (nodes: readonly CommentNode[]) => Result,
): Result {
  const { api } = pdfium;
  const openAnnotation = (index: number): number => api.FPDFPage_GetAnnot(handle, index);
  return visitComments(pdfium, api.FPDFPage_GetAnnotCount(handle), openAnnotation, visitor);
}
