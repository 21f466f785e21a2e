import { useEffect, type ComponentRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { BarTextScope, Text } from '../components/Text';
import { useIsTablet } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { BottomPanel } from './BottomPanel';
import { FloatingPanel, type AnchorRef } from './FloatingPanel';
import { Overlay } from './Overlay';
import { hideToast } from './toasts';

const FULL_PANEL_HEIGHT_DP = 680;

interface SheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly title: string;
  readonly isHeaderHidden?: boolean;
  /** The accessible name of the header's close button. */
  readonly closeLabel?: string;
  /** On a tablet, makes the sheet a popover beside this view instead of a centred panel. */
  readonly anchorRef?: AnchorRef;
  readonly tabletWidth?: number;
  /** `fit` pads and scrolls the children. `fill` gives them a tall unpadded box, for a list. */
  readonly layout?: 'fit' | 'fill';
  /** Stays visible below the scrolling content, in a `BarTextScope`. */
  readonly footer?: ReactNode;
  /** Receives the scroll view of the `fit` layout. */
  readonly scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  readonly children: ReactNode;
}

/** A bottom sheet on a phone; a popover or centred panel on a tablet. */
export function Sheet({
  isVisible,
  onClose,
  title,
  isHeaderHidden,
  closeLabel = 'Cancel',
  anchorRef,
  tabletWidth = anchorRef ? 340 : 460,
  layout = 'fit',
  footer,
  scrollRef,
  children,
}: SheetProps): ReactNode {
  const isTablet = useIsTablet();
  useEffect(() => {
    // An earlier toast would overlap the sheet's rows.
    if (isVisible) hideToast();
  }, [isVisible]);
  if (!isVisible) return null;
  const isFullHeight = layout === 'fill';
  const content = (
    <>
      {!isHeaderHidden && (
        <View style={[styles.header, isTablet && styles.tabletHeader]}>
          <Text variant="title" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={closeLabel} color="textMuted" onPress={onClose} />
        </View>
      )}
      {isFullHeight ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll content that has no control of its own.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={isHeaderHidden ? styles.compactBody : styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={styles.body}>
          <BarTextScope>{footer}</BarTextScope>
        </View>
      ) : null}
    </>
  );
  return (
    <Overlay onClose={onClose} isDimmed={!(isTablet && anchorRef)}>
      {isTablet ? (
        <FloatingPanel
          label={title}
          width={tabletWidth}
          height={isFullHeight ? FULL_PANEL_HEIGHT_DP : undefined}
          anchorRef={anchorRef}
        >
          {content}
        </FloatingPanel>
      ) : (
        <BottomPanel label={title} isFullHeight={isFullHeight} onClose={onClose}>
          {content}
        </BottomPanel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  tabletHeader: { paddingTop: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  compactBody: { padding: spacing.sm },
});
