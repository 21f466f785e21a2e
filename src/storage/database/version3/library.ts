export const LIBRARY_MIGRATION = '';
