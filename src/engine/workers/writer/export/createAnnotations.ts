import type { DrawCommand } from '../../../../domain/drawing/drawCommands';
import type { Rect } from '../../../../domain/geometry/geometry';
import { transformRect } from '../../../../domain/geometry/matrix';
import { getPageToUserMatrix, type PdfPageFrame } from '../../../../domain/geometry/pageGeometry';
import { listDrawCommands } from '../../../../domain/items/itemOperations';
import { buildDarkRegionPass } from '../../../../domain/rendering/darkRegionPass';
import { ContentStream } from '../content/ContentStream';
import { formatTransform, toBoxArray } from '../content/operators';
import type { DrawingAssets } from '../drawing/DrawingAssets';
import { writeDrawCommands } from '../drawing/PdfPainter';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { createDict, type CosDict, type CosValue } from '../objects/model';
import { getAnnotationMapping } from './annotationMappings';
import { describeComment } from './describeComment';
import type { ItemGroup } from './groupItems';

interface AnnotationTarget {
  readonly frame: PdfPageFrame;
  readonly darkRegions: readonly Rect[];
  readonly userName: string | null;
}

/**
 * Returns the group's annotation, followed by a stamp for its dark region pass if it has one. Each
 * has an appearance stream. A group without geometry has no annotation.
 */
export async function createAnnotations(
  { items, owner }: ItemGroup,
  { frame, darkRegions, userName }: AnnotationTarget,
  assets: DrawingAssets,
): Promise<CosDict[]> {
  const mapping = getAnnotationMapping(items[0]);
  if (!mapping) return [];
  const shape = await mapping.describeShape(items, frame, assets.fonts);
  if (!(shape.bounds.width > 0)) return [];
  const pageToUser = getPageToUserMatrix(frame);
  const userBounds = transformRect(pageToUser, shape.bounds);
  const createAnnotation = async (
    commands: readonly DrawCommand[],
    entries: Record<string, CosValue>,
  ): Promise<CosDict> => {
    const content = new ContentStream();
    content.writeText(formatTransform(pageToUser));
    await writeDrawCommands(content, commands, assets);
    return createDict({
      Type: '/Annot',
      Rect: toBoxArray(userBounds),
      F: String(ANNOTATION_FLAGS.print),
      AP: createDict({ N: content.takeFormXObject(userBounds).toReference() }),
      ...entries,
    });
  };

  const commands = (shape.drawnItems ?? items).flatMap(listDrawCommands);
  const entries = {
    Subtype: mapping.subtype,
    ...describeComment(owner, userName),
    ...shape.entries,
  };
  const annotation = await createAnnotation(commands, entries);
  const passCommands = buildDarkRegionPass(commands, () => darkRegions);
  if (passCommands.length === 0) return [annotation];
  // Some readers redraw a highlight in multiply mode, but none redraws a stamp.
  const stampEntries = { Subtype: '/Stamp', RT: '/Group', IRT: annotation.toReference() };
  return [annotation, await createAnnotation(passCommands, stampEntries)];
}
