export const WRITER_MIGRATION = '';
