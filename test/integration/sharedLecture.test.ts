import { expect, it } from 'vitest';
import type { FinishedClip } from '../../src/documents/recording/ClipTimeline';
import { buildStrokeOutline } from '../../src/domain/ink/outline';
import type { PageItem } from '../../src/domain/items/pageItems';
import type { PdfEngine } from '../../src/engine/PdfEngine';
import { SVG_INK_UNITS_PER_POINT } from '../../src/engine/rpc/inkMethods';
import { formatInkPath } from '../../src/engine/workers/ink/formatInkPath';
import { buildPageMarkup } from '../../src/features/share/lecture/buildPageMarkup';
import { MarkupPainter } from '../../src/features/share/lecture/MarkupPainter';
import { MAX_COMPLETE_PAGE_COUNT, planLecture } from '../../src/features/share/lecture/planLecture';
import {
  buildAnnotation,
  buildItemBase,
  buildPaperPages,
  buildStroke,
  SAMPLE_RECT,
} from '../fixtures/sampleLibrary';
import { createTestStorage } from '../support/testStorage';

async function createLecture(pageCount: number) {
  const { storage, writeTemporaryFile } = await createTestStorage();
  const pages = buildPaperPages(pageCount);
  const document = await storage.library.createNotebook('Lecture', null, pages);
  const { id: fileId } = await writeTemporaryFile('m4a', Buffer.from('audio'));
  const timing = { durationMs: 60_000, startedAt: 0 };
  await storage.clips.saveClip({ id: 'clip', documentId: document.id, fileId, ...timing });
  async function planWithItems(added: PageItem[], pageIndexes?: number[]) {
    await storage.items.commitChange(document.id, { added, removed: [] });
    const clips = (await storage.clips.listClips(document.id)) as FinishedClip[];
    return planLecture(storage, [{ document, pdf: null, pageIndexes }], clips);
  }
  return { storage, document, pages, planWithItems };
}

it('formats path data whose points are within rounding of the outline', () => {
  const stroke = buildStroke('page');
  const [contour] = buildStrokeOutline(stroke);
  const values = formatInkPath(stroke).match(/-?\d+/g)!.map(Number);
  const points = values.slice(0, 2);
  for (let index = 2; index < values.length; index += 4) {
    const origin = points.slice(-2);
    points.push(...values.slice(index, index + 4).map((value, axis) => value + origin[axis % 2]));
  }
  expect(points).toEqual(contour.map((valuePt) => Math.round(valuePt * SVG_INK_UNITS_PER_POINT)));
});

it('includes the used pages of a long document, and no visit of a deselected one', async () => {
  const { storage, document, pages, planWithItems } = await createLecture(
    MAX_COMPLETE_PAGE_COUNT + 1,
  );
  const [privatePage] = buildPaperPages(1);
  const diary = await storage.library.createNotebook('Diary', null, [privatePage]);
  await storage.clips.attachDocument('clip', document.id, [{ pageId: pages[7].id, offsetMs: 0 }]);
  await storage.clips.attachDocument('clip', diary.id, [{ pageId: privatePage.id, offsetMs: 500 }]);
  const link = { audioClipId: 'clip', audioOffsetMs: 900 };
  const plan = await planWithItems([
    buildStroke(pages[1].id),
    buildStroke(pages[20].id, link),
    buildAnnotation(pages[30].id, { type: 'sticky', noteText: 'Timed', ...link }),
  ]);
  expect(plan.pages.map(({ elementId }) => elementId)).toEqual(['page-7', 'page-20', 'page-30']);
  expect(plan.playerTimeline.visits).toEqual([{ startMs: 0, elementId: 'page-7' }]);
});

it('includes only the pages of a range', async () => {
  const { pages, planWithItems } = await createLecture(3);
  const plan = await planWithItems([buildStroke(pages[0].id)], [1]);
  expect(plan.pages.map(({ elementId }) => elementId)).toEqual(['page-1']);
});

it('escapes a note, times its mark, and omits tape', async () => {
  const { storage, pages, planWithItems } = await createLecture(1);
  const pageId = pages[0].id;
  const link = { audioClipId: 'clip', audioOffsetMs: 900 };
  const { timeline, pages: lecturePages } = await planWithItems([
    buildAnnotation(pageId, { type: 'highlight', noteText: '<b>"&', ...link }),
    { kind: 'tape', ...buildItemBase(pageId), rect: SAMPLE_RECT, color: '#123456' },
  ]);
  const services = { storage, pdfEngine: {} as PdfEngine };
  const { markup } = await buildPageMarkup(
    { services, timeline, painter: new MarkupPainter(), signal: new AbortController().signal },
    lecturePages[0],
  );
  expect(markup).toContain('<p dir="auto">&#60;b&#62;&#34;&#38;</p>');
  expect(markup).toContain('<g data-time="900"><path fill="#ffd400"');
  expect(markup).not.toContain('#123456');
});
