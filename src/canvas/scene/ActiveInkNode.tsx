import { Picture } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { createInkStrip, useActiveInkRecording, type ActiveInkSource } from './activeInkRecording';

/** Draws one tool's active strokes on the surface that contains this node. */
export function ActiveInkNode(source: ActiveInkSource): ReactNode {
  const [strips] = useState(() => [createInkStrip(-Infinity, Infinity)]);
  useActiveInkRecording(source, strips);
  return <Picture picture={strips[0].picture} />;
}
