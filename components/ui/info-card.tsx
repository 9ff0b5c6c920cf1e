import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Card } from './card';
import { useIsLargeText } from './font-scaling';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';

interface InfoCardProps {
  icon: IconName;
  /** Colours the icon's badge. Without it the badge is grey. */
  color?: ColorToken;
  /** A muted line above the title. */
  eyebrow?: string;
  title: string;
  caption: string;
  /** Makes the card a button, with a chevron. */
  onPress?: () => void;
}

/** A card with an icon, a title and a caption. Large text takes the width of the icon. */
export function InfoCard({
  icon,
  color,
  eyebrow,
  title,
  caption,
  onPress,
}: InfoCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible onPress={onPress} className="flex-row items-center gap-gap">
      {!isLargeText && <IconBadge icon={icon} color={color} />}
      <View className="flex-1">
        {eyebrow && (
          <Text variant="caption" color="muted">
            {eyebrow}
          </Text>
        )}
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </Card>
  );
}
