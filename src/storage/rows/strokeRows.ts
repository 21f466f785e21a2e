import type { Stroke } from '../../domain/items/pageItems';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { unpackStrokes, type PackedPageStrokes, type PackedStrokes } from './packedStrokes';

/** The low bits of `stroke_key` that number the strokes of one page. */
export const SEQUENCE_BIT_COUNT = sql`28`;

function matchPageStrokes(pageKey: Query | number): Query {
  return sql`stroke_key >= ${pageKey} << ${SEQUENCE_BIT_COUNT}
    AND stroke_key < (${pageKey} + 1) << ${SEQUENCE_BIT_COUNT}`;
}

/** The join condition between `pages` and `strokes`. */
export const IS_PAGE_STROKE = matchPageStrokes(sql`pages.page_key`);

function selectPackedFields(strokeCondition: Query): Query {
  return sql`
  'styles', json((
    SELECT json_group_array(json_array(style_index, base_time, json(style))) FROM stroke_styles
    WHERE stroke_styles.page_key = pages.page_key AND json_valid(style))),
  'strokes', json((
    SELECT json_group_array(json_array(
      iif(typeof(strokes.id) = 'blob', lower(hex(strokes.id)), strokes.id),
      style_index, z_index, time_offset_ms, audio_offset_ms, hex(points)))
    FROM strokes WHERE ${IS_PAGE_STROKE} ${strokeCondition}))`;
}

/** The fields of `PackedStrokes` for the current row of `pages`. */
export const PACKED_STROKE_FIELDS = selectPackedFields(sql``);

/** An ID of lower-case hexadecimal is stored as a BLOB of half its length, and any other as text. */
function encodeStrokeId(id: Query): Query {
  return sql`coalesce(iif(${id} = lower(${id}), unhex(${id}), NULL), ${id})`;
}

/** Returns the strokes of a page whose `field` is one of `values`. */
export async function readStrokes(
  session: Session,
  pageId: string,
  field: 'id' | 'annotationId',
  values: readonly string[],
): Promise<Stroke[]> {
  const condition =
    field === 'id'
      ? sql`AND strokes.id IN (SELECT ${encodeStrokeId(sql`value`)} FROM json_each(${values}))`
      : sql`AND style_index IN (
          SELECT style_index FROM stroke_styles WHERE page_key = pages.page_key AND json_valid(style)
            AND style ->> 'annotationId' IN (SELECT value FROM json_each(${values})))`;
  const packed = await session.selectRow<PackedStrokes>(
    sql`SELECT json_object(${selectPackedFields(condition)}) FROM pages WHERE id = ${pageId}`,
  );
  return packed ? unpackStrokes(pageId, packed) : [];
}

export async function insertStrokes(
  transaction: Transaction,
  { styles, strokes }: PackedPageStrokes,
): Promise<void> {
  if (strokes.length === 0) return;
  const pageStyles = sql`json_each(${styles}) CROSS JOIN pages ON pages.id = value ->> 3`;
  await transaction.runStatement(sql`
    INSERT INTO stroke_styles (page_key, style_index, base_time, style)
    SELECT page_key,
      row_number() OVER (PARTITION BY page_key ORDER BY key) + (
        SELECT coalesce(max(style_index), -1) FROM stroke_styles WHERE page_key = pages.page_key),
      value ->> 1, value ->> 2
    FROM ${pageStyles} WHERE true
    ON CONFLICT (page_key, style) DO NOTHING`);
  await transaction.runStatement(sql`
    WITH style_map (packed_index, style_index, time_shift_ms, first_stroke_key) AS MATERIALIZED (
      SELECT value ->> 0, style_index, (value ->> 1) - base_time, coalesce(
        (SELECT max(stroke_key) + 1 FROM strokes WHERE ${IS_PAGE_STROKE}),
        pages.page_key << ${SEQUENCE_BIT_COUNT})
      FROM ${pageStyles}
      CROSS JOIN stroke_styles ON stroke_styles.page_key = pages.page_key AND style = value ->> 2
    )
    INSERT INTO strokes (stroke_key, id, style_index, z_index, time_offset_ms, audio_offset_ms, points)
    SELECT first_stroke_key + key, ${encodeStrokeId(sql`value ->> 0`)}, style_index, value ->> 2,
      (value ->> 3) + time_shift_ms, value ->> 4, unhex(value ->> 5)
    FROM json_each(${strokes}) CROSS JOIN style_map ON packed_index = value ->> 1`);
}

export async function deleteStrokes(
  transaction: Transaction,
  pageKey: number,
  strokeIds: readonly string[],
): Promise<void> {
  if (strokeIds.length === 0) return;
  await transaction.runStatement(sql`
    DELETE FROM strokes WHERE ${matchPageStrokes(pageKey)}
      AND id IN (SELECT ${encodeStrokeId(sql`value`)} FROM json_each(${strokeIds}))`);
}
