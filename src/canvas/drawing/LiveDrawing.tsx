import { Picture, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { Reaction } from 'mobx';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { recordPicture } from './picture';

type DrawFunction = (canvas: SkCanvas) => void;

function runOnJavaScriptThread(callback: () => void): void {
  'worklet';
  scheduleOnRN(callback);
}

/** The latest recording of `draw`, which is repeated when an observable that it read changes. */
class LiveRecording {
  readonly sharedPicture: SharedValue<SkPicture>;
  private picture!: SkPicture;
  private readonly reaction = new Reaction('LiveRecording', () => this.replacePicture());

  constructor(private readonly draw: DrawFunction) {
    this.trackRecording();
    this.sharedPicture = makeMutable(this.picture);
  }

  dispose(): void {
    this.reaction.dispose();
    releasePicture(this.picture);
  }

  private trackRecording(): void {
    this.reaction.track(() => (this.picture = recordPicture(this.draw)));
  }

  private replacePicture(): void {
    const previousPicture = this.picture;
    this.trackRecording();
    // MobX has reported an exception of `draw`.
    if (this.picture === previousPicture) return;
    this.sharedPicture.set(this.picture);
    releasePicture(previousPicture);
  }
}

/** Both threads can read `picture` until the UI thread has run the jobs that are queued now. */
function releasePicture(picture: SkPicture): void {
  scheduleOnUI(runOnJavaScriptThread, () => picture.dispose());
}

/**
 * Like `Drawing`, for tiles, which change often. A change of an observable replaces only this
 * picture, in the same frame as other shared values. A React commit would record the whole scene
 * again. `draw` must be memoised.
 */
export const LiveDrawing = memo(function LiveDrawing({
  draw,
}: {
  readonly draw: DrawFunction;
}): ReactNode {
  const recording = useMemo(() => new LiveRecording(draw), [draw]);
  useEffect(() => () => recording.dispose(), [recording]);
  return <Picture picture={recording.sharedPicture} />;
});
