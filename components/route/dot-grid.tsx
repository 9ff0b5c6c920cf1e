import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';

const DOT_SPACING = 22;

/** The decorative background that replaces a map. */
export function DotGrid(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.fill }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={DOT_SPACING / 2}
              cy={DOT_SPACING / 2}
              r={1.2}
              fill={colors.muted}
              opacity={0.3}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
