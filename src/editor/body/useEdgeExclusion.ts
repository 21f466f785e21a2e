import { useIsFocused } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '../../services/AppServices';
import type { Toolbox } from '../Toolbox';

/** About where the first line of a page is, in dp. */
const FIRST_LINE_WINDOW_Y = 170;

/** Returns a touch handler that keeps the Back gesture away from the lines being written. */
export function useEdgeExclusion(tools: Toolbox): (event: GestureResponderEvent) => void {
  const { edgeGestures } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!edgeGestures || !isFocused) return undefined;
    const stopReaction = reaction(
      () => tools.activeTool.input === 'none',
      (isReading) =>
        isReading ? edgeGestures.clearExclusion() : edgeGestures.excludeNear(FIRST_LINE_WINDOW_Y),
      { fireImmediately: true },
    );
    return () => {
      stopReaction();
      edgeGestures.clearExclusion();
    };
  }, [edgeGestures, isFocused, tools]);
  return ({ nativeEvent }) => {
    if (tools.activeTool.input !== 'none') edgeGestures?.excludeNear(nativeEvent.pageY);
  };
}
