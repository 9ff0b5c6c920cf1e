import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getFittedFontSize } from './font-scaling';
import { Text } from './text';
import { useAnimatedValue } from './use-animated-value';

interface AnimatedNumberProps {
  value: number;
  /** Also receives the fractional values between two values, so it must round. */
  format: (value: number) => string;
  /** Shrinks the font so that the formatted value fits this many points. */
  maxWidth: number;
  testID?: string;
}

/**
 * A number in the `display` style that counts to each new `value`. Screen readers
 * get only the final value. Change its `key` to switch to another quantity without counting.
 */
export function AnimatedNumber({
  value,
  format,
  maxWidth,
  testID,
}: AnimatedNumberProps): ReactElement {
  const animatedValue = useAnimatedValue(value, value);
  const [displayedValue, setDisplayedValue] = useState(value);
  useAnimatedReaction(
    () => animatedValue.get(),
    (current, previous) => {
      if (previous !== null) scheduleOnRN(setDisplayedValue, current);
    },
  );

  const finalText = format(value);
  const displayedText = format(displayedValue);
  const isCounting = displayedText !== finalText;
  const size = getFittedFontSize(finalText, 'display', maxWidth);
  const textProps = { variant: 'display', size, isTabular: true } as const;

  return (
    <View>
      <Text {...textProps} testID={testID} style={isCounting ? styles.transparent : undefined}>
        {finalText}
      </Text>
      {isCounting && (
        <View aria-hidden style={styles.overlay}>
          <Text {...textProps}>{displayedText}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `opacity: 0`, which would also hide the text from VoiceOver.
  transparent: { color: 'transparent' },
  // Wider than the final text, because a value that counts down starts with more digits.
  overlay: {
    position: 'absolute',
    left: -80,
    right: -80,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
