import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GpsExplanation } from '@/components/active-walk/use-gps-explanation';
import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import type { MapInsets } from '@/lib/device/map/route-map-props';
import { SPACING } from '@/lib/theme';

const MIN_WINDOW_HEIGHT_FOR_ICON = 660;

/** Takes the place of the map while there is no route to show. */
export function MapMessage({
  icon,
  color,
  title,
  message,
  action,
  insets,
}: GpsExplanation & { insets: MapInsets }): ReactElement {
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.content}
    >
      <View className="w-full max-w-[320px] items-center gap-gap rounded-card bg-background p-gutter">
        {hasIcon && <IconBadge icon={icon} color={color} size={64} />}
        <View accessible role="status" aria-live="polite" className="gap-1">
          <Text variant="heading" className="text-center">
            {title}
          </Text>
          <Text variant="small" color="muted" className="text-center">
            {message}
          </Text>
        </View>
        {action && <Button {...action} variant="secondary" size="compact" />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 8,
  },
});
