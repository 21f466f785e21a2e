export const TEXT_MIGRATION = '';
