import type { IconName } from '../components/icons';

export interface MenuGroup {
  readonly title: string;
  /** Groups are shown in ascending order. */
  readonly order: number;
}

export interface MenuItem {
  readonly label: string;
  readonly icon?: IconName;
  readonly onPress: () => void;
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
}

export interface GroupedMenuItem extends MenuItem {
  readonly group: MenuGroup;
}
