import type { ReactElement } from 'react';

import { TYPOGRAPHY } from '@/lib/theme';

import { Text, type TextProps } from './text';

interface FigureProps extends Omit<TextProps, 'children' | 'variant'> {
  /** The formatted number. */
  value: string;
  /** Follows the number in small muted type, as in "km" or "of 7". */
  unit?: string;
  /** Defaults to `stat`. */
  variant?: 'display' | 'title' | 'stat';
}

/** A large number with a small unit. Its text content is "value unit". */
export function Figure({ value, unit, variant = 'stat', ...textProps }: FigureProps): ReactElement {
  return (
    <Text variant={variant} {...textProps}>
      {value}
      {unit && (
        <Text
          variant={variant === 'display' ? 'body' : 'small'}
          weight="semibold"
          color="muted"
          maxFontSizeMultiplier={TYPOGRAPHY[variant].maxScale}
          // On a phone, a nested line height would replace that of the whole line.
          style={{ lineHeight: undefined }}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}
