import { z } from 'zod';
import { colorSchema as color, inkStyleSchema } from './ink/inkSchemas';
import { DEFAULT_PAPER_FORMAT, PAPER_STYLES } from './paper';

/** A stored value that `schema` rejects reads as `defaultValue`. */
export interface Setting<Value> {
  readonly key: string;
  readonly schema: z.core.$ZodType<Value>;
  readonly defaultValue: Value;
}

export function defineSetting<Value>(
  key: string,
  schema: z.core.$ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { key, schema, defaultValue };
}

const positiveNumber = z.number().positive();
const inkStyle = z.object({ ...inkStyleSchema.shape, widthPt: positiveNumber });

export const TOOL_SETTINGS = {
  pen: defineSetting('pen', inkStyle, { tool: 'pen', color: '#000000', widthPt: 1.5 }),
  marker: defineSetting('marker', inkStyle, { tool: 'marker', color: '#ffd60a', widthPt: 14 }),
  eraser: defineSetting(
    'eraser',
    z.object({
      mode: z.enum(['stroke', 'partial']),
      isMarkerOnly: z.boolean(),
      radiusDp: positiveNumber,
    }),
    { mode: 'stroke', isMarkerOnly: false, radiusDp: 8 },
  ),
  stylusMode: defineSetting(
    'stylusMode',
    z.enum(['automatic', 'stylusOnly', 'fingerAndStylus']),
    'automatic',
  ),
  hasDetectedStylus: defineSetting('hasDetectedStylus', z.boolean(), false),
  isShapeSnapEnabled: defineSetting('isShapeSnapEnabled', z.boolean(), true),
};

export const SETTINGS = {
  theme: defineSetting('theme', z.enum(['system', 'light', 'dark']), 'system'),
  /** The author of the user's comments. Null until the user has been asked. */
  userName: defineSetting('userName', z.string().nullable(), null),
  isNightMode: defineSetting('isNightMode', z.boolean(), false),
  isCropEnabled: defineSetting('reading.isCropEnabled', z.boolean(), false),
  isTwoPageView: defineSetting('reading.isTwoPageView', z.boolean(), false),
  textViewFontSizeDp: defineSetting('reading.textViewFontSizeDp', positiveNumber, 17),
  /** The last colour of each annotation type. */
  annotationColors: defineSetting('annotationColors', z.record(z.string(), z.optional(color)), {}),
  textStyle: defineSetting('textStyle', z.object({ fontSizePt: positiveNumber, color }), {
    fontSizePt: 16,
    color: '#000000',
  }),
  paperFormat: defineSetting(
    'paperFormat',
    z.object({
      style: z.enum(PAPER_STYLES),
      size: z.enum(['a4', 'letter']),
      orientation: z.enum(['portrait', 'landscape']),
    }),
    DEFAULT_PAPER_FORMAT,
  ),
  sortOrder: defineSetting(
    'library.sortOrder',
    z.object({ sortKey: z.enum(['name', 'date', 'size']), isDescending: z.boolean() }),
    { sortKey: 'date', isDescending: true },
  ),
  /** Null lets the window size decide. */
  isGrid: defineSetting('library.isGrid', z.boolean().nullable(), null),
  recognisesImports: defineSetting('recognition.isAutomatic', z.boolean(), false),
  encryptsWholeBackup: defineSetting('backup.encryptsAll', z.boolean(), false),
};
