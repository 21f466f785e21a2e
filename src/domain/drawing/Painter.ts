import type {
  DrawCommand,
  GroupCommand,
  ImageCommand,
  InkCommand,
  PathCommand,
  TextCommand,
} from './drawCommands';

/** Translates draw commands for one graphics API. It is independent of items, layers and tools. */
export interface Painter<Result = void> {
  drawInk(command: InkCommand): Result;
  drawPath(command: PathCommand): Result;
  drawText(command: TextCommand): Result;
  drawImage(command: ImageCommand): Result;
  drawGroup(command: GroupCommand): Result;
}

export function paintCommand<Result>(painter: Painter<Result>, command: DrawCommand): Result {
  switch (command.kind) {
    case 'ink':
      return painter.drawInk(command);
    case 'path':
      return painter.drawPath(command);
    case 'text':
      return painter.drawText(command);
    case 'image':
      return painter.drawImage(command);
    case 'group':
      return painter.drawGroup(command);
  }
}
