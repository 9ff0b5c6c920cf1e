import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  /** In points. Defaults to 20. */
  size?: number;
  /** Defaults to `text`. */
  color?: ColorToken;
}

/** A decorative Ionicons glyph. Screen readers skip it, so adjacent text must give its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
