import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

/** Returns the padding that keeps content at the bottom of the window clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 8, SPACING.gutter);
}
