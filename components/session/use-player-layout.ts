import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/components/ui/font-scaling';
import { SPACING } from '@/lib/theme';

const MAX_RING_SIZE = 256;
const MIN_FULL_RING_SIZE = 190;
const MIN_COMPACT_RING_SIZE = 148;
/** The height of everything except the ring, in points, in each layout. */
const FULL_RESERVED_HEIGHT = 520;
const COMPACT_RESERVED_HEIGHT = 416;
const NOTICE_HEIGHT = 180;
const FIGURE_COLUMN_WIDTH = 116;

interface PlayerLayout {
  /** True when the figures stand beside the ring, and End is an icon among the controls. */
  isCompact: boolean;
  ringSize: number;
}

/** Sizes the ring so that the player fits without scrolling. Large text scrolls instead. */
export function usePlayerLayout(hasNotice: boolean): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const contentWidth = width - 2 * SPACING.gutter;
  if (isLargeText) return { isCompact: false, ringSize: Math.min(MAX_RING_SIZE, contentWidth) };

  const freeHeight = height - top - bottom - (hasNotice ? NOTICE_HEIGHT : 0);
  const fullSize = Math.min(MAX_RING_SIZE, freeHeight - FULL_RESERVED_HEIGHT);
  if (fullSize >= MIN_FULL_RING_SIZE) return { isCompact: false, ringSize: fullSize };

  const compactSize = Math.min(
    contentWidth - FIGURE_COLUMN_WIDTH,
    freeHeight - COMPACT_RESERVED_HEIGHT,
  );
  return { isCompact: true, ringSize: Math.max(MIN_COMPACT_RING_SIZE, compactSize) };
}
