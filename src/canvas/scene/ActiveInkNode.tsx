import { Picture, type SkPicture } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import type { InkStyle } from '../../domain/ink/inkPath';
import { recordPicture } from '../drawing/picture';
import { drawActiveInk, type ActiveInk, type DarkRegionsByPageIndex } from '../input/activeInk';
import { readCamera, type LiveCamera } from '../viewport/liveCamera';

interface ActiveInkNodeProps {
  readonly ink: ActiveInk;
  readonly live: LiveCamera;
  readonly tool?: InkStyle['tool'];
  readonly darkRegions?: DarkRegionsByPageIndex;
}

/** Redraws one tool's active strokes once per frame in which they or the camera changed, without React. */
export function ActiveInkNode({
  ink,
  live,
  tool = 'pen',
  darkRegions,
}: ActiveInkNodeProps): ReactNode {
  const [emptyPicture] = useState(() => recordPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);
  // The JavaScript thread may be reading the previous picture, so it is disposed one frame later.
  const recordedPictures = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () =>
      ink.strokes.get().some(({ style }) => style.tool === tool)
        ? [ink.revision.get(), readCamera(live)]
        : null,
    (state, previousState) => {
      if (!state && !previousState) return;
      const latestPicture = recordPicture((canvas) =>
        drawActiveInk(canvas, ink, live, tool, darkRegions),
      );
      const pictures = recordedPictures.get().concat(latestPicture);
      if (pictures.length > 2) pictures.shift()?.dispose();
      recordedPictures.set(pictures);
      picture.set(latestPicture);
    },
  );
  return <Picture picture={picture} />;
}
