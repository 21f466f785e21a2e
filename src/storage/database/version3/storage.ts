export const STORAGE_MIGRATION = '';
