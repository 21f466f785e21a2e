import * as z from 'zod/mini';
import type { DrawCommand } from '../drawing/drawCommands';
import type { OrientedRect } from '../geometry/pageGeometry';
import {
  ANNOTATION_DEFAULTS,
  annotationSchema,
  type AnnotationDefinition,
} from './AnnotationDefinition';
import type { InferItem } from './ItemDefinition';
import { listIconCommands } from './iconCommands';

const schema = z.extend(annotationSchema, { type: z.literal('sticky') });

const ICON = [
  [0.5, 0.5, 23.5, 0.5, 23.5, 16.5, 16.5, 23.5, 0.5, 23.5, 0.5, 0.5],
  [23.5, 16.5, 16.5, 16.5, 16.5, 23.5],
  [5.5, 7, 18.5, 7],
  [5.5, 12, 14, 12],
];

/** Also draws note badges, and other apps' sticky notes. */
export function listStickyCommands(rect: OrientedRect, color: string): DrawCommand[] {
  return listIconCommands(ICON, rect, color);
}

export const sticky = {
  ...ANNOTATION_DEFAULTS,
  schema,
  label: 'Sticky note',
  icon: 'stickyNote',
  palette: 'marker',
  defaultColor: '#ffd60a',
  manipulation: 'move',
  isIcon: true,
  requiresNote: true,
  getLayer: () => 'objects',
  listDrawCommands: ({ rects, color }) => listStickyCommands(rects[0], color),
  getCoverage: () => 'opaque',
} as const satisfies AnnotationDefinition<InferItem<typeof schema>>;
