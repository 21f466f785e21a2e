declare module 'pdfjs-dist/build/pdf.sandbox.mjs' {
  /** Returns a `PdfJsSandbox`. */
  export function QuickJSSandbox(): Promise<unknown>;
}
