import * as z from 'zod/mini';

/** "#rrggbb". The app writes lower case. */
export const colorSchema = z.string().check(z.regex(/^#[\da-f]{6}$/i));

export const inkStyleSchema = z.object({
  tool: z.enum(['pen', 'marker']),
  color: colorSchema,
  widthPt: z.number(),
});

export const inkPathSchema = z.extend(inkStyleSchema, {
  /** The output of `encodePoints`. */
  encodedPoints: z.string().check(
    z.regex(/^[\dA-F]*$/),
    z.refine((digits) => digits.length % 2 === 0),
  ),
});

/** Ink in its own coordinate space, from (0, 0) to `size`. */
export const inkDrawingSchema = z.object({
  strokes: z.readonly(z.array(z.readonly(inkPathSchema))),
  size: z.readonly(z.object({ width: z.number(), height: z.number() })),
});
