import { Fragment, type ReactNode } from 'react';
import type { EditorFeature } from './EditorFeature';

interface FeatureSlotProps {
  readonly features: readonly EditorFeature[];
  readonly slot: 'barActions' | 'toolButton' | 'header' | 'sidePanel' | 'canvasControls' | 'footer';
}

export function FeatureSlot({ features, slot }: FeatureSlotProps): ReactNode {
  return features.map((feature, index) => <Fragment key={index}>{feature[slot]}</Fragment>);
}
