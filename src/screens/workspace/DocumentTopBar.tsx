import type { ComponentProps, ReactNode } from 'react';
import type { EditorFeature } from '../../editor/EditorFeature';
import { FeatureSlot } from '../../editor/FeatureSlot';
import { MenuButton, TopBar } from '../../ui';

interface DocumentTopBarProps extends ComponentProps<typeof TopBar> {
  readonly features: readonly EditorFeature[];
}

/** A top bar with the buttons and the "More" menu of `features`, followed by `children`. */
export function DocumentTopBar({ features, children, ...props }: DocumentTopBarProps): ReactNode {
  return (
    <TopBar {...props}>
      <FeatureSlot features={features} slot="barActions" />
      <MenuButton items={features.flatMap(({ menuItems }) => menuItems ?? [])} />
      {children}
    </TopBar>
  );
}
