export interface EmscriptenOptions {
  instantiateWasm(
    imports: WebAssembly.Imports,
    receiveInstance: (instance: WebAssembly.Instance) => void,
  ): void;
}

/** Runs a module factory on `binary`. Emscripten itself would not report a failed instantiation. */
export function instantiateEmscripten<Module>(
  createModule: (options: EmscriptenOptions) => Promise<Module>,
  binary: Uint8Array<ArrayBuffer>,
): Promise<Module> {
  return new Promise((resolve, reject) => {
    createModule({
      instantiateWasm: (imports, receiveInstance) => {
        WebAssembly.instantiate(binary, imports)
          .then(({ instance }) => receiveInstance(instance))
          .catch(reject);
      },
    }).then(resolve, reject);
  });
}
