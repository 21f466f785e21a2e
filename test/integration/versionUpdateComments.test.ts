import { expect, it } from 'vitest';
import { createCommentedPdf } from '../fixtures/commentedPdf';
import { addReply, findThread, listTexts, openForReview, rewriteNote } from '../support/comments';

const original = await createCommentedPdf();

async function updateReviewed(newVersion: Uint8Array) {
  const review = await openForReview(original);
  await addReply(review, 'highlight', 'Added');
  review.store.deleteThread(await findThread(review, 'sticky'));
  rewriteNote(review, await findThread(review, 'caret'), 'gross');
  const { pages } = await review.updateDocument(review.document, newVersion);
  expect(pages).toHaveLength(1);
  return listTexts(review);
}

it('moves edits and replies to the same comments of the new file', async () => {
  expect(await updateReviewed(await createCommentedPdf({ textY: 259 }))).toEqual([
    'Which source? > The annual report > Added',
    '',
    'Typed words',
    '',
    '',
    'gross',
    'Final',
  ]);
});

it('keeps the touched threads as items if the new file lacks them', async () => {
  const texts = await updateReviewed(await createCommentedPdf({ hasComments: false, textY: 240 }));
  expect(texts.sort()).toEqual(['Which source? > The annual report > Added', 'gross']);
});
