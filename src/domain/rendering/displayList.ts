import type { DrawCommand } from '../drawing/drawCommands';
import { ITEM_LAYERS } from '../items/ItemDefinition';
import {
  getItemLayer,
  isScreenOnlyItem,
  isStroke,
  listDrawCommands,
} from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { isFutureStroke, type ReplayTime } from './StrokeTimeline';

const FUTURE_STROKE_OPACITY = 0.18;

/** Sorts by layer, then by `zIndex`. */
export function sortInDrawingOrder<Item extends PageItem>(items: readonly Item[]): Item[] {
  const layers = ITEM_LAYERS.map((): Item[] => []);
  for (const item of items) layers[ITEM_LAYERS.indexOf(getItemLayer(item))].push(item);
  return layers.flatMap((layer) => layer.sort((first, second) => first.zIndex - second.zIndex));
}

function fadeCommand(command: DrawCommand): DrawCommand {
  if (!('paint' in command)) return command;
  const opacity = command.paint.opacity * FUTURE_STROKE_OPACITY;
  return { ...command, paint: { ...command.paint, opacity } };
}

/**
 * Returns the commands that draw `items`, bottom first. A stroke that starts after `time` is faded.
 * A screen-only item is omitted, so that no export can contain it; a view draws it on top.
 */
export function buildDisplayList(
  items: readonly PageItem[],
  time: ReplayTime | null = null,
): DrawCommand[] {
  return sortInDrawingOrder(items).flatMap((item) => {
    const commands = isScreenOnlyItem(item) ? [] : listDrawCommands(item);
    return isStroke(item) && isFutureStroke(item, time) ? commands.map(fadeCommand) : commands;
  });
}
