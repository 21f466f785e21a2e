import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import type { IconName } from '../components/icons';
import { ListRow } from '../components/ListRow';
import { useIsTablet } from '../theme/theme';
import { spacing } from '../theme/tokens';
import type { ViewHandle } from '../components/Touchable';
import type { AnchorRef } from './FloatingPanel';
import { Sheet } from './Sheet';

export interface MenuItem {
  readonly label: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
}

interface MenuProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly title: string;
  readonly items: readonly MenuItem[];
  readonly anchorRef?: AnchorRef;
}

/** Pass the result as `ref` of a button and as `anchorRef` of the sheet or menu that it opens. */
export function useAnchorRef(): AnchorRef {
  return useRef<ViewHandle>(null);
}

export function Menu({ items, ...props }: MenuProps): ReactNode {
  const isTablet = useIsTablet();
  return (
    <Sheet {...props} isHeaderHidden={isTablet && !!props.anchorRef} tabletWidth={280}>
      <View style={!isTablet && { marginHorizontal: -spacing.md }}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            isActive={item.isChecked}
            isDisabled={item.isDisabled}
            isDestructive={item.isDestructive}
            trailing={item.isChecked && <Icon name="check" color="accent" />}
            onPress={() => {
              props.onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface MenuButtonProps {
  readonly items: readonly MenuItem[];
  readonly label?: string;
  readonly icon?: IconName;
  readonly title?: string;
}

/** An icon button with its menu; by default the "More" overflow menu. */
export function MenuButton({
  items,
  label = 'More',
  icon = 'more',
  title = 'Options',
}: MenuButtonProps): ReactNode {
  const anchorRef = useAnchorRef();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton ref={anchorRef} icon={icon} label={label} onPress={() => setIsVisible(true)} />
      <Menu
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={title}
        items={items}
        anchorRef={anchorRef}
      />
    </>
  );
}
