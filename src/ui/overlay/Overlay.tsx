/**
 * Sheets and dialogs are views stacked above the app, not native modals: iOS cannot present
 * sibling modals, nor a system sheet while a modal is closing.
 */
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { useBackHandler } from '../hooks/useBackHandler';

/** In opening order; the last is on top. */
const overlays = observable.map<string, ReactNode>([], { deep: false });

/** Observable. */
export function hasOverlay(): boolean {
  return overlays.size > 0;
}

const sheetCloseHandlers = new Set<() => void>();

/** Closes every sheet and menu. A dialog stays open, because it can contain typed text. */
export function closeSheets(): void {
  for (const closeSheet of [...sheetCloseHandlers]) closeSheet();
}

interface OverlayProps {
  readonly onClose: () => void;
  readonly isDimmed?: boolean;
  readonly closesOnBackdropPress?: boolean;
  /** Rendered inside `OverlayHost`, so only contexts above `UiProvider` reach them. */
  readonly children: ReactNode;
}

/** Shows its children in the part of the window that the keyboard does not overlap. */
export function Overlay({
  onClose,
  isDimmed = true,
  closesOnBackdropPress = true,
  children,
}: OverlayProps): null {
  const id = useId();
  const { colors } = useTheme();
  useBackHandler(true, onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => void runInAction(() => overlays.delete(id));
  }, [id]);

  useLayoutEffect(() => {
    if (closesOnBackdropPress) sheetCloseHandlers.add(onClose);
    return () => void sheetCloseHandlers.delete(onClose);
  }, [closesOnBackdropPress, onClose]);

  useLayoutEffect(() => {
    const element = (
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closesOnBackdropPress ? () => onClose() : undefined}
          style={[styles.backdrop, isDimmed && { backgroundColor: colors.backdrop }]}
        />
        <View style={styles.content}>{children}</View>
      </KeyboardAvoidingView>
    );
    runInAction(() => overlays.set(id, element));
  });

  return null;
}

function Layer({ isInert, children }: { isInert: boolean; children: ReactNode }): ReactNode {
  // `inert` removes a lower layer from the browser's tab order.
  return (
    <View
      aria-hidden={isInert}
      {...{ inert: isInert }}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Exposes only the topmost layer to assistive technology. */
export const OverlayHost = observer(function OverlayHost({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return (
    <>
      <Layer isInert={hasOverlay()}>{children}</Layer>
      {[...overlays].map(([id, element], index) => (
        <Layer key={id} isInert={index < overlays.size - 1}>
          {element}
        </Layer>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On Android, gesture-handler passes touches through a view that has no background.
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000001' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
