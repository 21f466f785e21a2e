import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { getDistance, getPointBounds, getRectIntersection } from '../../domain/geometry/geometry';
import { getWritableRect } from '../../domain/geometry/pageGeometry';
import { SLOP_DP } from '../../domain/input/pointerRouter';
import type { RedactionMark } from '../../domain/items/pageItems';
import type { Editor } from '../../editor/Editor';
import { ToolTray } from '../../editor/ToolTray';
import { INPUT_PRIORITY, type Drag } from '../../editor/tools/InputHandler';
import type { Tool } from '../../editor/tools/Tool';
import { Button, spacing, Text } from '../../ui';
import { createMark } from './RedactionStore';

/** A thinner area would strike through a line of text, and hide none of it. */
const MIN_SIDE_PT = 10;

/** Marks the rectangle that a drag spans. */
export class AreaTool implements Tool {
  readonly input = 'drag';
  readonly priority = INPUT_PRIORITY.tool;

  constructor(
    private readonly editor: Editor,
    private readonly onSuggest: () => void,
  ) {}

  beginDrag({ pageId, pageIndex, point, screenPoint }: PagePointer): Drag {
    const geometry = this.editor.viewport.getPageGeometry(pageIndex);
    const mark = createMark({ pageId, origin: 'area', rects: [], quotedText: null });
    let shownMarks: RedactionMark[] = [];
    return {
      move: (pointer) => {
        const bounds = getPointBounds([point, pointer.mapToPage(pageIndex)]);
        const [width, height] = [bounds.width, bounds.height].map((side) =>
          Math.max(side, MIN_SIDE_PT),
        );
        const [x, y] = [
          bounds.x - (width - bounds.width) / 2,
          bounds.y - (height - bounds.height) / 2,
        ];
        const isTap = getDistance(screenPoint, pointer.screenPoint) <= SLOP_DP;
        const rect =
          !isTap && getRectIntersection({ x, y, width, height }, getWritableRect(geometry));
        const removed = shownMarks;
        shownMarks = rect ? [{ ...mark, rects: [{ ...rect, rotation: geometry.rotation }] }] : [];
        return { removed, added: shownMarks };
      },
    };
  }

  renderControls(): ReactNode {
    return (
      <ToolTray>
        <Text role="status" style={styles.prompt}>
          Drag over an area
        </Text>
        <Button variant="plain" label="Suggest" onPress={this.onSuggest} style={styles.button} />
        <Button
          variant="plain"
          label="Done"
          onPress={() => this.editor.tools.exitTool(this)}
          style={styles.button}
        />
      </ToolTray>
    );
  }
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  button: { paddingHorizontal: spacing.md },
});
