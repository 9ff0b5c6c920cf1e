import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY, SPACING } from '@/lib/theme';

import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  /** Colours the icon and tints the circle. Without it the badge is grey. */
  color?: ColorToken;
  /** The diameter in points. Defaults to 44. */
  size?: number;
}

/** A decorative icon in a circle. */
export function IconBadge({ icon, color, size = SPACING.touch }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = color ? applyOpacity(colors[color], OPACITY.tint) : colors.fill;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}
