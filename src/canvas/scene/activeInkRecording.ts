import type { SkPicture } from '@shopify/react-native-skia';
import {
  makeMutable,
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { InkStyle } from '../../domain/ink/inkPath';
import { recordPicture } from '../drawing/picture';
import {
  drawActiveInk,
  takeChangedRange,
  type ActiveInk,
  type DarkRegionsByPageIndex,
} from '../input/activeInk';
import { readCamera, type SharedCamera } from '../viewport/sharedCamera';

export interface ActiveInkSource {
  readonly ink: ActiveInk;
  readonly sharedCamera: SharedCamera;
  readonly tool: InkStyle['tool'];
  readonly darkRegions?: DarkRegionsByPageIndex;
  /** Affects only the marker. */
  readonly isNightMode?: boolean;
}

/** The range of the viewport's y coordinates in which `picture` is up to date. */
export interface InkStrip {
  readonly topDp: number;
  readonly bottomDp: number;
  readonly picture: SharedValue<SkPicture>;
  readonly emptyPicture: SkPicture;
}

const MAX_REPLACED_PICTURE_COUNT = 120;
/** The JavaScript thread reads `picture` and converts it later, and can stall between the two. */
const DISPOSAL_DELAY_MS = 3000;

export function createInkStrip(topDp: number, bottomDp: number): InkStrip {
  const emptyPicture = recordPicture(() => undefined);
  return { topDp, bottomDp, picture: makeMutable(emptyPicture), emptyPicture };
}

/**
 * Records one tool's active strokes once per frame in which they or the camera changed, without
 * React. Only the `strips` in which a pixel changes receive the picture, and so are redrawn.
 */
export function useActiveInkRecording(
  { ink, sharedCamera, tool, darkRegions, isNightMode }: ActiveInkSource,
  strips: readonly InkStrip[],
): void {
  // Those that a strip can still show. The array is mutated in place.
  const recordedPictures = useSharedValue<SkPicture[]>([]);
  // Capturing `strips` in the first worklet would make their pictures inputs of the reaction.
  const stripsKey = strips.map(({ bottomDp }) => bottomDp).join();
  useAnimatedReaction(
    () => ({
      revision: ink.revision.get(),
      strokes: ink.strokes.get(),
      view: [
        ...Object.values(readCamera(sharedCamera)),
        sharedCamera.layout.get(),
        stripsKey,
        darkRegions,
        isNightMode,
      ],
    }),
    ({ strokes, view }, previous) => {
      const pictures = recordedPictures.get();
      const toolStrokes = strokes.filter(({ style }) => style.tool === tool);
      const isEmpty = toolStrokes.length === 0;
      if (isEmpty && pictures.length === 0) return;
      const shouldDispose = isEmpty || pictures.length >= MAX_REPLACED_PICTURE_COUNT;
      if (shouldDispose) {
        const replacedPictures = pictures.splice(0);
        setTimeout(
          () => replacedPictures.forEach((picture) => picture.dispose()),
          DISPOSAL_DELAY_MS,
        );
      }
      const changedRange = takeChangedRange(toolStrokes, sharedCamera);
      const hasViewChanged = view.some((value, index) => value !== previous?.view[index]);
      const areShownPicturesStale = shouldDispose || strokes !== previous?.strokes;
      const staleStrips = strips.filter(
        ({ topDp, bottomDp, picture, emptyPicture }) =>
          hasViewChanged ||
          (changedRange.topDp < bottomDp && changedRange.bottomDp > topDp) ||
          (areShownPicturesStale && picture.get() !== emptyPicture),
      );
      if (staleStrips.length === 0) return;
      const latestPicture = isEmpty
        ? null
        : recordPicture((canvas) =>
            drawActiveInk(canvas, toolStrokes, sharedCamera, darkRegions, isNightMode),
          );
      if (latestPicture) pictures.push(latestPicture);
      for (const { picture, emptyPicture } of staleStrips)
        picture.set(latestPicture ?? emptyPicture);
    },
  );
}
