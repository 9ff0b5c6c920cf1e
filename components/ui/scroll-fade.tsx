import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, SPACING } from '@/lib/theme';

/**
 * Fades scrolling content into the background at one `edge` of the parent. Pad the content by
 * `SPACING.gap` at that edge, so that nothing is faded at the end of the scroll range.
 */
export function ScrollFade({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const { background } = useTheme().colors;
  // `transparent` is black, which would tint the gradient grey.
  const clear = applyOpacity(background, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [background, clear] : [clear, background]}
      style={[styles.fade, { [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, height: SPACING.gap, pointerEvents: 'none' },
});
