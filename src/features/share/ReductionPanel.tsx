import { observer } from 'mobx-react-lite';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import type { Size } from '../../domain/geometry/geometry';
import { getDisplayedSize } from '../../domain/geometry/pageGeometry';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PdfSource } from '../../engine/rpc/types';
import { useServices } from '../../services/AppServices';
import {
  createThemedStyles,
  describeError,
  formatSize,
  ProgressBar,
  radii,
  SegmentedControl,
  shadows,
  Sheet,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { EMAIL_SIZE_LIMIT_BYTES, SMALL_SIZE_LIMIT_BYTES } from './listFindings';
import type { ShareStore } from './ShareStore';

const LIMIT_OPTIONS = [SMALL_SIZE_LIMIT_BYTES, EMAIL_SIZE_LIMIT_BYTES].map((value) => ({
  value,
  label: `Under ${formatSize(value)}`,
}));
const PREVIEW_SIDE_PX = 2000;
/** About the size at which a computer shows the page, so that small print can be judged. */
const PREVIEW_WIDTH_DP = 720;
const CROP_HEIGHT_DP = 104;

interface Preview {
  readonly uri: string;
  readonly pageIndex: number;
  readonly sizeDp: Size;
}

/** Renders the page of the reduced file that has the most image data. */
async function loadPreview(
  pdfEngine: PdfEngine,
  source: PdfSource,
  signal: AbortSignal,
): Promise<Preview> {
  const pageIndex = await pdfEngine.serveFiles((callbacks) =>
    pdfEngine.callService('writing', 'findImagePage', source, { signal, callbacks }),
  );
  const pdf = await pdfEngine.openDocument(source);
  try {
    const [[geometry], { mimeType, base64 }] = await Promise.all([
      pdf.getPageGeometries(pageIndex, 1, { signal }),
      pdf.renderThumbnail(pageIndex, PREVIEW_SIDE_PX, { signal }),
    ]);
    const { width, height } = getDisplayedSize(geometry);
    const sizeDp = { width: PREVIEW_WIDTH_DP, height: (PREVIEW_WIDTH_DP * height) / width };
    return { uri: `data:${mimeType};base64,${base64}`, pageIndex, sizeDp };
  } finally {
    pdf.close();
  }
}

function PagePreview({ path, password }: PdfSource): ReactNode {
  const styles = useStyles();
  const { pdfEngine } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const { value: preview, error } = useAsyncValue(
    useCallback(
      (signal) => loadPreview(pdfEngine, { path, password }, signal),
      [pdfEngine, path, password],
    ),
  );
  if (!preview) {
    return (
      <View style={styles.crop}>
        {error === undefined ? (
          <ProgressBar label="Loading the preview" fraction={null} />
        ) : (
          <Text variant="caption">{describeError(error)}</Text>
        )}
      </View>
    );
  }
  const title = `Preview of page ${preview.pageIndex + 1}`;
  const image = <Image aria-hidden source={{ uri: preview.uri }} style={preview.sizeDp} />;
  return (
    <>
      <Touchable
        aria-label={title}
        style={[styles.crop, styles.page]}
        onPress={() => setIsExpanded(true)}
      >
        {image}
      </Touchable>
      <Sheet
        isVisible={isExpanded}
        title={title}
        closeLabel="Close"
        layout="fill"
        tabletWidth={PREVIEW_WIDTH_DP}
        onClose={() => setIsExpanded(false)}
      >
        <ScrollView tabIndex={0}>
          <ScrollView horizontal tabIndex={0}>
            {image}
          </ScrollView>
        </ScrollView>
      </Sheet>
    </>
  );
}

interface ReductionPanelProps {
  readonly store: ShareStore;
  readonly maxSizeBytes: number;
  /** Receives the panel's position in the sheet's content. */
  readonly onAppear: (y: number) => void;
}

function describeResult({ preparation, size }: ShareStore, maxSizeBytes: number): string {
  if (preparation?.error) return describeError(preparation.error);
  if (!size?.isExact) return 'Making the pictures smaller…';
  return size.sizeBytes > maxSizeBytes
    ? `It won’t go below ${formatSize(size.sizeBytes)} and stay readable. Send fewer pages at a time.`
    : `Now ${formatSize(size.sizeBytes)}. Tap the preview to check the pictures.`;
}

/** The size limit, and once the copy is written, how its pictures look. */
export const ReductionPanel = observer(function ReductionPanel({
  store,
  maxSizeBytes,
  onAppear,
}: ReductionPanelProps): ReactNode {
  const styles = useStyles();
  const { preparation, size, documents } = store;
  const hasAppeared = useRef(false);
  const files = preparation?.files ?? [];
  const sizesBytes = files.map(({ sizeBytes }) => sizeBytes);
  const largestIndex = sizesBytes.indexOf(Math.max(...sizesBytes));
  const hasProblem = !!preparation?.error || (!!size?.isExact && size.sizeBytes > maxSizeBytes);
  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent }) => {
        if (!hasAppeared.current) onAppear(nativeEvent.layout.y);
        hasAppeared.current = true;
      }}
    >
      <SegmentedControl
        label="Size limit"
        options={LIMIT_OPTIONS}
        value={maxSizeBytes}
        onChange={(value) => store.check.updateOptions({ maxSizeBytes: value })}
      />
      <Text variant="caption" color={hasProblem ? 'danger' : 'textMuted'} aria-live="polite">
        {describeResult(store, maxSizeBytes)}
      </Text>
      {largestIndex >= 0 ? (
        <PagePreview
          path={files[largestIndex].path}
          password={store.check.getOutputPassword(documents[largestIndex])}
        />
      ) : (
        <View style={[styles.crop, styles.progress]}>
          {!preparation?.error && (
            <ProgressBar label="Reducing the size" fraction={preparation?.fraction ?? 0} />
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: spacing.sm },
  crop: {
    height: CROP_HEIGHT_DP,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  page: { borderRadius: radii.page, boxShadow: shadows.page },
  progress: { alignItems: 'stretch', padding: spacing.xl },
}));
