import { PDFDocument, StandardFonts } from 'pdf-lib';
import type { FakeDrive } from './FakeDrive';

const BODY_TEXT =
  'This document is stored on the fake cloud drive. Download it, highlight a sentence or write ' +
  'in the margin, and upload it again. The upload gets a new name, so this file stays as it is.';

async function createSamplePdf(title: string, pageCount: number): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage([595, 842]);
    page.drawText(`${title}, page ${pageNumber}`, { font, size: 26, x: 72, y: 750 });
    page.drawText(BODY_TEXT, { font, size: 14, x: 72, y: 710, maxWidth: 450, lineHeight: 21 });
  }
  return Buffer.from(await pdf.save());
}

export async function addSampleFiles(drives: readonly FakeDrive[]): Promise<void> {
  const sample = await createSamplePdf('Sample', 3);
  const lecture = await createSamplePdf('Cell structure', 12);
  const readingList = await createSamplePdf('Reading list', 1);
  for (const drive of drives) {
    drive.addItem(drive.rootId, 'Sample.pdf', sample);
    drive.addItem(drive.rootId, 'Shopping.txt', Buffer.from('Milk'));
    const courses = drive.addItem(drive.rootId, 'Courses', null);
    drive.addItem(courses.id, 'Reading list.pdf', readingList);
    drive.addItem(drive.addItem(courses.id, 'Biology', null).id, 'Cell structure.pdf', lecture);
    drive.addItem(courses.id, 'Chemistry', null);
  }
}
