import { PDF, PdfDict } from '@libpdf/core';
import { MARKER_OPACITY } from '../../../domain/ink/inkPath';
import type { NotebookJob, WriteJob } from '../../rpc/writeJob';
import { getPaperContent } from './drawing/drawPaper';
import { formatInk } from './drawing/formatInk';
import { formatTransform } from './drawing/operators';
import { writePagePlan } from './pagePlan/writePagePlan';
import type { WriteContext, WriteOutput } from './writeContext';

async function writeNotebook(job: NotebookJob, context: WriteContext): Promise<WriteOutput> {
  const pdf = PDF.create();
  pdf.setTitle(job.title);
  const marker = pdf.createExtGState({ fillOpacity: MARKER_OPACITY, blendMode: 'Multiply' });
  job.pages.forEach(({ geometry, paperStyle, items }, pageIndex) => {
    const { widthPt: width, heightPt: height, rotation: rotate } = geometry;
    const page = pdf.addPage({ width, height, rotate });
    const content =
      getPaperContent(paperStyle, geometry) +
      formatTransform([1, 0, 0, -1, 0, height]) +
      items.map((item) => (item.kind === 'stroke' ? formatInk(item) : '')).join('');
    page.getResources().set('ExtGState', PdfDict.of({ Marker: marker.ref }));
    page.dict.set('Contents', pdf.createStream({}, new TextEncoder().encode(content)));
    context.reportProgress(pageIndex / job.pages.length);
  });
  const expected = { pageCount: job.pages.length, password: null };
  return { bytes: await pdf.save(), prefix: null, expected };
}

export function runWriteJob(job: WriteJob, context: WriteContext): Promise<WriteOutput> {
  if (job.type === 'notebook') return writeNotebook(job, context);
  if (job.type === 'pagePlan') return writePagePlan(job, context);
  throw new RangeError(`job.type "${job.type}" has no writer`);
}
