import { useWindowDimensions } from 'react-native';

const MIN_STACKED_HEIGHT_DP = 520;

/** True if the controls fit below the page. In a shorter window they are beside it. */
export function useIsStacked(): boolean {
  return useWindowDimensions().height >= MIN_STACKED_HEIGHT_DP;
}
