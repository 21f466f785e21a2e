import { isAnnotation } from '../../domain/items/itemOperations';
import type { Editor } from '../Editor';

/** A mark that a tap has selected has a menu of its own, unlike one in a lasso. */
export function isMarkSelected({ selection, tools }: Editor): boolean {
  const item = selection.items.at(0);
  if (item?.kind === 'embeddedEdit') return tools.activeTool.targets?.annotations !== undefined;
  return item !== undefined && isAnnotation(item);
}
