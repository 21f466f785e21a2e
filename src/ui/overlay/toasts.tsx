import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { isAbortError } from '../../domain/task';
import { Banner, type BannerProps } from '../components/Banner';
import { describeError } from '../errorMessages/describeError';
import { shadows, spacing } from '../theme/tokens';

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

const footerHeightDp = observable.box(0);

/** Raises toasts by the height of a bar that is shown below every screen. */
export function setToastFooterHeight(heightDp: number): void {
  runInAction(() => footerHeightDp.set(heightDp));
}

export const ToastHost = observer(function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottom + footerHeightDp.get() + BOTTOM_OFFSET_DP}
    />
  );
});

const styles = StyleSheet.create({
  toast: { maxWidth: 560, marginHorizontal: spacing.lg, boxShadow: shadows.floating },
  nonInteractive: { pointerEvents: 'none' },
});
