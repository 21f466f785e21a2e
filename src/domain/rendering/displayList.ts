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

/** Of an item that a replay has not reached. */
export const FUTURE_ITEM_OPACITY = 0.18;
/** A highlight is light already, and must stay visible enough to tap. */
export const FUTURE_HIGHLIGHT_OPACITY = 0.35;

/** Sorts by layer, then by `zIndex`. */
export function sortInDrawingOrder<Item extends PageItem>(items: readonly Item[]): Item[] {
  const layers = ITEM_LAYERS.map((): Item[] => []);
  for (const item of items) layers[ITEM_LAYERS.indexOf(getItemLayer(item))].push(item);
  return layers.flatMap((layer) => layer.sort((first, second) => first.zIndex - second.zIndex));
}

/** Text and images have no paint, so their painter applies `FUTURE_ITEM_OPACITY`. */
export function fadeCommand(command: DrawCommand): DrawCommand {
  if (command.kind === 'group') return { ...command, commands: command.commands.map(fadeCommand) };
  if (!('paint' in command)) return command;
  const isHighlight = command.paint.blendMode === 'multiply';
  const opacity =
    command.paint.opacity * (isHighlight ? FUTURE_HIGHLIGHT_OPACITY : FUTURE_ITEM_OPACITY);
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
