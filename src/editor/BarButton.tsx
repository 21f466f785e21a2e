import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../ui';
import { usePane } from './usePane';

/** Excludes a phone in landscape. */
const MIN_CAPTION_WINDOW_HEIGHT_DP = 500;
/** In a split view, the bar also holds the tabs. */
const MIN_SPLIT_CAPTION_WINDOW_WIDTH_DP = 1100;

export function useHasBarCaptions(): boolean {
  const { width, height } = useWindowDimensions();
  const isWide = usePane().isWide || width >= MIN_SPLIT_CAPTION_WINDOW_WIDTH_DP;
  return isWide && height >= MIN_CAPTION_WINDOW_HEIGHT_DP;
}

/** A button of `barActions`. In a wide bar it shows `caption`, which `label` must contain. */
export function BarButton({
  label,
  caption = label,
  ...props
}: ComponentProps<typeof IconButton>): ReactNode {
  const hasCaption = useHasBarCaptions();
  return <IconButton {...props} label={label} caption={hasCaption ? caption : undefined} />;
}
