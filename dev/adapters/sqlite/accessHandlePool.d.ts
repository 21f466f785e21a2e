declare module '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js' {
  export interface AccessHandlePool extends SQLiteVFS {
    jDelete(fileName: string, syncDirectory: number): number;
  }

  export const AccessHandlePoolVFS: {
    create(directory: string, wasmModule: unknown): Promise<AccessHandlePool>;
  };
}
