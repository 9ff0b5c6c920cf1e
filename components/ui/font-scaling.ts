import { PixelRatio, useWindowDimensions } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from '@/lib/theme';

const LARGE_FONT_SCALE = 1.3;
/** Upper bounds of glyph widths in Manrope ExtraBold, as fractions of the font size. */
const DIGIT_WIDTH_EM = 0.63;
const SEPARATOR_WIDTH_EM = 0.3;

/** Returns true when the system font scale is so large that a row should become a column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/**
 * Returns the `size` for a `Text` at which the formatted number `text` fits on one line of
 * `width` points. The result is between the font sizes of `caption` and `variant`.
 */
export function getFittedFontSize(text: string, variant: TextVariant, width: number): number {
  const { fontSize, maxScale } = TYPOGRAPHY[variant];
  const separatorCount = text.match(/[\s.,:’]/g)?.length ?? 0;
  const widthEm =
    (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  const fontScale = Math.min(PixelRatio.getFontScale(), maxScale);
  const minFontSize = TYPOGRAPHY.caption.fontSize / fontScale;
  return Math.min(fontSize, Math.max(minFontSize, Math.floor(width / (widthEm * fontScale || 1))));
}
