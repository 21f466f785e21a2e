import { sql } from '../database/sql';

export const FILES_DIRECTORY = 'files';
/** Holds only temporary files, each in a directory of its own. */
export const OUTGOING_DIRECTORY = 'outgoing';

export const SELECT_FILES = sql`SELECT json_object('id', id, 'path', path) FROM files`;
