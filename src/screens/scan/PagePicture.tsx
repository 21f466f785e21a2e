import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ScanDraft } from '../../documents/scan/ScanDraft';
import type { DraftPage } from '../../documents/scan/ScanFiles';
import { FittedView, Icon, ProgressBar, shadows } from '../../ui';

interface PagePictureProps {
  readonly draft: ScanDraft;
  readonly page: DraftPage;
}

/** Fills a flex parent with the page as it will be saved. */
export const PagePicture = observer(function PagePicture({
  draft,
  page,
}: PagePictureProps): ReactNode {
  const image = draft.images.get(page.photoPath);
  const isSideways = page.rotation % 180 !== 0;
  const aspectRatio = image ? image.sizePt.width / image.sizePt.height : 1;
  return (
    <>
      {image && (
        <FittedView aspectRatio={isSideways ? 1 / aspectRatio : aspectRatio}>
          {({ width, height }) => (
            <View style={styles.center}>
              <Image
                aria-hidden
                source={{ uri: image.previewUrl }}
                resizeMethod="resize"
                fadeDuration={0}
                style={[
                  styles.image,
                  isSideways ? { width: height, height: width } : { width, height },
                  { transform: [{ rotate: `${page.rotation}deg` }] },
                ]}
              />
            </View>
          )}
        </FittedView>
      )}
      {!draft.getCurrentImage(page) && (
        <View style={styles.center}>
          {draft.errors.has(page.photoPath) ? (
            <Icon name="alert" color="danger" />
          ) : (
            <ProgressBar label="Preparing the page" fraction={null} />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', boxShadow: shadows.page },
});
