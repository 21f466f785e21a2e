import { Picture, type SkPicture } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import type { InkStyle } from '../../domain/ink/inkPath';
import { recordPicture } from '../drawing/picture';
import { drawActiveInk, type ActiveInk, type DarkRegionsByPageIndex } from '../input/activeInk';
import { readCamera, type SharedCamera } from '../viewport/sharedCamera';

interface ActiveInkNodeProps {
  readonly ink: ActiveInk;
  readonly sharedCamera: SharedCamera;
  readonly tool?: InkStyle['tool'];
  readonly darkRegions?: DarkRegionsByPageIndex;
  /** Affects only the marker. */
  readonly isNightMode?: boolean;
}

const MAX_REPLACED_PICTURE_COUNT = 120;
/** The JavaScript thread reads `picture` and converts it later, and can stall between the two. */
const DISPOSAL_DELAY_MS = 3000;

/** Redraws one tool's active strokes once per frame in which they or the camera changed, without React. */
export function ActiveInkNode({
  ink,
  sharedCamera,
  tool = 'pen',
  darkRegions,
  isNightMode,
}: ActiveInkNodeProps): ReactNode {
  const [emptyPicture] = useState(() => recordPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);
  // The last one is on screen. The array is mutated in place.
  const recordedPictures = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () =>
      ink.strokes.get().some(({ style }) => style.tool === tool)
        ? [ink.revision.get(), readCamera(sharedCamera)]
        : null,
    (inputs, previousInputs) => {
      if (!inputs && !previousInputs) return;
      const latestPicture = recordPicture((canvas) =>
        drawActiveInk(canvas, ink, sharedCamera, tool, darkRegions, isNightMode),
      );
      const pictures = recordedPictures.get();
      if (!inputs || pictures.length >= MAX_REPLACED_PICTURE_COUNT) {
        const replacedPictures = pictures.splice(0);
        setTimeout(
          () => replacedPictures.forEach((replacedPicture) => replacedPicture.dispose()),
          DISPOSAL_DELAY_MS,
        );
      }
      pictures.push(latestPicture);
      picture.set(latestPicture);
    },
  );
  return <Picture picture={picture} />;
}
