import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on the smallest phones, where a row of three items needs smaller text. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
