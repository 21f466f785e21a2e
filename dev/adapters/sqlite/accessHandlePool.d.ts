declare module '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js' {
  export const AccessHandlePoolVFS: {
    create(directory: string, wasmModule: unknown): Promise<SQLiteVFS>;
  };
}
