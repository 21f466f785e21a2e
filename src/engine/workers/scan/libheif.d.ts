/** The members of libheif-js that the engine uses. Its own types omit the JavaScript classes. */
declare module 'libheif-js/libheif-wasm/libheif.js' {
  interface HeifImage {
    get_width(): number;
    get_height(): number;
    is_primary(): boolean;
    /** Decodes upright RGBA pixels into `target`. `onFinish` receives null on failure. */
    display(target: { data: Uint8Array }, onFinish: (result: object | null) => void): void;
  }

  export default function createModule(options: { wasmBinary: Uint8Array }): {
    /** `decode` returns no image for a file that it cannot parse. */
    HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
  };
}
