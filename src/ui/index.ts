export { ActionBar, ActionButton } from './ActionBar';
export { Banner, type BannerProps } from './Banner';
export { Breadcrumb } from './Breadcrumb';
export { Button } from './Button';
export { Checkbox, CheckIndicator } from './Checkbox';
export { ColorPicker, ColorSwatch } from './ColorPicker';
export { describeError, UserFacingError } from './describeError';
export { EmptyState } from './EmptyState';
export { formatCount, formatDate, formatDateTime, formatDuration, formatSize } from './format';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export type { IconName } from './icons';
export { ListRow } from './ListRow';
export { navigateBack } from './navigateBack';
export {
  hasSlowTask,
  runWithProgress,
  showChoiceDialog,
  showConfirmDialog,
  showTextDialog,
} from './overlay/dialogs';
export { Menu, MenuButton, useAnchorRef, type MenuItem } from './overlay/Menu';
export { closeSheets } from './overlay/Overlay';
export { Sheet } from './overlay/Sheet';
export { hideToast, setToastFooterHeight, showError, showToast } from './overlay/toasts';
export { LoadingState, ProgressBar } from './Progress';
export { PropertyList, type Property } from './PropertyList';
export { Screen } from './Screen';
export { SectionHeading } from './SectionHeading';
export { SegmentedControl } from './SegmentedControl';
export { Slider } from './Slider';
export { Text } from './Text';
export { TextField } from './TextField';
export {
  createThemedStyles,
  setThemePreference,
  useColumnStyle,
  useIsTablet,
  useScreenMargin,
  useTheme,
  type ThemePreference,
} from './theme';
export { radii, shadows, spacing, TOUCH_TARGET_SIZE } from './tokens';
export { TopBar } from './TopBar';
export { Touchable } from './Touchable';
export { UiProvider } from './UiProvider';
export { dispatchBack, useBackHandler } from './useBackHandler';
export { VirtualList } from './VirtualList';
