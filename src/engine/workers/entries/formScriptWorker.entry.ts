import { QuickJSSandbox } from 'pdfjs-dist/build/pdf.sandbox.mjs';
import { connectWorker } from '../browser/connectWorker';
import type { PdfJsSandbox } from '../formScript/FormSandbox';
import { FormScriptService } from '../formScript/FormScriptService';
import { serveMethods } from '../serveMethods';

serveMethods(
  connectWorker().port,
  new FormScriptService((window) => {
    // pdf.js reads its host from this global, which a worker does not have.
    Object.assign(self, { window });
    return QuickJSSandbox() as Promise<PdfJsSandbox>;
  }),
);
