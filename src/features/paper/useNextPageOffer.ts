import { useCallback, useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isNearDocumentEnd, offerNextPage } from '../../documents/notebooks/notebookPages';
import type { Editor } from '../../editor/Editor';

const MIN_PULL_DP = 48;

/** Offers a notebook's next page when the user writes near its end or pulls past it. */
export function useNextPageOffer({ model, viewport, session }: Editor): void {
  const { pullDp } = viewport.sharedCamera;
  const offerPage = useCallback(() => {
    if (session.document.kind === 'notebook') offerNextPage(model);
  }, [model, session]);
  useEffect(
    () =>
      model.subscribe(({ added }) => {
        if (added.some((item) => isNearDocumentEnd(model, item))) offerPage();
      }),
    [model, offerPage],
  );
  useAnimatedReaction(
    () => pullDp.get() > MIN_PULL_DP,
    (isPulled) => {
      if (!isPulled) return;
      pullDp.set(0);
      scheduleOnRN(offerPage);
    },
  );
}
