/** The members of tesseract.js-core that the engine uses. The package has no types. */
declare module 'tesseract.js-core/*' {
  export interface Corners {
    readonly x0: number;
    readonly y0: number;
    readonly x1: number;
    readonly y1: number;
  }

  /** Each method describes the current element of `level`, such as a line or a word. */
  export interface ResultIterator {
    Next(level: number): boolean;
    Empty(level: number): boolean;
    IsAtBeginningOf(level: number): boolean;
    GetUTF8Text(level: number): string;
    Confidence(level: number): number;
    getBoundingBox(level: number): Corners;
    getBaseline(level: number): Corners;
    getRowAttributes(): { readonly row_height: number };
  }

  export interface TessBaseApi {
    /** Returns 0 on success. */
    Init(dataPath: null, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    /** Reads the file `/input`, and returns 0 on success. */
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetIterator(): ResultIterator;
    End(): void;
  }

  export interface TesseractModule {
    readonly TessBaseAPI: new () => TessBaseApi;
    destroy(object: ResultIterator): void;
    readonly FS: { writeFile(path: string, data: Uint8Array): void; unlink(path: string): void };
  }

  export default function createModule(options: {
    instantiateWasm(
      imports: WebAssembly.Imports,
      receiveInstance: (instance: WebAssembly.Instance) => void,
    ): void;
    printErr(message: string): void;
  }): Promise<TesseractModule>;
}
