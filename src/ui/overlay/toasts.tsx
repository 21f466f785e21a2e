import { observable, runInAction, when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { isAbortError } from '../../domain/task';
import { Banner, type BannerProps } from '../components/Banner';
import { describeError } from '../errorMessages/describeError';
import { shadows, spacing } from '../theme/tokens';
import { hasOverlay } from './Overlay';

const DEFAULT_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 8000;
/** Positions toasts above a bottom toolbar. */
const BOTTOM_OFFSET_DP = 84;

let latestMessage: string | undefined;

export function showToast(
  message: string,
  { tone, action, durationMs }: Pick<BannerProps, 'tone' | 'action'> & { durationMs?: number } = {},
): void {
  const props: BannerProps = {
    message,
    tone,
    action: action && {
      label: action.label,
      onPress: () => {
        Toast.hide();
        action.onPress();
      },
    },
  };
  const visibilityTime =
    durationMs ?? (action || tone === 'error' ? EXTENDED_DURATION_MS : DEFAULT_DURATION_MS);
  latestMessage = message;
  Toast.show({ type: 'banner', props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For an offer from background work, whose button would cover a sheet or dialog that is in use. */
export function showToastAfterOverlays(...args: Parameters<typeof showToast>): void {
  when(
    () => !hasOverlay(),
    () => showToast(...args),
  );
}

/** Does nothing if a later toast has replaced the one with `message`. */
export function hideToast(message = latestMessage): void {
  if (message === latestMessage) Toast.hide();
}

/** `summary` names the failed action, such as "Couldn’t save". An abort error shows nothing. */
export function showError(error: unknown, summary?: string): void {
  if (isAbortError(error)) return;
  const description = describeError(error);
  showToast(summary ? `${summary}. ${description}` : description, { tone: 'error' });
}

const toastConfig: ToastConfig = {
  banner: ({ isVisible, props }: ToastConfigParams<BannerProps>) =>
    isVisible && (
      <Banner {...props} style={[styles.toast, !props.action && styles.nonInteractive]} />
    ),
};

const barHeightsById = observable.map<string, number>();

/**
 * Returns the `onLayout` of a bar near the bottom of the window. While `isShown`, toasts are raised
 * by its height, less the `overlapDp` that it shares with the safe-area inset.
 */
export function useToastClearance(isShown: boolean, overlapDp = 0): ViewProps['onLayout'] {
  const id = useId();
  useEffect(
    () => (isShown ? () => void runInAction(() => barHeightsById.delete(id)) : undefined),
    [id, isShown],
  );
  return ({ nativeEvent: { layout } }) =>
    runInAction(() => barHeightsById.set(id, Math.max(0, layout.height - overlapDp)));
}

export const ToastHost = observer(function ToastHost(): ReactNode {
  const bottom = [...barHeightsById.values()].reduce(
    (sumDp, heightDp) => sumDp + heightDp,
    useSafeAreaInsets().bottom,
  );
  // `Toast` keeps the `bottomOffset` of its first render, so its frame moves instead. Without
  // `type`, it starts with an invisible toast of its own, which would take the taps on a raised bar.
  return (
    <View style={[styles.frame, { bottom }]}>
      <Toast config={toastConfig} type="banner" position="bottom" bottomOffset={BOTTOM_OFFSET_DP} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: { maxWidth: 560, marginHorizontal: spacing.lg, boxShadow: shadows.floating },
  nonInteractive: { pointerEvents: 'none' },
});
