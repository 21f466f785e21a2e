import { init, type Methods, type PdfiumRuntimeMethods } from '@embedpdf/pdfium';
import type { Rect } from '../../../domain/geometry/geometry';
import { MAX_DECODED_STREAM_SIZE_BYTES } from '../../../domain/limits';
import { PdfError } from '../../rpc/types';

/** The members of Emscripten's runtime that the engine uses. Heap views change as memory grows. */
interface Runtime {
  readonly HEAPU8: Uint8Array<ArrayBuffer>;
  readonly HEAP32: Int32Array;
  readonly HEAPF32: Float32Array;
  readonly wasmExports: PdfiumRuntimeMethods['wasmExports'] & Pick<Methods, 'FPDFText_GetUnicode'>;
  addFunction(callback: (...parameters: number[]) => number | void, signature: string): number;
  removeFunction(pointer: number): void;
}

const SCRATCH_SIZE_BYTES = 64;
/** PDFium holds a stream up to three times while it decodes it. */
const MAX_HEAP_SIZE_BYTES = 3 * MAX_DECODED_STREAM_SIZE_BYTES;
const utf16Decoder = new TextDecoder('utf-16le');

/** Bounds what PDFium decodes, whatever the filter. The instance is unusable after the error. */
function limitHeapSize({ env }: WebAssembly.Imports): void {
  const resizeHeap = env.emscripten_resize_heap as (sizeBytes: number) => boolean;
  env.emscripten_resize_heap = (signedSizeBytes: number): boolean => {
    const sizeBytes = signedSizeBytes >>> 0;
    if (sizeBytes <= MAX_HEAP_SIZE_BYTES) return resizeHeap(sizeBytes);
    const message = `heap sizeBytes ${sizeBytes} exceeds ${MAX_HEAP_SIZE_BYTES}`;
    throw new PdfError('HEAP_EXHAUSTED', message);
  };
}

/** One WebAssembly instance of PDFium, with helpers for its C calling conventions. */
export class Pdfium {
  /** Receives the out-parameters of one call at a time. */
  readonly scratch: number;

  private pixelBuffer = { pointer: 0, sizeBytes: 0 };

  private constructor(
    readonly api: Methods,
    readonly runtime: Runtime,
  ) {
    this.scratch = this.allocateBytes(SCRATCH_SIZE_BYTES);
  }

  static async instantiateModule(wasmModule: WebAssembly.Module): Promise<Pdfium> {
    const api = await new Promise<Awaited<ReturnType<typeof init>>>((resolve, reject) => {
      init({
        // Emscripten resolves the binary's name even when it is given an instance.
        locateFile: (name: string) => name,
        instantiateWasm: (
          imports: WebAssembly.Imports,
          receiveInstance: (instance: WebAssembly.Instance) => void,
        ) => {
          limitHeapSize(imports);
          WebAssembly.instantiate(wasmModule, imports).then(receiveInstance).catch(reject);
          return {};
        },
      }).then(resolve, reject);
    });
    api.PDFiumExt_Init();
    return new Pdfium(api, api.pdfium as unknown as Runtime);
  }

  allocateBytes(sizeBytes: number): number {
    const pointer = this.runtime.wasmExports.malloc(sizeBytes);
    if (pointer === 0) throw new RangeError(`malloc failed for sizeBytes ${sizeBytes}`);
    return pointer;
  }

  /** Allocates a struct of 32-bit fields. */
  allocateStruct(fields: readonly number[]): number {
    const pointer = this.allocateBytes(fields.length * 4);
    this.runtime.HEAP32.set(fields, pointer / 4);
    return pointer;
  }

  /** Allocates a null-terminated UTF-16LE string. */
  allocateString(text: string): number {
    const codeUnits = new Uint16Array(text.length + 1).map((_, index) => text.charCodeAt(index));
    const pointer = this.allocateBytes(codeUnits.byteLength);
    this.viewBytes(pointer, codeUnits.byteLength).set(new Uint8Array(codeUnits.buffer));
    return pointer;
  }

  /** Returns the pointer of one reused buffer, which grows to `sizeBytes`. */
  reservePixelBuffer(sizeBytes: number): number {
    if (sizeBytes > this.pixelBuffer.sizeBytes) {
      const pointer = this.allocateBytes(sizeBytes);
      this.freePointer(this.pixelBuffer.pointer);
      this.pixelBuffer = { pointer, sizeBytes };
    }
    return this.pixelBuffer.pointer;
  }

  freePointer(pointer: number): void {
    this.runtime.wasmExports.free(pointer);
  }

  /** The view is valid until the next call into PDFium. */
  viewBytes(pointer: number, sizeBytes: number): Uint8Array<ArrayBuffer> {
    return this.runtime.HEAPU8.subarray(pointer, pointer + sizeBytes);
  }

  getScratchInteger(fieldIndex: number): number {
    return this.runtime.HEAP32[this.scratch / 4 + fieldIndex];
  }

  getScratchFloat(fieldIndex: number): number {
    return this.runtime.HEAPF32[this.scratch / 4 + fieldIndex];
  }

  /** Reads an FS_RECTF as a normalised rectangle in user space. */
  getScratchRect(): Rect {
    const [left, top, right, bottom] = [0, 1, 2, 3].map((index) => this.getScratchFloat(index));
    return {
      x: Math.min(left, right),
      y: Math.min(top, bottom),
      width: Math.abs(right - left),
      height: Math.abs(top - bottom),
    };
  }

  /** Calls a getter that returns the size it needs, then again with a buffer of that size. */
  readBuffer(fillBuffer: (pointer: number, sizeBytes: number) => number): Uint8Array {
    const sizeBytes = fillBuffer(0, 0);
    if (sizeBytes <= 0) return new Uint8Array();
    const pointer = this.allocateBytes(sizeBytes);
    fillBuffer(pointer, sizeBytes);
    const bytes = this.viewBytes(pointer, sizeBytes).slice();
    this.freePointer(pointer);
    return bytes;
  }

  /** Like `readBuffer`, for a null-terminated UTF-16LE string. */
  readString(fillBuffer: (pointer: number, sizeBytes: number) => number): string {
    return utf16Decoder.decode(this.readBuffer(fillBuffer).subarray(0, -2));
  }
}
