import { sql } from '../database/sql';

/** Sorts the rows of `pages` within one document. */
export const PAGE_ORDER = sql`pages.page_index`;

/** The index of the current row of `pages`. */
export const PAGE_INDEX = sql`pages.page_index`;
