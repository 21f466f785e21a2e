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
import { MenuGrid } from './MenuGrid';
import type { GroupedMenuItem, MenuItem } from './MenuItem';
import { Sheet } from './Sheet';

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

/** A list of rows, or a `MenuGrid` if the items have groups. */
export function Menu({ items, ...props }: MenuProps): ReactNode {
  const isTablet = useIsTablet();
  const hasGroups = items.every((item): item is GroupedMenuItem => 'group' in item);
  const pressItem = (item: MenuItem): void => {
    props.onClose();
    item.onPress();
  };
  return (
    <Sheet
      {...props}
      isHeaderHidden={isTablet && !!props.anchorRef}
      tabletWidth={hasGroups ? 400 : 280}
    >
      <View style={!isTablet && { marginHorizontal: -spacing.md }}>
        {hasGroups ? (
          <MenuGrid items={items} onPressItem={pressItem} />
        ) : (
          items.map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              isActive={item.isChecked}
              isDisabled={item.isDisabled}
              isDestructive={item.isDestructive}
              trailing={item.isChecked && <Icon name="check" color="accent" />}
              onPress={() => pressItem(item)}
            />
          ))
        )}
      </View>
    </Sheet>
  );
}

interface MenuButtonProps {
  readonly items: readonly MenuItem[];
  readonly label?: string;
  readonly icon?: IconName;
  readonly title?: string;
  /** Replaces `IconButton`. */
  readonly Button?: typeof IconButton;
}

/** An icon button with its menu; by default the "More" overflow menu. */
export function MenuButton({
  items,
  label = 'More',
  icon = 'more',
  title = 'Options',
  Button = IconButton,
}: MenuButtonProps): ReactNode {
  const anchorRef = useAnchorRef();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button ref={anchorRef} icon={icon} label={label} onPress={() => setIsVisible(true)} />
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
