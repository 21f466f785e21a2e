import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '../../services/AppServices';
import { useIsScreenFocused } from '../../ui';
import type { Toolbox } from '../Toolbox';

/** The approximate window position of a page's first line. */
const FIRST_LINE_WINDOW_Y_DP = 170;

/** Returns a touch handler that excludes the Back gesture around the touch position. */
export function useEdgeExclusion(
  tools: Toolbox | undefined,
): (event: GestureResponderEvent) => void {
  const { edgeGestures } = useServices();
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!edgeGestures || !isFocused || !tools) return undefined;
    const stopReaction = reaction(
      () => tools.activeTool.input === 'none',
      (isReading) =>
        isReading
          ? edgeGestures.clearExclusion()
          : edgeGestures.setExclusionBand(FIRST_LINE_WINDOW_Y_DP),
      { fireImmediately: true },
    );
    return () => {
      stopReaction();
      edgeGestures.clearExclusion();
    };
  }, [edgeGestures, isFocused, tools]);
  return ({ nativeEvent }) => {
    if (tools && tools.activeTool.input !== 'none')
      edgeGestures?.setExclusionBand(nativeEvent.pageY);
  };
}
