import { PDFArray, PDFDict, PDFDocument, PDFName, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { listSourcePages } from '../../src/domain/pages/buildPlans';
import { createLinkedPdf, MARKER_LOCATIONS } from '../fixtures/linkedPdf';
import { buildPdfDocument, createPdf } from '../fixtures/pdf';
import { buildSourcePages, writePages } from '../support/pagePlanJobs';
import { readPdfPages, runWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects, readPdfStructure } from '../support/pdfStructure';

const MERGED_PAGES = [...listSourcePages(3, 0), ...listSourcePages(3, 1)];
const [fileA, fileB] = [await createLinkedPdf('A', 3), await createLinkedPdf('B', 3)];

async function readTexts(bytes: Uint8Array, password?: string) {
  return (await readPdfPages(bytes, password)).map(({ text }) => text.replace(/(?<=:text).*/s, ''));
}

/** Also pads the file, so that an incremental update adds little to its size. */
async function removeForm(bytes: Uint8Array, useObjectStreams: boolean) {
  const document = await PDFDocument.load(bytes);
  document.catalog.delete(PDFName.of('AcroForm'));
  document.context.register(document.context.stream('unreferenced marker'.padEnd(40_000)));
  return document.save({ useObjectStreams });
}

describe('removed pages', () => {
  it.each([[[1, 2]], [[0, 2]], [[1, 0]], [[1]]])(
    'leave no marker when indexes %j are kept',
    async (keptIndexes) => {
      const dump = await dumpPdfObjects(await writePages([fileA], buildSourcePages(keptIndexes)));
      const expected = keptIndexes.flatMap((index) =>
        MARKER_LOCATIONS.map((location) => `A${index}:${location}`),
      );
      expect(new Set(dump.match(/A\d:\w+/g))).toEqual(new Set(expected));
      expect(dump.match(/\/Type \/Page\b/g)).toHaveLength(keptIndexes.length);
    },
  );

  it('lose their links, outline items, destinations and open action', async () => {
    const output = await writePages([fileA], buildSourcePages([1]));
    expect(await readPdfStructure(output)).toEqual({
      labels: ['A-2'],
      outline: [{ title: 'A1:outline', depth: 0, pageIndex: 0 }],
      pages: [{ linkTargets: [], fields: [{ name: 'group.field1', value: 'A1:field' }] }],
    });
    expect(await dumpPdfObjects(output)).not.toMatch(/OpenAction|\/Link|(page|name)\.[02]/);
  });

  it('leave no earlier revision of the file behind', async () => {
    const document = await buildPdfDocument({ pages: 2 });
    document.context.register(document.context.stream('unreferenced marker'));
    const output = await writePages([await document.save()], buildSourcePages([0]));
    expect(await dumpPdfObjects(output)).not.toContain('unreferenced marker');
  });
});

it('appends a reorder, and keeps what each page inherited from its old parent', async () => {
  const document = await buildPdfDocument({ pages: 4 });
  const { context, catalog } = document;
  const pages = document.getPages();
  const nodeRefs = [{ Rotate: 90, CropBox: [0, 292, 300, 792] }, {}].map((attributes, index) => {
    const children = pages.slice(2 * index, 2 * index + 2);
    const entries = {
      Type: 'Pages',
      Parent: catalog.get(PDFName.of('Pages')),
      Kids: children.map(({ ref }) => ref),
      Count: 2,
    };
    const nodeRef = context.register(context.obj({ ...entries, ...attributes }));
    for (const { node } of children) node.setParent(nodeRef);
    return nodeRef;
  });
  catalog.Pages().set(PDFName.of('Kids'), context.obj(nodeRefs));
  context.register(context.stream(' '.repeat(20_000)));
  const bytes = await document.save();
  const originalPages = await readPdfPages(bytes);
  for (const order of [
    [0, 2, 1, 3],
    [2, 0, 3, 1],
    [3, 1],
  ]) {
    const output = await writePages([bytes], buildSourcePages(order));
    expect(await readPdfPages(output)).toEqual(order.map((index) => originalPages[index]));
    expect(Buffer.from(output).indexOf(bytes)).toBe(order.length === 4 ? 0 : -1);
  }
});

describe('merge', () => {
  it('keeps both outlines, link sets, label sets and forms when names collide', async () => {
    const output = await writePages([fileA, fileB], MERGED_PAGES);
    const { labels, outline, pages } = await readPdfStructure(output);
    expect(labels).toEqual(['A-1', 'A-2', 'A-3', 'B-1', 'B-2', 'B-3']);
    expect(outline.map(({ title, depth, pageIndex }) => `${title} ${depth} ${pageIndex}`)).toEqual([
      'A0:outline 0 0',
      'A1:outline 1 1',
      'A2:outline 2 2',
      'B0:outline 0 3',
      'B1:outline 1 4',
      'B2:outline 2 5',
    ]);
    expect(pages.flatMap((page) => page.linkTargets)).toEqual([1, 2, 0, 4, 5, 3]);
    expect([...pages[0].fields, ...pages[3].fields]).toEqual([
      { name: 'group.field0', value: 'A0:field' },
      { name: 'group_2.field0', value: 'B0:field' },
    ]);
    const dump = await dumpPdfObjects(output);
    expect(dump.match(/"group_2\.field0"/g)).toHaveLength(3);
    expect(dump).toContain('(/F_2 12 Tf)');
  });

  it.each([true, false])(
    'appends to a first file without a form, with useObjectStreams %s',
    async (useObjectStreams) => {
      const files = await Promise.all(
        [fileA, fileB].map((file) => removeForm(file, useObjectStreams)),
      );
      const output = await writePages(files, MERGED_PAGES);
      expect(Buffer.from(output).indexOf(files[0])).toBe(0);
      const { labels, outline, pages } = await readPdfStructure(output);
      const expected = await readPdfStructure(await writePages([fileA, fileB], MERGED_PAGES));
      expect([labels, outline]).toEqual([expected.labels, expected.outline]);
      expect(pages.flatMap((page) => page.linkTargets)).toEqual([1, 2, 0, 4, 5, 3]);
      const structureTree = await runWithPdfJs(output, async (pdf) =>
        (await pdf.getPage(4)).getStructTree(),
      );
      expect(structureTree?.children).toMatchObject([{ alt: 'B0:tag' }]);
    },
  );

  it('copies no earlier revision of the first file', async () => {
    const original = await removeForm(fileA, false);
    const revised = await writePages([original], buildSourcePages([2, 1, 0]));
    expect(await dumpPdfObjects(revised)).toContain('unreferenced marker');
    const output = await writePages([revised, original], MERGED_PAGES);
    expect(await dumpPdfObjects(output)).not.toContain('unreferenced marker');
  });

  it('gives each page its own structure elements', async () => {
    const output = await writePages(
      [fileA, fileB],
      [...buildSourcePages([2], 0), ...buildSourcePages([2, 0], 1)],
    );
    const descriptions = await runWithPdfJs(output, (document) =>
      Promise.all(
        [1, 2, 3].map(
          async (number) => (await (await document.getPage(number)).getStructTree())?.children,
        ),
      ),
    );
    expect(descriptions).toMatchObject([
      [{ alt: 'A2:tag' }],
      [{ alt: 'B2:tag' }],
      [{ alt: 'B0:tag' }],
    ]);
  });

  it('keeps hidden layers hidden and both attachments of one name', async () => {
    const createLayeredPdf = async (name: string, isBaseStateOff: boolean) => {
      const document = await buildPdfDocument({ pages: 3 });
      const { context } = document;
      const group = context.register(context.obj({ Type: 'OCG', Name: PDFString.of(name) }));
      const configuration = isBaseStateOff ? { BaseState: 'OFF' } : { ON: [group] };
      document.catalog.set(
        PDFName.of('OCProperties'),
        context.obj({ OCGs: [group], D: configuration }),
      );
      await document.attach(Uint8Array.of(1), 'data.bin');
      return document.save();
    };
    const files = [await createLayeredPdf('Shown', false), await createLayeredPdf('Hidden', true)];
    const output = await writePages(files, MERGED_PAGES);
    const groups = await runWithPdfJs(output, async (document) => [
      ...(await document.getOptionalContentConfig()),
    ]);
    expect(groups.map(([, group]) => [group.name, group.visible])).toEqual([
      ['Shown', true],
      ['Hidden', false],
    ]);
    const { catalog } = await PDFDocument.load(output);
    const tree = catalog
      .lookup(PDFName.of('Names'), PDFDict)
      .lookup(PDFName.of('EmbeddedFiles'), PDFDict);
    const items = tree.lookup(PDFName.of('Names'), PDFArray);
    expect([0, 2].map((index) => items.lookup(index, PDFString).decodeText())).toEqual([
      'data.bin',
      'data.bin_2',
    ]);
  });

  it.each([
    [[undefined, 'second'], 'second'],
    [['first', 'second'], 'first'],
    [['', 'sécond'], 'sécond'],
  ])('protects the output of passwords %j with %j', async (passwords, expected) => {
    const files = await Promise.all(
      passwords.map((password, index) => createLinkedPdf('AB'[index], 3, password)),
    );
    const output = await writePages(
      files,
      MERGED_PAGES,
      passwords.map((password) => password || null),
    );
    await expect(readTexts(output)).rejects.toThrow(/password/i);
    expect((await readTexts(output, expected)).slice(2, 4)).toEqual(['A2:text', 'B0:text']);
    expect((await readPdfStructure(output, expected)).outline[3]).toMatchObject({
      title: 'B0:outline',
      pageIndex: 3,
    });
  });
});

describe('source files', () => {
  it('keeps the digits of numbers and the bytes of names', async () => {
    const document = await buildPdfDocument({ pages: 2 });
    document.catalog.set(
      PDFName.of('Custom'),
      document.context.obj({ '\x82\xa0 x': 0.00048828125 }),
    );
    const output = await PDFDocument.load(
      await writePages([await document.save()], buildSourcePages([1])),
    );
    expect(String(output.catalog.lookup(PDFName.of('Custom'), PDFDict))).toMatch(/0\.00048828125/);
    expect(String(output.catalog).replaceAll('#23', '#')).toMatch(/#82#a0#20x/i);
  });

  it.each([
    ['bytes before the header', (text: string) => `HTTP/1.1 200 OK\n\n${text}`],
    ['a wrong startxref', (text: string) => text.replace(/startxref\n\d+/, 'startxref\n7')],
    ['a wrong stream length', (text: string) => text.replace(/\/Length \d/g, '/Length 0')],
  ])('reads a file with %s', async (_, damageText) => {
    const bytes = await (await buildPdfDocument({ pages: 3 })).save({ useObjectStreams: false });
    const damaged = Buffer.from(damageText(Buffer.from(bytes).toString('latin1')), 'latin1');
    expect(await readTexts(await writePages([damaged], buildSourcePages([2, 0])))).toEqual([
      'Page 3',
      'Page 1',
    ]);
  });

  it('builds a valid page tree and label tree over more pages than fit in one node', async () => {
    const bytes = await createPdf({ pages: 130, pageLabels: [{ startIndex: 0, style: 'D' }] });
    const output = await writePages([bytes], listSourcePages(129).reverse());
    const numbers = Array.from({ length: 129 }, (_, index) => String(129 - index));
    expect(await readTexts(output)).toEqual(numbers.map((number) => `Page ${number}`));
    expect((await readPdfStructure(output)).labels).toEqual(numbers);
  });

  it.each([[[]], [[0, 0]], [[3]]])('rejects the page indexes %j', async (pageIndexes) => {
    await expect(writePages([fileA], buildSourcePages(pageIndexes))).rejects.toThrow(
      /leaves is empty|pageIndex/,
    );
  });
});
