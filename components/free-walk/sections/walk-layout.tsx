import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/components/ui/font-scaling';
import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import type { MapInsets } from '@/lib/device/map/route-map-props';
import { RADII, SPACING } from '@/lib/theme';

/** A message in large text needs more of the map's area. */
const MIN_MAP_HEIGHTS = { regular: 112, largeText: 190 };

interface WalkLayoutProps {
  /** Fills the top of the screen, behind the controls. */
  renderMap(insets: MapInsets): ReactNode;
  /** A row of controls that floats on the map. */
  controls: ReactNode;
  /** The content of the panel. It scrolls when the screen is too short for it. */
  children: ReactNode;
  footer: ReactNode;
}

/** A full-bleed map above a panel with pinned actions. */
export function WalkLayout({
  renderMap,
  controls,
  children,
  footer,
}: WalkLayoutProps): ReactElement {
  const controlsTop = Math.max(useSafeAreaInsets().top + 4, SPACING.gap);
  const bottomPadding = useBottomPadding();
  const minMapHeight = useIsLargeText() ? MIN_MAP_HEIGHTS.largeText : MIN_MAP_HEIGHTS.regular;
  const insets = { top: controlsTop + SPACING.touch, bottom: RADII.card };
  return (
    <View className="flex-1 bg-background">
      <View style={[styles.controls, { top: controlsTop }]}>{controls}</View>
      <View
        className="flex-1"
        style={{
          minHeight: insets.top + minMapHeight + insets.bottom,
          marginBottom: -insets.bottom,
        }}
      >
        {renderMap(insets)}
      </View>
      <View
        className="-mx-px shrink rounded-t-card border-x border-t border-border bg-background"
        style={{ paddingBottom: bottomPadding }}
      >
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
          {children}
        </ScrollView>
        <View className="px-gutter">{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  panel: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.card },
});
