/** Writes replies and review states as text annotations (ISO 32000-2, 12.5.6.3). */
import type { Reply } from '../../../../domain/items/pageItems';
import { ContentStream } from '../content/ContentStream';
import { toBoxArray } from '../content/operators';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { readText } from '../objects/fieldEntries';
import { createDict, CosString, type CosDict } from '../objects/model';
import { readBox } from '../objects/pageFrame';
import { createText, describeComment } from './describeComment';

const ICON_SIZE = { width: 20, height: 20 };
const { print, noZoom, noRotate, hidden } = ANNOTATION_FLAGS;
const STATE_NAMES = { resolved: 'Completed', reopened: 'None' };

/** Its appearance is empty, because some readers would draw an icon over `parent`. */
function createReply(parent: CosDict, reply: Reply, userName: string | null): CosDict {
  const { x = 0, y = 0, height = 0 } = readBox(parent, 'Rect') ?? {};
  const rect = { x, y: y + height - ICON_SIZE.height, ...ICON_SIZE };
  return createDict({
    Type: '/Annot',
    Subtype: '/Text',
    Rect: toBoxArray(rect),
    F: String(print | noZoom | noRotate),
    Name: '/Comment',
    AP: createDict({ N: new ContentStream().takeFormXObject(rect).toReference() }),
    IRT: parent.toReference(),
    RT: '/R',
    ...describeComment(reply, userName),
  });
}

/** A further change of state by one author replies to that author's previous one. */
function findLatestState(parent: CosDict, author: string, comments: readonly CosDict[]): CosDict {
  let latest = parent;
  for (const comment of comments) {
    const isReview = readText(comment.get('StateModel')) === 'Review';
    if (isReview && comment.getDict('IRT') === latest && readText(comment.get('T')) === author)
      latest = comment;
  }
  return latest;
}

/** `replies` are oldest first, and only their last state is written. `comments` are the page's. */
export function createReplies(
  parent: CosDict,
  replies: readonly Reply[],
  userName: string | null,
  comments: readonly CosDict[] = [],
): CosDict[] {
  const annotations = replies
    .filter(({ noteText }) => noteText !== null)
    .map((reply) => createReply(parent, reply, userName));
  const change = replies.findLast(({ state }) => state !== null);
  if (!change?.state) return annotations;
  const state = createReply(parent, change, userName);
  const author = readText(state.get('T'));
  const stateName = STATE_NAMES[change.state];
  state.set('IRT', findLatestState(parent, author, comments).toReference());
  state.set('F', String(hidden | print | noZoom | noRotate));
  state.set('StateModel', new CosString('Review'));
  state.set('State', new CosString(stateName));
  state.set('Contents', createText(author ? `${stateName} set by ${author}` : stateName));
  return [...annotations, state];
}
