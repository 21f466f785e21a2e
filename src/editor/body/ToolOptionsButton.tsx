import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ColorSwatch, Icon, Sheet, TOUCH_TARGET_STYLE, Touchable, useAnchorRef } from '../../ui';
import type { Toolbox } from '../Toolbox';

interface ToolOptionsButtonProps {
  readonly tools: Toolbox;
  readonly isColorHidden?: boolean;
}

/** Opens the options of the active tool, or those of the last ink tool if it has none. */
export const ToolOptionsButton = observer(function ToolOptionsButton({
  tools,
  isColorHidden,
}: ToolOptionsButtonProps): ReactNode {
  const anchorRef = useAnchorRef();
  const [isVisible, setIsVisible] = useState(false);
  const { title, color, content } = tools.activeTool.options ?? tools.inkTool.options;
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={title}
        onPress={() => setIsVisible(true)}
        style={TOUCH_TARGET_STYLE}
      >
        {color === undefined || isColorHidden ? (
          <Icon name="sliders" />
        ) : (
          <ColorSwatch color={color} size={28} icon="chevronDown" />
        )}
      </Touchable>
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={title}
        anchorRef={anchorRef}
      >
        {content}
      </Sheet>
    </>
  );
});
