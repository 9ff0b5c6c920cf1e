import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, DURATIONS_MS, OPACITY, PALETTES } from '@/lib/theme';

import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row of a `ListGroup` that is one switch, named by `title`: a press anywhere on it toggles. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

/** Only draws the state. A native `Switch` would be a second control nested in the row. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.transition }) },
    ],
  }));
  const backgroundColor = isOn ? colors.success : applyOpacity(colors.muted, OPACITY.soft);

  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 4, padding: 2, borderRadius: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: PALETTES.light.background,
  },
});
