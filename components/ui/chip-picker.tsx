import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type ColorToken, SPACING } from '@/lib/theme';

import { Chip } from './chip';
import type { IconName } from './icon';

/** How much of the previous chip stays visible when the selected one is scrolled into view. */
const SCROLL_MARGIN = 96;

interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  color?: ColorToken;
}

interface ChipPickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice from a row of chips that scrolls horizontally and extends over the gutter. */
export function ChipPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipPickerProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const isMotionReduced = useReducedMotion();
  const selectedOffset = chipOffsets[String(value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(0, selectedOffset - SCROLL_MARGIN);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <View role="radiogroup" aria-label={label} className="-mx-gutter">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map(({ value: optionValue, ...chipProps }) => (
          <View
            key={optionValue}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [optionValue]: layout.x }))
            }
          >
            <Chip
              {...chipProps}
              isSelected={optionValue === value}
              onPress={() => onChange(optionValue)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, paddingHorizontal: SPACING.gutter } });
