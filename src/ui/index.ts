export { ActionBar, ActionButton } from './components/ActionBar';
export { Banner, type BannerProps } from './components/Banner';
export { Breadcrumb } from './components/Breadcrumb';
export { Button } from './components/Button';
export { CameraView } from './camera/CameraView';
export { Checkbox, CheckIndicator } from './components/Checkbox';
export { ColorPicker, ColorSwatch } from './components/ColorPicker';
export { describeError, UserFacingError } from './errorMessages/describeError';
export { EmptyState } from './components/EmptyState';
export { FittedView } from './components/FittedView';
export {
  formatCount,
  formatDate,
  formatDateTime,
  formatDuration,
  formatSize,
} from './formatting/format';
export { Icon } from './components/Icon';
export { IconButton } from './components/IconButton';
export type { IconName } from './components/icons';
export { ListRow } from './components/ListRow';
export { navigateBack } from './hooks/navigateBack';
export {
  hasSlowTask,
  runWithProgress,
  showChoiceDialog,
  showConfirmDialog,
  showTextDialog,
} from './overlay/dialogs';
export { Menu, MenuButton, useAnchorRef } from './overlay/Menu';
export type { GroupedMenuItem, MenuGroup, MenuItem } from './overlay/MenuItem';
export { closeSheets } from './overlay/Overlay';
export { Sheet } from './overlay/Sheet';
export {
  hideToast,
  showError,
  showToast,
  showToastAfterOverlays,
  useToastClearance,
} from './overlay/toasts';
export { LoadingState, ProgressBar } from './components/Progress';
export { PropertyList, type Property } from './components/PropertyList';
export { Screen } from './components/Screen';
export { SectionHeading } from './components/SectionHeading';
export { SegmentedControl } from './components/SegmentedControl';
export { Slider } from './components/Slider';
export { BarTextScope, Text } from './components/Text';
export { TextField } from './components/TextField';
export {
  createThemedStyles,
  setThemePreference,
  useColumnStyle,
  useFontScale,
  useIsTablet,
  useIsTextLarge,
  useScreenMargin,
  useTheme,
} from './theme/theme';
export { radii, shadows, spacing, TOUCH_TARGET_SIZE_DP, TOUCH_TARGET_STYLE } from './theme/tokens';
export { TopBar } from './components/TopBar';
export { Touchable } from './components/Touchable';
export { UiProvider } from './UiProvider';
export { dispatchBack, useBackHandler } from './hooks/useBackHandler';
export { IsScreenFocusedContext, useIsScreenFocused } from './hooks/useIsScreenFocused';
export { VirtualList } from './components/VirtualList';
