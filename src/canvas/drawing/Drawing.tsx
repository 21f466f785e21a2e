import { Picture, type SkCanvas } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { recordPicture, waitForPresentation } from './picture';

interface DrawingProps {
  /** Runs again when it, or an observable that it read, changes. It disposes what it creates. */
  readonly draw: (canvas: SkCanvas) => void;
}

/** Records drawing calls into one picture, so that a frame replays them without JavaScript. */
export const Drawing = observer(function Drawing({ draw }: DrawingProps): ReactNode {
  const picture = recordPicture(draw);
  // A frame that is already scheduled may still draw the replaced picture.
  useEffect(() => () => void waitForPresentation().then(() => picture.dispose()), [picture]);
  return <Picture picture={picture} />;
});
