import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { GpsExplanation } from '@/components/active-walk/use-gps-explanation';
import { DotGrid } from '@/components/route/dot-grid';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { MapInsets } from '@/lib/device/map/route-map-props';
import { SPACING } from '@/lib/theme';

import { POSITION_MARKER_SIZE, PositionMarker } from './position-marker';
import { StreetIllustration } from './street-illustration';

/** In a lower area, the illustration's route would run under the controls. */
const MIN_ROUTE_AREA_HEIGHT = 300;

interface MapMessageProps extends GpsExplanation {
  insets: MapInsets;
  /** True when a route will appear without any action of the user's. */
  isRouteExpected: boolean;
}

/** Replaces the map while there is no route to show. */
export function MapMessage({
  icon,
  color,
  title,
  message,
  action,
  insets,
  isRouteExpected,
}: MapMessageProps): ReactElement {
  const [area, setArea] = useState({ y: 0, width: 0, height: 0 });
  const hasMarker = area.height >= POSITION_MARKER_SIZE;
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {isRouteExpected ? (
        <StreetIllustration
          center={{ x: area.width / 2, y: area.y + area.height / 2 }}
          hasRoute={area.height >= MIN_ROUTE_AREA_HEIGHT}
        />
      ) : (
        <DotGrid />
      )}
      <View
        className="flex-1 items-center justify-center"
        onLayout={(event) => setArea(event.nativeEvent.layout)}
      >
        {hasMarker && <PositionMarker icon={icon} color={color} isPulsing={isRouteExpected} />}
      </View>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.scrollView}>
        <View className="gap-gap rounded-card border border-border bg-background p-card">
          <View accessible role="status" aria-live="polite" className="gap-0.5">
            <Text variant="heading">{title}</Text>
            <Text variant="small" color="muted">
              {message}
            </Text>
          </View>
          {action && <Button {...action} variant="secondary" size="compact" />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: SPACING.gutter, marginVertical: SPACING.gap },
});
