import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { TextMarkupType } from '../../domain/items/pageItems';
import { IconButton } from '../../ui';
import type { AnnotationStore } from './AnnotationStore';
import { MARK_TYPES, TEXT_MARKUP_TYPES } from '../../domain/items/markTypes';
import { ColorButton } from '../../ui/components/ColorButton';
import { ToolTray } from '../../editor/ToolTray';

interface MarkupTrayProps {
  readonly annotations: AnnotationStore;
  readonly activeType: TextMarkupType;
  readonly onSelectType: (type: TextMarkupType) => void;
}

/** Chooses the markup type, or its colour after a tap on the swatch. */
export const MarkupTray = observer(function MarkupTray({
  annotations,
  activeType,
  onSelectType,
}: MarkupTrayProps): ReactNode {
  const [isPickingColor, setIsPickingColor] = useState(false);
  const activeColor = annotations.getLastColor(activeType);

  function selectColor(color: string): void {
    annotations.setLastColor(activeType, color);
    setIsPickingColor(false);
  }

  if (isPickingColor) {
    return (
      <ToolTray>
        {annotations.getTypePalette(activeType).map(({ name, color }) => (
          <ColorButton
            key={color}
            name={name}
            color={color}
            isActive={color === activeColor}
            onPress={() => selectColor(color)}
          />
        ))}
      </ToolTray>
    );
  }
  return (
    <ToolTray>
      {TEXT_MARKUP_TYPES.map((type) => (
        <IconButton
          key={type}
          {...MARK_TYPES[type]}
          isActive={type === activeType}
          onPress={() => onSelectType(type)}
        />
      ))}
      <ColorButton
        name="Mark colour"
        color={activeColor}
        isActive={false}
        onPress={() => setIsPickingColor(true)}
      />
    </ToolTray>
  );
});
