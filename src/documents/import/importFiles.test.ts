import { describe, expect, it, vi } from 'vitest';
import { createPdf } from '../../../test/fixtures/pdf';
import { createNodeEngine } from '../../../test/support/nodeEngine';
import { createTestStorage } from '../../../test/support/testStorage';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';
import type { ExternalFile } from '../../platform/DocumentInput';
import { describeError } from '../../ui/errorMessages/describeError';
import { importFiles } from './importFiles';

const OPTIONS = { folderId: null, allowsDuplicates: false };

function buildFile(name: string, content: Uint8Array | string): ExternalFile {
  const uri = `data:application/octet-stream;base64,${Buffer.from(content).toString('base64')}`;
  return { uri, name, sizeBytes: null, release: async () => {} };
}

async function createServices() {
  const testStorage = await createTestStorage();
  const { fileSystem } = testStorage;
  const countPdfFiles = () =>
    [...fileSystem.files.keys()].filter((path) => path.endsWith('.pdf')).length;
  return { ...testStorage, pdfEngine: createNodeEngine(fileSystem), countPdfFiles };
}

describe('importFiles', () => {
  it('reports the cause for each invalid file, stores none of them and imports the rest', async () => {
    const services = await createServices();
    const files = [
      buildFile('empty.pdf', ''),
      buildFile('page.pdf', '<html>Sign in</html>'),
      buildFile('truncated.pdf', '%PDF-1.7\n1 0 obj\n<<'),
      buildFile('valid.pdf', await createPdf({ pages: 3 })),
    ];
    const { documents, failures } = await importFiles(services, files, OPTIONS);
    expect(failures).toMatchObject([
      { file: { name: 'empty.pdf' }, error: { code: 'EMPTY_FILE' } },
      { file: { name: 'page.pdf' }, error: { code: 'NOT_PDF' } },
      { file: { name: 'truncated.pdf' }, error: { code: 'DAMAGED' } },
    ]);
    expect(documents).toMatchObject([{ name: 'valid.pdf', pageCount: 3 }]);
    expect(services.countPdfFiles()).toBe(1);
  });

  it('repairs names and accepts bytes before the header', async () => {
    const bytes = Buffer.concat([Buffer.from('\ufeff\r\n'), await createPdf({ pages: 1 })]);
    const expectedNames = {
      'SCAN.PDF': 'SCAN.pdf',
      scan: 'scan (2).pdf',
      'Cafe\u0301.pdf': 'Café.pdf',
      '../a/b.pdf': '..-a-b.pdf',
      '': 'Untitled.pdf',
      [`${'x'.repeat(300)}.pdf`]: `${'x'.repeat(96)}.pdf`,
    };
    const files = Object.keys(expectedNames).map((name) => buildFile(name, bytes));
    const { documents } = await importFiles(await createServices(), files, {
      ...OPTIONS,
      allowsDuplicates: true,
    });
    expect(documents.map(({ name }) => name)).toEqual(Object.values(expectedNames));
  });

  it('marks a file as encrypted only when opening it needs a password', async () => {
    const files = [
      buildFile('user.pdf', await createPdf({ pages: 2, password: 'secret' })),
      buildFile('owner.pdf', await createPdf({ pages: 2, password: '' })),
    ];
    const { documents } = await importFiles(await createServices(), files, OPTIONS);
    expect(documents).toMatchObject([
      { encrypted: true, pageCount: 0 },
      { encrypted: false, pageCount: 2 },
    ]);
  });

  it('skips a file whose bytes are in the library under another name', async () => {
    const services = await createServices();
    const bytes = await createPdf({ pages: 1 });
    const { duplicates } = await importFiles(
      services,
      [buildFile('a.pdf', bytes), buildFile('b.pdf', bytes)],
      OPTIONS,
    );
    expect(duplicates).toMatchObject([{ file: { name: 'b.pdf' }, existing: { name: 'a.pdf' } }]);
    expect(services.countPdfFiles()).toBe(1);
  });

  it('rejects a file over the size limit without copying it', async () => {
    const services = await createServices();
    const copySpy = vi.spyOn(services.fileSystem, 'importFile');
    const file = { ...buildFile('large.pdf', ''), sizeBytes: 2 * MAX_IMPORT_SIZE_BYTES };
    const { failures } = await importFiles(services, [file], OPTIONS);
    expect(describeError(failures[0].error)).toBe(
      'The file is 2 GB, which is over the limit of 1 GB.',
    );
    expect(copySpy).not.toHaveBeenCalled();
  });

  it('removes a partial copy when the disk is full', async () => {
    const services = await createServices();
    vi.spyOn(services.fileSystem, 'importFile').mockImplementation(async (_uri, path) => {
      services.fileSystem.files.set(path, new Uint8Array(10));
      throw new Error('ENOSPC');
    });
    const { failures } = await importFiles(services, [buildFile('a.pdf', '')], OPTIONS);
    expect(describeError(failures[0].error)).toContain('out of storage space');
    expect(services.countPdfFiles()).toBe(0);
  });

  it('keeps finished files and discards the current one when aborted', async () => {
    const services = await createServices();
    const controller = new AbortController();
    vi.spyOn(services.storage.library, 'findDuplicatePdf')
      .mockResolvedValueOnce(null)
      .mockImplementation(async () => {
        controller.abort();
        return null;
      });
    const bytes = await createPdf({ pages: 1 });
    const files = ['a.pdf', 'b.pdf', 'c.pdf'].map((name) => buildFile(name, bytes));
    const result = await importFiles(services, files, { ...OPTIONS, signal: controller.signal });
    expect(result).toMatchObject({ documents: [{ name: 'a.pdf' }], failures: [] });
    expect(services.countPdfFiles()).toBe(1);
  });
});
