import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { FONT_FAMILIES, SPACING, TYPOGRAPHY } from '@/lib/theme';

/** The segments share one line, so their labels cannot follow the font scale further. */
const MAX_LABEL_SCALE = 1.3;
/** UIKit finds a font by its PostScript name, not by the alias that expo-font registers. */
const LABEL_FONTS = Platform.select({
  ios: { idle: 'Manrope-SemiBold', selected: 'Manrope-Bold' },
  default: { idle: FONT_FAMILIES.semibold, selected: FONT_FAMILIES.bold },
});

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  /** Two to four options with short labels. */
  options: readonly { value: Value; label: string }[];
  /** Undefined selects no segment. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice from a few options. On iOS it is the system's control. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { scheme, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labels = options.map((option) => option.label);
  const selectedIndex = options.findIndex((option) => option.value === value);

  // UISegmentedControl ignores the system font scale; the library's other implementation applies it.
  const appliedScale = Platform.OS === 'ios' ? 1 : fontScale;
  const fontSize =
    (TYPOGRAPHY.small.fontSize * Math.min(fontScale, MAX_LABEL_SCALE)) / appliedScale;
  const fontStyle = { color: colors.text, fontSize, fontWeight: 'normal' } as const;
  // On Android the library uses `testIDS`, which its types omit, as the accessibility labels.
  const androidLabelProps = { testIDS: labels };

  return (
    <View role="group" aria-label={label}>
      <NativeSegmentedControl
        {...androidLabelProps}
        values={labels}
        selectedIndex={selectedIndex}
        onChange={({ nativeEvent }) => {
          const option = options[nativeEvent.selectedSegmentIndex];
          if (option) onChange(option.value);
        }}
        appearance={scheme}
        backgroundColor={colors.fill}
        tintColor={colors.raised}
        fontStyle={{ ...fontStyle, fontFamily: LABEL_FONTS.idle }}
        activeFontStyle={{ ...fontStyle, fontFamily: LABEL_FONTS.selected }}
        style={styles.control}
        tabStyle={styles.segment}
        sliderStyle={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: SPACING.touch, borderRadius: 14 },
  // Without a height, only a segment's label is pressable on Android.
  segment: { height: SPACING.touch },
  slider: { top: 3, bottom: 3, borderRadius: 11 },
});
