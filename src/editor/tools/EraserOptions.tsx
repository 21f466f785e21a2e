import type { ReactNode } from 'react';
import { TOOL_SETTINGS } from '../../domain/settings';
import { useSetting } from '../../services/useSetting';
import { Checkbox, SegmentedControl } from '../../ui';

const ERASER_MODES = [
  { value: 'stroke', label: 'Whole strokes' },
  { value: 'partial', label: 'Partial' },
] as const;

const ERASER_SIZES = [
  { value: 4, label: 'Small' },
  { value: 8, label: 'Medium' },
  { value: 20, label: 'Large' },
];

export function EraserOptions(): ReactNode {
  const [eraser, setEraser] = useSetting(TOOL_SETTINGS.eraser);
  return (
    <>
      <SegmentedControl
        label="Eraser type"
        options={ERASER_MODES}
        value={eraser.mode}
        onChange={(mode) => setEraser({ ...eraser, mode })}
      />
      <SegmentedControl
        label="Eraser size"
        options={ERASER_SIZES}
        value={eraser.radiusDp}
        onChange={(radiusDp) => setEraser({ ...eraser, radiusDp })}
      />
      <Checkbox
        label="Erase highlighter only"
        isChecked={eraser.isMarkerOnly}
        onChange={(isMarkerOnly) => setEraser({ ...eraser, isMarkerOnly })}
      />
    </>
  );
}
