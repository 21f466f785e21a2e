import { getRectIntersection, UNIT_SQUARE, type Rect } from '../geometry/geometry';
import { invertMatrix, transformRect } from '../geometry/matrix';
import { getItemBounds, getItemFileId, listDrawCommands } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { listUncoveredParts } from './coverage';

/**
 * For a photo or a stamp that `areas` cover in part, returns the covered parts of its picture's
 * unit square. Empty for any other item.
 */
export function listPictureAreas(item: PageItem, areas: readonly Rect[]): Rect[] {
  const commands = getItemFileId(item) === null ? [] : listDrawCommands(item);
  const command = commands.at(0);
  if (commands.length > 1 || command?.kind !== 'image') return [];
  if (listUncoveredParts(areas, getItemBounds(item)).length === 0) return [];
  const pageToUnit = invertMatrix(command.matrix);
  return areas.flatMap(
    (area) => getRectIntersection(transformRect(pageToUnit, area), UNIT_SQUARE) ?? [],
  );
}
