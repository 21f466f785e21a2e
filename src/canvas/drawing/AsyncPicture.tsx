import { Group, Picture, type SkPicture } from '@shopify/react-native-skia';
import { observable, runInAction } from 'mobx';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { Matrix } from '../../domain/geometry/matrix';
import { showError } from '../../ui';
import { toSkiaMatrix, waitForPresentation } from './picture';

interface AsyncPictureProps {
  /** Must be memoised. The component disposes the result. */
  readonly loadPicture: () => Promise<SkPicture>;
  readonly matrix: Matrix;
  readonly onError: (error: unknown) => void;
}

const pendingLoads = observable.set<Promise<void>>([], { deep: false });

export function isLoadingPictures(): boolean {
  return pendingLoads.size > 0;
}

export function reportDrawingError(error: unknown): void {
  showError(error, 'Couldn’t show part of the page');
}

/** Shows the previous picture until the next has loaded. A change of `matrix` loads nothing. */
export function AsyncPicture({ loadPicture, matrix, onError }: AsyncPictureProps): ReactNode {
  const [picture, setPicture] = useState<SkPicture | null>(null);
  const lastLoad = useRef(Promise.resolve());
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    let isSuperseded = false;
    isMounted.current = true;
    // Loads run sequentially and skip superseded loaders, so fast typing builds no backlog.
    const load: Promise<void> = lastLoad.current
      .then(async () => {
        if (isSuperseded) return;
        const loadedPicture = await loadPicture();
        if (isMounted.current) setPicture(loadedPicture);
        else loadedPicture.dispose();
      })
      .catch(onError)
      .finally(() => runInAction(() => pendingLoads.delete(load)));
    lastLoad.current = load;
    runInAction(() => pendingLoads.add(load));
    return () => {
      isSuperseded = true;
      isMounted.current = false;
    };
  }, [loadPicture, onError]);
  // A frame that is already scheduled may still draw the replaced picture.
  useEffect(() => () => void waitForPresentation().then(() => picture?.dispose()), [picture]);
  return (
    picture && (
      <Group matrix={toSkiaMatrix(matrix)}>
        <Picture picture={picture} />
      </Group>
    )
  );
}
